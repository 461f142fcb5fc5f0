import type { DefenseRow } from '@overline/core/api/research';
import { teamById } from '@overline/core/teams/teams';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FONT_SCALE } from '../../constants/typography';
import type { Defense } from '../../hooks/defense/use-defense';
import { useColumn } from '../../hooks/use-column';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Disc } from '../ui/disc';
import { ListRow } from '../ui/list-row';
import { Meter } from '../ui/meter';
import { Text } from '../ui/text';

/** What the rank, the team's words and the figure need. The bar takes most of what is left. */
const TAKEN_WIDTH = 250;
const SHORTEST_BAR = 56;

interface Props {
  teamId: string;
  /** Null where no box score against the team is loaded. */
  row: DefenseRow | null;
  league: Defense['league'];
  onPress: () => void;
}

function Allowed({ allowed, league }: { allowed: number; league: Defense['league'] }) {
  const t = useT();
  const format = useFormat();
  const { width, narrow } = useColumn();
  // Large text needs the bar's room for the team's words.
  const spare = width - TAKEN_WIDTH * useWindowDimensions().fontScale;
  const gap = format.average(allowed - league.average);
  const difference = Number(gap) > 0 ? `+${gap}` : gap;
  return (
    <>
      {spare > 0 && (
        <Meter
          share={league.most && allowed / league.most}
          style={{ width: Math.max(SHORTEST_BAR, spare * 0.7) }}
        />
      )}
      <View style={[styles.figure, narrow && styles.alone]}>
        <Text variant="value" maxFontSizeMultiplier={FONT_SCALE.fitted}>
          {format.average(allowed)}
        </Text>
        {!narrow && (
          <Text variant="small" color="muted" maxFontSizeMultiplier={FONT_SCALE.fitted}>
            {t('defense.againstAverage', { difference })}
          </Text>
        )}
      </View>
    </>
  );
}

export function RankRow({ teamId, row, league, onPress }: Props) {
  const t = useT();
  const format = useFormat();
  return (
    <ListRow
      title={teamById(teamId).label}
      caption={row?.nextGame ? format.game(row.nextGame, teamId) : undefined}
      left={
        <>
          <Text variant="value" style={styles.rank}>
            {format.line(row?.rank)}
          </Text>
          <Disc teamId={teamId} size={34} />
        </>
      }
      right={
        row ? (
          <Allowed allowed={row.avgAllowed} league={league} />
        ) : (
          <Text variant="caption" color="muted">
            {t('common.notAvailable')}
          </Text>
        )
      }
      onPress={row ? onPress : undefined}
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 18 },
  figure: { minWidth: 66, marginLeft: -6, alignItems: 'flex-end' },
  alone: { minWidth: 42 },
});
