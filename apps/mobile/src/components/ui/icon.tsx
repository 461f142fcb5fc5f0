import { StyleSheet, Text } from 'react-native';
import GLYPHS from '../../../assets/fonts/icons.json';
import type { ColorName } from '../../constants/colors';
import { FONTS } from '../../constants/typography';
import { useTheme } from '../../hooks/use-theme';

/** The font holds only the Ionicons in use. After naming another, run `npm run fonts`. */
export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: FONTS.icons, userSelect: 'none' } });
