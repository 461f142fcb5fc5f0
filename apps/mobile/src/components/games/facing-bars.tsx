import type { GameSide } from '@overline/core/api/games';
import { teamById } from '@overline/core/teams/teams';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useColumn } from '../../hooks/use-column';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Row } from '../ui/row';
import { SectionNote } from '../ui/section';
import { Text } from '../ui/text';
import { TeamBar } from './team-bar';

const MIDDLE_GAP = 4;
const SWATCH = 20;

interface Props {
  away: GameSide;
  home: GameSide;
  split: 'pointsByPeriod' | 'pointsByType';
}

/** Each part that either team has, with both teams' points. "Other" shows only when it holds any. */
function partsOf({ away, home, split }: Props) {
  const points = (side: GameSide, wanted: string) =>
    side[split]?.parts.find(({ part }) => part === wanted)?.points;
  return ((away[split] ?? home[split])?.parts ?? [])
    .map(({ part }) => ({ part, left: points(away, part), right: points(home, part) }))
    .filter(({ part, left, right }) => part !== 'other' || left || right);
}

function Key({ teamId, games, striped }: { teamId: string; games?: number; striped: boolean }) {
  const t = useT();
  const format = useFormat();
  const sample = games ? t('common.games', { count: games }) : t('common.notAvailable');
  return (
    <Row gap={6} style={[styles.key, !striped && styles.mirrored]}>
      <TeamBar teamId={teamId} width={SWATCH} striped={striped} />
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={FONT_SCALE.fitted}
        style={styles.key}
      >
        {format.dotted(teamById(teamId).abbr, sample)}
      </Text>
    </Row>
  );
}

/** Both teams' average points, part by part, as bars that grow apart from the middle. */
export function FacingBars(props: Props) {
  const { away, home, split } = props;
  const t = useT();
  const format = useFormat();
  const reach = (useColumn().width - MIDDLE_GAP) / 2;
  const parts = partsOf(props);
  if (!parts.length) return <SectionNote text={t('common.notAvailable')} />;

  const most = Math.max(1, ...parts.flatMap(({ left = 0, right = 0 }) => [left, right]));
  const widthOf = (points = 0) => (reach * points) / most;
  const spoken = ({ teamId }: GameSide, points: number | undefined) =>
    `${teamById(teamId).label} ${points === undefined ? t('common.notAvailable') : format.average(points)}`;

  return (
    <View style={styles.parts}>
      <Row spread>
        <Key teamId={away.teamId} games={away[split]?.games} striped />
        <Key teamId={home.teamId} games={home[split]?.games} striped={false} />
      </Row>
      {parts.map(({ part, left, right }) => (
        <View
          key={part}
          accessible
          role="img"
          aria-label={`${t(`games.parts.${part}`)}: ${spoken(away, left)}, ${spoken(home, right)}`}
          style={styles.part}
        >
          <Row>
            <Text variant="value" style={styles.half}>
              {format.average(left)}
            </Text>
            <Text variant="caption" color="muted">
              {t(`games.parts.${part}`)}
            </Text>
            <Text variant="value" align="right" style={styles.half}>
              {format.average(right)}
            </Text>
          </Row>
          <Row gap={MIDDLE_GAP}>
            <View style={[styles.half, styles.mirrored]}>
              <TeamBar teamId={away.teamId} width={widthOf(left)} striped />
            </View>
            <View style={styles.half}>
              <TeamBar teamId={home.teamId} width={widthOf(right)} striped={false} />
            </View>
          </Row>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.sm, paddingTop: SPACE.sm },
  part: { gap: 2 },
  half: { flex: 1 },
  key: { flexShrink: 1 },
  mirrored: { flexDirection: 'row-reverse' },
});
