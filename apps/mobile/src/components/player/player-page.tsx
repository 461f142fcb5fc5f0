import { filteredGames } from '@overline/core/chart/filters';
import type { SampledGame } from '@overline/core/samples/sample';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '../../constants/layout';
import { useSettledSample } from '../../hooks/chart/use-chart';
import { useSteady } from '../../hooks/chart/use-steady';
import type { PlayerData } from '../../hooks/player/use-player';
import { useT } from '../../hooks/use-t';
import { ChartPanel } from '../chart/chart-panel';
import { OddsSections } from '../chart/odds-sections';
import { ListScreen } from '../ui/list-screen';
import type { ShownQuery } from '../ui/query-view';
import { SectionNote } from '../ui/section';
import { GameLogHeading, GameLogRow } from './game-log';
import { InjuryNote } from './injury-note';
import { Matchup } from './matchup';

interface Props {
  data: PlayerData;
  query: ShownQuery;
  header: ReactNode;
  footer: ReactNode;
}

/** What phones use. The web's is twice that, and each filter draws every row held ready. */
const DRAW_DISTANCE = 250;

const renderGame = ({ item }: { item: SampledGame }) => <GameLogRow game={item} />;
const gameKey = ({ entry }: SampledGame) => entry.gameId;

const Page = memo(function Page({ data, log, ...screen }: Props & { log: SampledGame[] }) {
  const t = useT();
  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<SampledGame>>(null);
  const showChart = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated }),
    [animated],
  );
  return (
    <ListScreen
      {...screen}
      title={data.player.name}
      listRef={list}
      above={
        <View style={styles.sections}>
          <View style={styles.top}>
            {data.injury && <InjuryNote injury={data.injury} />}
            <ChartPanel />
          </View>
          <Matchup data={data} onChart={showChart} />
          <OddsSections />
          <GameLogHeading />
        </View>
      }
      flush
      data={log}
      renderItem={renderGame}
      keyExtractor={gameKey}
      drawDistance={DRAW_DISTANCE}
      skeleton={null}
      empty={<SectionNote text={t('common.noGames')} />}
    />
  );
});

/** The whole screen is the game log's list, so that only the games in view are drawn. */
export function PlayerPage(props: Props) {
  const sample = useSettledSample();
  const { subject, market } = sample;
  const filters = useSteady(sample.filters);
  const log = useMemo(() => filteredGames(subject, market, filters), [subject, market, filters]);
  return <Page {...props} log={log} />;
}

const styles = StyleSheet.create({ sections: { gap: SPACE.lg }, top: { gap: SPACE.xs } });
