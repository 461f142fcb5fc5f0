import type { PropChoices } from '../../../hooks/picks/use-prop-choices';
import { useT } from '../../../hooks/use-t';
import { hrefs } from '../../../navigation/hrefs';
import { openTab } from '../../../navigation/open-tab';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function NoProps({ choices: { filtered, clear } }: { choices: PropChoices }) {
  const t = useT();
  if (filtered)
    return (
      <EmptyState icon="funnel-outline" title={t('props.noMatchTitle')} text={t('props.noMatch')}>
        <Button label={t('picks.filters.clear')} onPress={clear} />
      </EmptyState>
    );
  return (
    <EmptyState icon="time-outline" title={t('picks.wait.noLines')} text={t('props.noLines')}>
      <Button label={t('common.seeGames')} onPress={() => openTab(hrefs.games())} />
    </EmptyState>
  );
}
