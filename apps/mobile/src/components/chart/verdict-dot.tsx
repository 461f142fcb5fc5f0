import type { Verdict } from '@overline/core/samples/hit-rate';
import { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/use-theme';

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
  const circle = (size: number) => (x: number) =>
    `M${x - size} ${y}a${size} ${size} 0 1 0 ${2 * size} 0a${size} ${size} 0 1 0 ${-2 * size} 0`;
  const dash = (x: number) => `M${x - radius} ${y}h${2 * radius}`;
  const all = (verdict: Verdict, shape: (x: number) => string) =>
    marks.map((mark) => (mark.verdict === verdict ? shape(mark.x) : '')).join('');
  const outline = { fill: 'none', strokeWidth: edge };
  // Where a hollow could not be seen, a hit is a taller mark than a miss.
  const tick = (x: number) => `M${x - radius} ${y - 4}h${2 * radius}v8h${-2 * radius}z`;
  return (
    <>
      <Path d={all('hit', radius < 2 ? tick : circle(radius))} fill={colors.green} />
      <Path d={all('miss', circle(radius - edge / 2))} stroke={colors.red} {...outline} />
      <Path d={all('push', dash)} stroke={colors.muted} {...outline} />
    </>
  );
}
