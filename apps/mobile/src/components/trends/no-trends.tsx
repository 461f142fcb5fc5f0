import { otherSport, type Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { setSport } from '../../store/preferences';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

interface Props {
  sport: Sport;
  seasonOver: boolean;
  /** Given where a filter hides the trends that there are. */
  onShowAll?: () => void;
}

export function NoTrends({ sport, seasonOver, onShowAll }: Props) {
  const t = useT();
  const other = otherSport(sport);
  if (seasonOver)
    return (
      <EmptyState
        icon="moon-outline"
        title={t('trends.seasonOverTitle')}
        text={t('trends.seasonOver')}
      >
        <Button label={t(`trends.switchTo.${other}`)} onPress={() => setSport(other)} />
      </EmptyState>
    );
  return (
    <EmptyState icon="trending-up" title={t('trends.noneTitle')} text={t('trends.none')}>
      {onShowAll ? (
        <Button label={t('trends.showAll')} onPress={onShowAll} />
      ) : (
        <Button label={t('trends.seeGames')} onPress={() => router.navigate(hrefs.games())} />
      )}
    </EmptyState>
  );
}
