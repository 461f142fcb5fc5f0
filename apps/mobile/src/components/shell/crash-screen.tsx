import { type ErrorBoundaryProps } from 'expo-router';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { openTab } from '../../navigation/open-tab';
import { dropUnshownAnswers } from '../../services/query-client';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useT();

  function tryAgain() {
    dropUnshownAnswers();
    void retry();
  }

  function leave() {
    openTab(hrefs.picks());
    // A tab stays mounted, and would otherwise still show this on the next visit.
    tryAgain();
  }

  return (
    <Screen title={t('trouble.crashTitle')}>
      <EmptyState icon="alert" title={t('trouble.crashTitle')} text={t('trouble.crash')}>
        <Button label={t('common.retry')} onPress={tryAgain} />
        <Button variant="plain" label={t('trouble.goToPicks')} onPress={leave} />
      </EmptyState>
    </Screen>
  );
}
