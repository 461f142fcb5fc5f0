import { DayPicker, DayPickerSkeleton } from '../../components/games/day-picker';
import { GameCard, GameCardSkeleton } from '../../components/games/game-card';
import { NoGames } from '../../components/games/no-games';
import { ListScreen } from '../../components/ui/list-screen';
import { Repeat } from '../../components/ui/skeleton';
import { useGameDay } from '../../hooks/games/use-game-day';
import { useT } from '../../hooks/use-t';

export default function GamesScreen() {
  const t = useT();
  const { query, sport, day, gameDays, setDay } = useGameDay();
  const games = query.data?.games;
  const choice = day ? { day, gameDays, onChange: setDay } : null;
  return (
    <ListScreen
      title={t('tabs.games')}
      pinned={
        choice ? (
          <DayPicker sport={sport} count={games?.length} {...choice} />
        ) : (
          query.isLoading && <DayPickerSkeleton />
        )
      }
      query={query}
      data={games}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GameCard game={item} />}
      skeleton={
        <Repeat times={6}>
          <GameCardSkeleton />
        </Repeat>
      }
      empty={choice && <NoGames {...choice} />}
      resetKey={`${sport} ${day}`}
    />
  );
}
