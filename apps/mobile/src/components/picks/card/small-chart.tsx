import type { Terms } from '@overline/core/markets';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../../hooks/use-theme';
import { VerdictDots } from '../../chart/verdict-dot';
import { boxesPath, layOutBars, type Bar } from './chart-layout';

const MARKS = { gap: 3, height: 10 };
/** Bars closer than this leave no room to tell a hollow dot from a filled one. */
const LEAST_DOT_STEP = 5;

/** Stands for the dots over a long season: hits in an upper row and misses in a lower one. */
function VerdictTicks({ bars, top }: { bars: readonly Bar[]; top: number }) {
  const { colors } = useTheme();
  const height = MARKS.height / 2;
  const row = (verdict: Bar['verdict'], y: number) =>
    boxesPath(bars.filter((bar) => bar.verdict === verdict).map((bar) => ({ ...bar, y, height })));
  return (
    <>
      <Path d={row('hit', top)} fill={colors.green} />
      <Path d={row('miss', top + height)} fill={colors.red} />
    </>
  );
}

interface Props {
  /** Newest first. */
  values: readonly number[];
  terms: Terms;
  width: number;
  height: number;
}

/** Illustrates the hit rate that is written beside it. */
export function SmallChart({ values, terms, width, height }: Props) {
  const { colors } = useTheme();
  const marksTop = height - MARKS.height;
  const { bars, step, lineY } = layOutBars(values, terms, width, marksTop - MARKS.gap);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path d={boxesPath(bars)} fill={colors.neutral} />
        <Line x2={width} y1={lineY} y2={lineY} stroke={colors.text} strokeWidth={1.25} />
        {step < LEAST_DOT_STEP ? (
          <VerdictTicks bars={bars} top={marksTop} />
        ) : (
          <VerdictDots
            marks={bars.map((bar) => ({ x: bar.x + bar.width / 2, verdict: bar.verdict }))}
            y={marksTop + MARKS.height / 2}
            radius={Math.min(4.5, step * 0.38)}
          />
        )}
      </Svg>
    </View>
  );
}
