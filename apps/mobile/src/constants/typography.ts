import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, since Android does not pick among a font's files. */
export const FONTS = {
  regular: 'Oswald_400Regular',
  medium: 'Oswald_500Medium',
  semibold: 'Oswald_600SemiBold',
  icons: 'OverlineIcons',
} as const;

/** How far the system's text size may enlarge text that wraps, and text in a fixed space. */
export const FONT_SCALE = { flowing: 2, fitted: 1.3 } as const;

function face(weight: keyof typeof FONTS, fontSize: number, lineHeight: number) {
  return { fontFamily: FONTS[weight], fontSize, lineHeight, includeFontPadding: false };
}

const capitals = (letterSpacing: number) =>
  ({ letterSpacing, textTransform: 'uppercase' }) as const;

// iOS cuts the accent off a capital in a line under 1.35 times the font's size.
export const TYPE = {
  display: face('semibold', 32, 42),
  brand: { ...face('semibold', 28, 38), ...capitals(2.5) },
  banner: { ...face('semibold', 20, 27), ...capitals(1.5) },
  terms: { ...face('semibold', 22, 30), ...capitals(0) },
  heading: face('medium', 20, 28),
  figure: face('semibold', 19, 26),
  tab: { ...face('regular', 18, 26), ...capitals(0) },
  title: face('medium', 16, 22),
  value: face('semibold', 15, 21),
  body: face('regular', 15, 21),
  control: face('medium', 14, 20),
  caption: face('regular', 12.5, 17),
  small: face('regular', 11, 15),
  label: { ...face('medium', 10, 14), ...capitals(1.2) },
} satisfies Record<string, TextStyle>;

/** For text that shrinks to fit. With a set line height, iOS can shrink it to four points. */
export const SHRINKABLE = { lineHeight: undefined };

export type TextVariant = keyof typeof TYPE;
