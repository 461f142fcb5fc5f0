import type { ChartSample } from '@overline/core/chart/model';
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  type Context,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createChartStore, type Chart, type ChartStore, type Given } from './chart-store';
import { useAddressWriter, useChartAddress } from './use-chart-address';
import { useSteady } from './use-steady';
import { whenAtRest } from './when-at-rest';

/** For parts that have no use for the line. */
export type SampleProps = Pick<Chart, 'sample' | 'choose'>;

const SETTLE_DELAY = 90;

// A store, since React searches the whole page for the readers of a context that has changed.
const LiveChart = createContext<ChartStore | null>(null);
// Contexts, since their renders yield to a touch and a store's cannot.
const SettledChart = createContext<Chart | null>(null);
const SettledSample = createContext<ChartSample | null>(null);

function useSettled(store: ChartStore): Chart {
  const [settled, setSettled] = useState(store.getState);
  useEffect(() => {
    const settle = (chart: Chart) => {
      if (chart.sample === settled.sample && chart.terms === settled.terms) return;
      startTransition(() => setSettled(chart));
    };
    return whenAtRest(store, SETTLE_DELAY, settle);
  }, [store, settled]);
  return settled;
}

interface Props extends Pick<Given, 'subjects'> {
  children: ReactNode;
}

/** Holds a chart's state, so that a change renders only the parts that read it. */
export function ChartProvider({ subjects, children }: Props) {
  const given = useSteady({ subjects: useSteady(subjects), address: useChartAddress() });
  const [store] = useState(() => createChartStore(given));
  useLayoutEffect(() => store.getState().follow(given), [store, given]);
  useAddressWriter(store);
  const settled = useSettled(store);
  return (
    <LiveChart value={store}>
      <SettledChart value={settled}>
        <SettledSample value={settled.sample}>{children}</SettledSample>
      </SettledChart>
    </LiveChart>
  );
}

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('A part of a chart needs a ChartProvider above it.');
  return value;
}

/** For handlers, which read the chart when they run and need no render when it changes. */
export const useChartStore = () => useProvided(LiveChart);

/** Some of the chart as it is now. The caller rests for as long as these stay the same. */
export function useChartParts<Parts>(select: (chart: Chart) => Parts): Parts {
  return useStore(useChartStore(), useShallow(select));
}

export const useSample = () => useStore(useChartStore(), ({ sample }) => sample);

/** Renders the caller at every step of the line, so it suits only the smallest parts. */
export const useTerms = () => useStore(useChartStore(), ({ terms }) => terms);

export const useChoose = () => useChartStore().getState().choose;

/** The chart once it has come to rest, for whatever need not follow a finger. */
export const useSettledChart = () => useProvided(SettledChart);

export const useSettledSample = () => useProvided(SettledSample);
