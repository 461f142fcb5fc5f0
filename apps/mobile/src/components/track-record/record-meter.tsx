import type { PickRecord } from '@overline/core/settlement/record';
import { recordShare, standing } from '@overline/core/settlement/standing';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { makeStyles } from '../../hooks/use-theme';
import { Meter } from '../ui/meter';

const VERDICT_COLORS = { above: 'green', level: 'text', below: 'red' } as const;

/** A record is green only above its break-even chance, however far over half it is. */
export function recordColor(record: PickRecord): ColorName {
  return VERDICT_COLORS[standing(record)?.verdict ?? 'level'];
}

/** The share that hit, with a notch at the break-even chance. */
export function RecordMeter({
  record,
  style,
}: {
  record: PickRecord;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  const color = recordColor(record);
  return (
    <View style={[styles.frame, style]}>
      <Meter share={recordShare(record)} color={color === 'text' ? 'neutral' : color} />
      {record.breakEven !== null && (
        <View style={[styles.notch, { left: `${record.breakEven * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { justifyContent: 'center', height: 16 },
  notch: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
