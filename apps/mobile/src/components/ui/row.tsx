import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/layout';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and last children to the ends. */
  spread?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = SPACE.sm, spread, style, ...props }: Props) {
  return <View style={[styles.row, spread && styles.spread, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
