import { clamp, lineLimits, roundLine } from '@overline/core/chart/lines';
import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import type { ChartStore } from './chart-store';
import { useChartStore } from './use-chart';

function lineMover(store: ChartStore) {
  const moveTo = (value: number) => {
    const { terms, choose } = store.getState();
    const line = clamp(roundLine(value), lineLimits(terms.market));
    if (line === terms.line) return;
    choose({ line });
    // A phone without a haptic engine refuses, and the line has still moved.
    selectionAsync().catch(() => undefined);
  };
  return { moveTo, moveBy: (change: number) => moveTo(store.getState().terms.line + change) };
}

/** Moves the line with a haptic tick. */
export function useLineMover() {
  const store = useChartStore();
  return useMemo(() => lineMover(store), [store]);
}
