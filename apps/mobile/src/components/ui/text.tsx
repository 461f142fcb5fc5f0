import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { FONT_SCALE, SHRINKABLE, TYPE, type TextVariant } from '../../constants/typography';
import { makeStyles } from '../../hooks/use-theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Registered styles, since the web compiles an inline one again at every render.
const variants = StyleSheet.create(TYPE);
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

/** The props of text that is centred in a fixed space. */
export const fitted = { align: 'center', maxFontSizeMultiplier: FONT_SCALE.fitted } as const;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE.flowing}
      style={[
        variants[variant],
        inks[color],
        align && alignments[align],
        style,
        props.adjustsFontSizeToFit && SHRINKABLE,
      ]}
      {...props}
    />
  );
}
