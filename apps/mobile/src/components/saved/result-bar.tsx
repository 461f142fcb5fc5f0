import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import { Meter } from '../ui/meter';

/** Every card has its line at the same place, so that results compare down the list. */
const LINE_AT = 0.6;

/** How far a final figure got, against a mark for its line. */
export function ResultBar({
  actual,
  line,
  color,
}: {
  actual: number;
  line: number;
  color: ColorName;
}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Meter share={(actual / line) * LINE_AT} color={color} style={styles.meter} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { justifyContent: 'center', height: 12 },
  meter: { height: 5 },
  line: {
    position: 'absolute',
    left: `${LINE_AT * 100}%`,
    width: 2,
    height: '100%',
    marginLeft: -1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
