import type { ChartSample } from '@overline/core/chart/model';
import { memo } from 'react';
import { Text } from 'react-native-svg';
import { FONTS } from '../../constants/typography';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';
import { heightOf, middleOf, upright, type Columns, type Scale } from './geometry';

/** A digit's width and height, in font sizes. */
const DIGIT = { width: 0.5, height: 0.85 };
const SIZE = { least: 9, turned: 10, most: 14 };
const INSET = 5;
const CLEARANCE = 3;

interface ValueProps {
  text: string;
  x: number;
  y: number;
  size: number;
  turned: boolean;
  inside: boolean;
  /** Where the word for a push stands, if it is one. */
  pushY: number | null;
}

const Value = memo(function Value({ text, x, y, size, turned, inside, pushY }: ValueProps) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <>
      <Text
        fontFamily={FONTS.semibold}
        fontSize={size}
        fill={inside ? colors.page : colors.text}
        {...(turned ? upright(x, y, size) : { x, y, textAnchor: 'middle' })}
      >
        {text}
      </Text>
      {pushY !== null && (
        <Text
          x={x}
          y={pushY}
          textAnchor="middle"
          fontFamily={FONTS.medium}
          fontSize={9}
          fill={colors.muted}
        >
          {t('verdicts.push').toUpperCase()}
        </Text>
      )}
    </>
  );
});

/** In the foot of the bar, or over a bar too short to hold it, and never across the line. */
function seat(height: number, { base, top, lineY }: Record<'base' | 'top' | 'lineY', number>) {
  const clear = (y: number) => (lineY < y + 1 && lineY > y - height - 1 ? lineY - CLEARANCE : y);
  const foot = clear(base - INSET);
  const inside = foot - height >= top + CLEARANCE;
  return { inside, y: inside ? foot : clear(Math.min(top, base - CLEARANCE) - CLEARANCE) };
}

interface Props {
  sample: ChartSample;
  columns: Columns;
  scale: Scale;
  /** The value that the line stands at. */
  mark: number;
}

/** Each bar's value. One too long for its bar is turned on its side. */
export function BarValues({ sample: { bars, market }, columns, scale, mark }: Props) {
  const { words } = useChartWords();
  const labels = bars.map(({ value }) => {
    const text = words.value(market, value);
    const fit = (columns.bar * 0.86) / (text.length * DIGIT.width);
    return { value, text, fit, turned: fit < SIZE.least };
  });
  const level = Math.min(
    SIZE.most,
    ...labels.map(({ fit, turned }) => (turned ? SIZE.turned : fit)),
  );
  const [base, lineY] = [heightOf(scale, 0), heightOf(scale, mark)];
  return labels.map(({ value, text, turned }, place) => {
    const size = turned ? SIZE.turned : level;
    const height = size * (turned ? text.length * DIGIT.width : DIGIT.height);
    const top = Math.min(base, heightOf(scale, value));
    const { y, inside } = seat(height, { base, top, lineY });
    const named = value === mark && columns.density === 'roomy';
    const pushY = named ? Math.min(top, y - height) - INSET : null;
    return (
      <Value
        key={place}
        x={middleOf(columns, place)}
        {...{ text, y, size, turned, inside, pushY }}
      />
    );
  });
}
