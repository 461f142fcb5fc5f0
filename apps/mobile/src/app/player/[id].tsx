import { useLocalSearchParams } from 'expo-router';
import { memo } from 'react';
import { SaveButton } from '../../components/chart/save-button';
import { PlayerHeader } from '../../components/player/player-header';
import { PlayerPage } from '../../components/player/player-page';
import { PlayerSkeleton } from '../../components/player/player-skeleton';
import { QueryFallback } from '../../components/ui/query-view';
import { ScrollScreen } from '../../components/ui/scroll-screen';
import { WaitingHeader } from '../../components/ui/waiting-header';
import { ChartProvider } from '../../hooks/chart/use-chart';
import { usePlayer } from '../../hooks/player/use-player';
import { useFavorite } from '../../hooks/saved/use-favorite';
import { useSavePick } from '../../hooks/saved/use-save-pick';

/** The chart writes to the address often, and only a new id concerns the rest. */
const Player = memo(function Player({ id }: { id: string }) {
  const { query, subject } = usePlayer(id);
  const favorites = useFavorite();
  const saving = useSavePick();
  if (!query.data || !subject) {
    return (
      <ScrollScreen title={undefined} header={<WaitingHeader loading={query.isLoading} />}>
        <QueryFallback query={query} skeleton={<PlayerSkeleton />} />
      </ScrollScreen>
    );
  }
  const { player, nextGame } = query.data;
  return (
    <ChartProvider subjects={[subject]}>
      <PlayerPage
        data={query.data}
        query={query}
        header={
          <PlayerHeader
            player={player}
            nextGame={nextGame}
            favorite={favorites.isFavorite(player.id)}
            onToggleFavorite={() => favorites.toggle(player)}
          />
        }
        footer={<SaveButton player={player} saving={saving} />}
      />
    </ChartProvider>
  );
});

export default function PlayerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Player key={id} id={id} />;
}
