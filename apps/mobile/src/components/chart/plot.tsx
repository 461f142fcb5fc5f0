import { standingOf } from '@overline/core/chart/lines';
import type { ChartSample } from '@overline/core/chart/model';
import { judge, threshold } from '@overline/core/samples/hit-rate';
import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTerms } from '../../hooks/chart/use-chart';
import { useTheme } from '../../hooks/use-theme';
import { Axes, BarCaptions, SeasonStart } from './bar-labels';
import { BarValues } from './bar-values';
import {
  barOutline,
  CHART_HEIGHT,
  GUTTER,
  heightOf,
  middleOf,
  type Columns,
  type Scale,
} from './geometry';
import { STANDING_COLORS } from './tones';
import { VerdictDots } from './verdict-dot';

interface Layout {
  sample: ChartSample;
  columns: Columns;
  scale: Scale;
}

/** What the line changes. All bars of a colour are one path, so a hundred cost little more than ten. */
function JudgedBars({ sample, columns, scale }: Layout) {
  const { colors } = useTheme();
  const terms = useTerms();
  const mark = threshold(terms.market, terms.line);
  const { room, slot, floor, density } = columns;
  const bars = useMemo(
    () =>
      sample.bars.map(({ value }, place) => ({
        value,
        x: middleOf(columns, place),
        outline: barOutline(columns, scale, place, value),
      })),
    [sample, columns, scale],
  );
  const standing = (kind: string) => bars.filter(({ value }) => standingOf(value, terms) === kind);
  return (
    <>
      {Object.entries(STANDING_COLORS).map(([kind, color]) => (
        <Path
          key={kind}
          testID={`bars-${kind}`}
          d={standing(kind)
            .map(({ outline }) => outline)
            .join('')}
          fill={colors[color]}
        />
      ))}
      <Path
        d={`M0 ${heightOf(scale, mark)}h${room + GUTTER / 2}`}
        stroke={colors.text}
        strokeWidth={1.5}
      />
      {density !== 'dense' && <BarValues {...{ sample, columns, scale, mark }} />}
      <VerdictDots
        marks={bars.map(({ x, value }) => ({ x, verdict: judge(value, terms) }))}
        y={floor + 11}
        radius={Math.min(4.5, Math.floor(slot * 3.5) / 8)}
      />
    </>
  );
}

interface Props extends Layout {
  /** The place of the bar whose game is shown, or −1. */
  opened: number;
}

export function Plot({ sample, columns, scale, opened }: Props) {
  const { colors } = useTheme();
  const { room, slot, floor, density } = columns;
  const layout = { sample, columns };
  return (
    <Svg width={room + GUTTER} height={CHART_HEIGHT} aria-hidden>
      {opened >= 0 && (
        <Rect
          x={middleOf(columns, opened - 0.5)}
          width={slot}
          height={density === 'dense' ? floor + 16 : CHART_HEIGHT}
          rx={Math.min(6, slot / 4)}
          fill={density === 'dense' ? colors.text : colors.track}
        />
      )}
      {density === 'dense' ? <Axes {...layout} scale={scale} /> : <BarCaptions {...layout} />}
      <SeasonStart {...layout} />
      {scale.least < 0 && <Path d={`M0 ${heightOf(scale, 0)}h${room}`} stroke={colors.rule} />}
      <JudgedBars {...layout} scale={scale} />
    </Svg>
  );
}
