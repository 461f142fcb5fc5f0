import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { resultOf, type Score } from '../../format/results';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';
import { Text } from '../ui/text';

const COLORS = { win: 'green', loss: 'red', tie: 'muted' } as const;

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
