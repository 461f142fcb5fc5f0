import { valuesOf, type ChartSample } from '@overline/core/chart/model';
import { threshold } from '@overline/core/samples/hit-rate';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useChartParts, useChartStore, useSample } from '../../hooks/chart/use-chart';
import { useLineMover } from '../../hooks/chart/use-line-mover';
import { useSteady } from '../../hooks/chart/use-steady';
import { useColumn } from '../../hooks/use-column';
import { BarTargets } from './bar-targets';
import { GameDetail } from './game-detail';
import { columnsFor, rangeOf } from './geometry';
import { LineHandle } from './line-handle';
import { NoBars } from './no-bars';
import { Plot } from './plot';

/** The columns and scale stay the same objects while the line moves within them. */
function useLayout({ bars }: ChartSample, width: number) {
  const columns = useSteady(columnsFor(bars.length, width));
  const range = useChartParts(({ sample, terms: { market, line } }) =>
    rangeOf(
      [...valuesOf(sample.bars), threshold(market, sample.home.line)],
      threshold(market, line),
    ),
  );
  return { columns, scale: useSteady({ ...range, floor: columns.floor }) };
}

function gameAt({ bars }: ChartSample, width: number, x: number) {
  const { left, slot } = columnsFor(bars.length, width);
  return bars[Math.floor((x - left) / slot)]?.entry.gameId;
}

/** The bars with their line, and the game behind the bar that was tapped. */
export function BarChart() {
  const sample = useSample();
  const { bars, market } = sample;
  const { width } = useColumn();
  const { columns, scale } = useLayout(sample, width);
  const { moveTo } = useLineMover();
  const drag = useCallback((value: number) => moveTo(threshold(market, value)), [moveTo, market]);

  const [openId, setOpenId] = useState<string>();
  const opened = bars.findIndex(({ entry }) => entry.gameId === openId);
  const toggle = useCallback(
    (id?: string) => setOpenId((open) => (open === id ? undefined : id)),
    [],
  );
  const store = useChartStore();
  // Reads the bars as it runs, or each filter would set the handle's gestures up again.
  const toggleAt = useCallback(
    (x: number) => toggle(gameAt(store.getState().sample, width, x)),
    [toggle, store, width],
  );

  if (!bars.length) return <NoBars />;
  return (
    <>
      <View>
        <Plot {...{ sample, columns, scale, opened }} />
        <BarTargets onPress={toggle} />
        <LineHandle scale={scale} fixed={market === 'moneyline'} onDrag={drag} onTap={toggleAt} />
      </View>
      {opened >= 0 && <GameDetail sample={sample} place={opened} onOpen={setOpenId} />}
    </>
  );
}
