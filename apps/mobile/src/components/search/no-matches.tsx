import type { Sport } from '@overline/core/sports';
import { sportWord } from '../../format/sports';
import type { PlayerSearch } from '../../hooks/search/use-player-search';
import { useT } from '../../hooks/use-t';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** Says that nobody in this sport matches, and offers the other. */
export function NoMatches({ search: { sport, offline, elsewhere } }: { search: PlayerSearch }) {
  const t = useT();
  const count = elsewhere.players.length;
  const named = (key: Sport) => ({ sport: sportWord(t, key) });
  const advice = t(offline ? 'search.offline' : 'search.advice');
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.none', named(sport))}
      text={count ? t('search.elsewhere', { count, ...named(elsewhere.sport) }) : advice}
    >
      <Button
        variant={count ? 'primary' : 'outline'}
        label={t('search.switch', named(elsewhere.sport))}
        onPress={elsewhere.go}
      />
    </EmptyState>
  );
}
