import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
