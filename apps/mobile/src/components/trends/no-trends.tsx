import { router } from 'expo-router';
import type { OffSeason } from '../../hooks/use-off-season';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

interface Props {
  /** Given while the sport has no game in sight. */
  offSeason?: OffSeason;
  /** Given where a filter hides the trends that there are. */
  onShowAll?: () => void;
}

export function NoTrends({ offSeason, onShowAll }: Props) {
  const t = useT();
  if (offSeason)
    return (
      <EmptyState icon={offSeason.icon} title={offSeason.title} text={t('trends.seasonOver')}>
        <Button {...offSeason.action} />
      </EmptyState>
    );
  return (
    <EmptyState icon="trending-up" title={t('trends.noneTitle')} text={t('trends.none')}>
      {onShowAll ? (
        <Button label={t('trends.showAll')} onPress={onShowAll} />
      ) : (
        <Button label={t('common.seeGames')} onPress={() => router.navigate(hrefs.games())} />
      )}
    </EmptyState>
  );
}
