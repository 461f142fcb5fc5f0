import { valuesOf } from '@overline/core/chart/model';
import { threshold } from '@overline/core/samples/hit-rate';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useChart, type Chart } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useLineMover } from '../../hooks/chart/use-line-mover';
import { useSteady } from '../../hooks/chart/use-steady';
import { useColumn } from '../../hooks/use-column';
import { BarTargets } from './bar-targets';
import { GameDetail } from './game-detail';
import { columnsFor, heightOf, rangeOf } from './geometry';
import { LineHandle } from './line-handle';
import { NoBars } from './no-bars';
import { Plot } from './plot';

/** The columns and scale stay the same objects while the line moves within them. */
function useLayout({ sample: { bars, market, home }, terms }: Chart) {
  const { width } = useColumn();
  const columns = useSteady(columnsFor(bars.length, width));
  const mark = threshold(market, terms.line);
  const range = rangeOf([...valuesOf(bars), threshold(market, home.line)], mark);
  const scale = useSteady({ ...range, floor: columns.floor });
  return { columns, scale, lineY: heightOf(scale, mark) };
}

/** The bars with their line, and the game behind the bar that was tapped. */
export function BarChart() {
  const { words } = useChartWords();
  const chart = useChart();
  const { sample, terms, choose } = chart;
  const { bars, market } = sample;
  const { columns, scale, lineY } = useLayout(chart);
  const { moveTo } = useLineMover(market, terms.line, choose);
  const drag = useCallback((value: number) => moveTo(threshold(market, value)), [moveTo, market]);

  const [openId, setOpenId] = useState<string>();
  const opened = bars.findIndex(({ entry }) => entry.gameId === openId);
  const toggle = useCallback(
    (id?: string) => setOpenId((open) => (open === id ? undefined : id)),
    [],
  );
  const toggleAt = useCallback(
    (x: number) => toggle(bars[Math.floor((x - columns.left) / columns.slot)]?.entry.gameId),
    [toggle, bars, columns],
  );

  if (!bars.length) return <NoBars />;
  return (
    <>
      <View>
        <Plot {...{ sample, terms, columns, scale, lineY, opened }} />
        <BarTargets onPress={toggle} />
        <LineHandle
          y={lineY}
          scale={scale}
          label={words.line(market, terms.line)}
          fixed={market === 'moneyline'}
          onDrag={drag}
          onTap={toggleAt}
        />
      </View>
      {opened >= 0 && <GameDetail sample={sample} place={opened} onOpen={setOpenId} />}
    </>
  );
}
