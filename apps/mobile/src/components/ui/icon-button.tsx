import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface Props extends ComponentProps<typeof Touchable> {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, color, size = 24, style, ...props }: Props) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
