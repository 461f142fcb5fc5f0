import { useOnline } from '../../hooks/use-online';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { openTab } from '../../navigation/open-tab';
import type { FailureCode } from '../../services/api-error';
import { Button } from './button';
import { EmptyState } from './empty-state';

export function NotFoundState() {
  const t = useT();
  return (
    <EmptyState icon="map-outline" title={t('trouble.notFoundTitle')} text={t('trouble.notFound')}>
      <Button label={t('trouble.goToPicks')} onPress={() => openTab(hrefs.picks())} />
    </EmptyState>
  );
}

/** Says why there is nothing to show, and offers whatever can help. */
export function FailedState({ code, onRetry }: { code: FailureCode; onRetry: () => void }) {
  const t = useT();
  const online = useOnline();
  // A read is malformed only where the address that it came from is.
  if (code === 'not_found' || code === 'bad_request') return <NotFoundState />;
  if (!online)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('trouble.offlineTitle')}
        text={t('trouble.offline')}
      />
    );
  return (
    <EmptyState icon="alert" title={t('trouble.failedTitle')} text={t(`errors.${code}`)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
