import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { makeStyles, useTheme } from '../../hooks/use-theme';

interface Props {
  /** From 0 to 1. */
  share: number | null;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Illustrates a figure that is written beside it. In a row it needs a width or a flex. */
export function Meter({ share, color = 'text', style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, share ?? 0)) * 100;
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
