import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { Mark } from '../ui/mark';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

/** The drawing's bars and the line across them, as percentages of its height. */
const BARS = [30, 44, 62, 38, 70, 78, 47, 86, 74, 100];
const LINE = 54;

/** The app's name over a drawing of its chart, which takes whatever height the phone can spare. */
export function Welcome() {
  const styles = useStyles();
  const t = useT();
  return (
    <>
      <View style={styles.name}>
        <Row gap={SPACE.md}>
          <Mark size={34} />
          <Text variant="brand" role="heading" aria-level={1}>
            Overline
          </Text>
        </Row>
        <Text color="muted">{t('age.tagline')}</Text>
      </View>
      <View aria-hidden style={styles.chart}>
        {BARS.map((height) => (
          <View
            key={height}
            style={[styles.bar, height > LINE && styles.over, { height: `${height}%` }]}
          />
        ))}
        <View style={styles.line} />
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  name: { gap: SPACE.sm },
  chart: {
    flexGrow: 1,
    flexBasis: 56,
    maxHeight: 240,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: SPACE.xs,
  },
  bar: { flex: 1, borderRadius: RADIUS.badge, backgroundColor: colors.neutral },
  over: { backgroundColor: colors.green },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: `${LINE}%`,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
