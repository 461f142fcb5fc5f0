import type { ResponseOf } from '@overline/core/api/call';
import type { getGame } from '@overline/core/api/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, STACK_GAP } from '../../constants/layout';
import { useAveragesNote } from '../../hooks/games/use-averages-note';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Section, SectionNote } from '../ui/section';
import { Repeat, Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { FacingBars } from './facing-bars';
import { GameCard } from './game-card';
import { GameLines } from './game-lines';
import { GameInjuries, GamePlayers } from './game-people';
import { LastFive } from './last-five';

export type GameAnswer = ResponseOf<typeof getGame>;

interface Props {
  data: GameAnswer;
  chart: ReactNode;
  chartFirst: boolean;
}

export function GameDetails({ data, chart, chartFirst }: Props) {
  const { game, away, home, meetings } = data;
  const t = useT();
  const format = useFormat();
  const averages = useAveragesNote(game.sport, data.averages);
  const sides = [away, home] as const;
  const over = game.state === 'final' || game.state === 'postponed';
  return (
    <>
      {chartFirst && (
        <View style={styles.lead}>
          <Text variant="caption" color="muted" align="center">
            {format.game(game)}
          </Text>
          {chart}
        </View>
      )}
      <GameLines game={game} sides={sides} />
      <LastFive sides={sides} />
      <Section title={t('games.byHalf')} note={averages}>
        <FacingBars away={away} home={home} split="pointsByPeriod" />
      </Section>
      <Section title={t('games.byType')} note={averages}>
        <FacingBars away={away} home={home} split="pointsByType" />
      </Section>
      {!over && <GameInjuries sides={sides} />}
      <GamePlayers sides={sides} />
      <Section title={t('games.meetings')} gap={meetings.length ? STACK_GAP : 0}>
        {!meetings.length && <SectionNote text={t('games.noMeetings')} />}
        {meetings.map((meeting) => (
          <GameCard key={meeting.id} game={meeting} dated />
        ))}
      </Section>
      {!chartFirst && (
        <Section title={t('games.chart')} gap={STACK_GAP}>
          {chart}
        </Section>
      )}
    </>
  );
}

export function GameSkeleton() {
  return (
    <>
      <Skeleton height={120} radius={RADIUS.card} />
      <Repeat times={3}>
        <Skeleton width={140} height={24} />
        <Repeat times={3}>
          <Skeleton height={28} />
        </Repeat>
      </Repeat>
    </>
  );
}

const styles = StyleSheet.create({ lead: { gap: SPACE.xs, marginTop: -SPACE.xs } });
