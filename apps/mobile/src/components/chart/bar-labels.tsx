import type { ChartSample } from '@overline/core/chart/model';
import type { LogEntry } from '@overline/core/samples/log';
import { seasonLabel } from '@overline/core/sports';
import { teamById } from '@overline/core/teams/teams';
import { Fragment, memo } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { FONTS } from '../../constants/typography';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useTheme } from '../../hooks/use-theme';
import { heightOf, middleOf, upright, type Columns, type Scale } from './geometry';

interface Props {
  sample: ChartSample;
  columns: Columns;
  scale: Scale;
}

const FULL_DATE_SLOT = 62;

const rival = ({ venue, opponentId }: LogEntry) =>
  `${venue === 'away' ? '@' : ''}${teamById(opponentId).abbr}`;

/** Each bar's opponent and date. */
export const BarCaptions = memo(function BarCaptions({ sample, columns }: Omit<Props, 'scale'>) {
  const { colors } = useTheme();
  const { format } = useChartWords();
  const { floor, slot, density } = columns;
  const turned = density === 'tight';
  const size = Math.min(11.5, Math.max(9, slot / 3.1));
  return (
    <G fontFamily={FONTS.regular} fontSize={size} textAnchor={turned ? 'end' : 'middle'}>
      {sample.bars.map(({ entry }, place) => {
        const x = middleOf(columns, place);
        return (
          <Fragment key={place}>
            <Text
              fill={colors.text}
              {...(turned ? upright(x, floor + 20, size) : { x, y: floor + 32 })}
            >
              {rival(entry)}
            </Text>
            <Text
              fill={colors.muted}
              {...(turned ? upright(x, floor + 50, size) : { x, y: floor + 46 })}
            >
              {slot >= FULL_DATE_SLOT ? format.day(entry.day) : format.numericDay(entry.day)}
            </Text>
          </Fragment>
        );
      })}
    </G>
  );
});

/** Up to about five round values within the scale. */
function roundValues({ least, most }: Scale): number[] {
  const step = [1, 2, 5, 10, 20, 50, 100].find((size) => (most - least) / size <= 5) ?? 200;
  const first = Math.ceil(least / step);
  return Array.from({ length: Math.floor(most / step) - first + 1 }, (_, i) => (first + i) * step);
}

/** Where bars are too thin for labels of their own, a grid and three dates stand for them. */
export const Axes = memo(function Axes({ sample: { bars, market }, columns, scale }: Props) {
  const { colors } = useTheme();
  const { format, words } = useChartWords();
  const values = roundValues(scale);
  const grid = values.map((value) => `M0 ${heightOf(scale, value)}h${columns.room}`).join('');
  return (
    <G fontFamily={FONTS.regular} fontSize={11} fill={colors.muted}>
      <Path d={grid} stroke={colors.track} />
      {values.map((value, place) => (
        <Text key={place} x={columns.room + 8} y={heightOf(scale, value) + 4}>
          {words.value(market, value)}
        </Text>
      ))}
      {(['start', 'middle', 'end'] as const).map((anchor, half) => {
        const game = bars[Math.round(((bars.length - 1) * half) / 2)];
        return (
          <Text
            key={anchor}
            x={(columns.room * half) / 2}
            y={columns.floor + 29}
            textAnchor={anchor}
          >
            {game && format.day(game.entry.day)}
          </Text>
        );
      })}
    </G>
  );
});

/** Marks where the newest season starts, so that last year's games are not taken for last week's. */
export const SeasonStart = memo(function SeasonStart({ sample, columns }: Omit<Props, 'scale'>) {
  const { colors } = useTheme();
  const newest = sample.bars.at(-1)?.entry.season;
  const place = sample.bars.findIndex(({ entry }) => entry.season === newest);
  if (!newest || place < 1) return null;
  const x = middleOf(columns, place - 0.5);
  return (
    <>
      <Path d={`M${x} 2V${columns.floor}`} stroke={colors.neutral} strokeDasharray="2 3" />
      <Text x={x + 4} y={11} fontFamily={FONTS.regular} fontSize={10} fill={colors.muted}>
        {seasonLabel(sample.subject.sport, newest)}
      </Text>
    </>
  );
});
