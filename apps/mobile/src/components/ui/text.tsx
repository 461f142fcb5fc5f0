import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { FONT_SCALE, TYPE, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/use-theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const variants = StyleSheet.create(TYPE);

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE.flowing}
      style={[variants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
