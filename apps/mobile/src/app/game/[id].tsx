import { marketSchema } from '@overline/core/api/common';
import { isTeamMarket } from '@overline/core/markets';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamChart } from '../../components/chart/team-chart';
import { GameDetails, GameSkeleton, type GameAnswer } from '../../components/games/game-details';
import { GameHeader } from '../../components/games/game-header';
import { QueryView } from '../../components/ui/query-view';
import { ScrollScreen } from '../../components/ui/scroll-screen';
import { WaitingHeader } from '../../components/ui/waiting-header';
import { SPACE } from '../../constants/layout';
import { useTeamChart } from '../../hooks/chart/use-team-chart';
import { useGame } from '../../hooks/games/use-game';
import { useFormat } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-params';

/** A component of its own, so that moving the line draws only the chart again. */
function Chart({ data }: { data: GameAnswer }) {
  return <TeamChart chart={useTeamChart(data)} />;
}

export default function GameScreen() {
  const format = useFormat();
  const query = useGame();
  const game = query.data?.game;
  const { market } = useParams({ market: marketSchema });
  // Settled on arrival: the chart writes its market to the address, and must not jump when it does.
  const [chartFirst] = useState(market !== undefined && isTeamMarket(market));
  return (
    <ScrollScreen
      title={game && format.matchup(game)}
      header={game ? <GameHeader game={game} /> : <WaitingHeader loading={query.isLoading} />}
      refreshable
    >
      <View style={styles.sections}>
        <QueryView query={query} skeleton={<GameSkeleton />}>
          {(data) => (
            <GameDetails data={data} chart={<Chart data={data} />} chartFirst={chartFirst} />
          )}
        </QueryView>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sections: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.sm },
});
