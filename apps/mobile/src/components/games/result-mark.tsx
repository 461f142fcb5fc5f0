import { judge } from '@overline/core/samples/hit-rate';
import type { LogEntry } from '@overline/core/samples/log';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';
import { Text } from '../ui/text';

type Score = Pick<LogEntry, 'teamScore' | 'opponentScore'>;

const RESULTS = { hit: 'win', miss: 'loss', push: 'tie' } as const;
const COLORS = { win: 'green', loss: 'red', tie: 'muted' } as const;

export function resultOf({ teamScore, opponentScore }: Score) {
  const margin = (teamScore ?? 0) - (opponentScore ?? 0);
  return RESULTS[judge(margin, { market: 'moneyline', side: 'yes', line: 0 })];
}

export const scoreOf = ({ teamScore, opponentScore }: Score) => `${teamScore}–${opponentScore}`;

/** W, L or T on a disc. */
export function ResultMark({ game }: { game: Score }) {
  const t = useT();
  const { colors } = useTheme();
  const result = resultOf(game);
  return (
    <View style={[styles.mark, { backgroundColor: colors[COLORS[result]] }]}>
      <Text variant="caption" color="page" allowFontScaling={false} style={styles.letter}>
        {t(`results.${result}.short`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    marginBottom: 2,
    borderRadius: RADIUS.pill,
  },
  letter: { fontFamily: FONTS.semibold },
});
