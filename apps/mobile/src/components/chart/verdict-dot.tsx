import type { Verdict } from '@overline/core/samples/hit-rate';
import { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/use-theme';
import { tidy } from './geometry';

interface Props {
  /** Each bar's verdict, with the middle of the bar. */
  marks: readonly { x: number; verdict: Verdict }[];
  y: number;
  radius?: number;
}

/** The row under a chart's bars, inside its Svg: filled for a hit, hollow for a miss, a dash for a push. */
export function VerdictDots({ marks, y, radius = 4.5 }: Props) {
  const { colors } = useTheme();
  const edge = radius * 0.4;
  // Each shape starts from the middle of its mark, so it is written once for the whole row.
  const circle = (size: number) =>
    `m${-size} 0a${size} ${size} 0 1 0 ${2 * size} 0a${size} ${size} 0 1 0 ${-2 * size} 0`;
  const dash = `m${-radius} 0h${2 * radius}`;
  // Where a hollow could not be seen, a hit is a taller mark than a miss.
  const tick = `m${-radius} -4h${2 * radius}v8h${-2 * radius}z`;
  const all = (verdict: Verdict, shape: string) =>
    marks.map((mark) => (mark.verdict === verdict ? `M${mark.x} ${y}${shape}` : '')).join('');
  const outline = { fill: 'none', strokeWidth: edge };
  return (
    <>
      <Path d={all('hit', radius < 2 ? tick : circle(radius))} fill={colors.green} />
      <Path d={all('miss', circle(tidy(radius - edge / 2)))} stroke={colors.red} {...outline} />
      <Path d={all('push', dash)} stroke={colors.muted} {...outline} />
    </>
  );
}
