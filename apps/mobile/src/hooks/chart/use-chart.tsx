import { chartModel, chartSample, type ChartModel } from '@overline/core/chart/model';
import type { ChartSubject } from '@overline/core/chart/subject';
import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useState,
  type Context,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDebounced } from '../use-debounced';
import { useChartAddress, type Choose } from './use-chart-address';
import { useSteady } from './use-steady';

export interface Chart extends ChartModel {
  choose: Choose;
}

/** For parts that have no use for the line. */
export type SampleProps = Pick<Chart, 'sample' | 'choose'>;

const SETTLE_DELAY = 90;

// A store, since React searches the whole page for the readers of a context that has changed.
const LiveChart = createContext<StoreApi<Chart> | null>(null);
const SettledChart = createContext<Chart | null>(null);

interface Props {
  /** A player, or a game's two teams. */
  subjects: readonly [ChartSubject, ...ChartSubject[]];
  children: ReactNode;
}

/** Holds a chart's state, so that a change renders only the parts that read it. */
export function ChartProvider({ subjects, children }: Props) {
  const [{ team, side, line, ...others }, choose] = useChartAddress();
  const subject = subjects.find(({ teamId }) => teamId === team) ?? subjects[0];
  const sampleChoice = useSteady(others);
  const sample = useMemo(() => chartSample(subject, sampleChoice), [subject, sampleChoice]);
  const chart = useMemo(
    () => ({ ...chartModel(sample, { side, line }), choose }),
    [sample, side, line, choose],
  );
  const [live] = useState(() => createStore(() => chart));
  useLayoutEffect(() => live.setState(chart, true), [live, chart]);
  const settled = useDebounced(chart, SETTLE_DELAY);
  return (
    <LiveChart value={live}>
      <SettledChart value={settled}>{children}</SettledChart>
    </LiveChart>
  );
}

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('A part of a chart needs a ChartProvider above it.');
  return value;
}

/** The chart as it is now, for what must follow a finger. */
export const useChart = () => useStore(useProvided(LiveChart));

/** Some of the chart as it is now. The caller rests for as long as these stay the same. */
export function useChartParts<Parts>(select: (chart: Chart) => Parts): Parts {
  return useStore(useProvided(LiveChart), useShallow(select));
}

export const useChoose = () => useChartParts(({ choose }) => choose);

/** The chart once it has come to rest, for everything else. */
export const useSettledChart = () => useProvided(SettledChart);
