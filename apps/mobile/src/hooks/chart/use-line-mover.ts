import { clamp, lineLimits, roundLine } from '@overline/core/chart/lines';
import { useMemo } from 'react';
import { playHaptic } from '../../services/haptics';
import type { ChartStore } from './chart-store';
import { useChartStore } from './use-chart';

function lineMover(store: ChartStore) {
  const moveTo = (value: number) => {
    const { terms, choose } = store.getState();
    const line = clamp(roundLine(value), lineLimits(terms.market));
    if (line === terms.line) return;
    choose({ line });
    playHaptic('step');
  };
  return { moveTo, moveBy: (change: number) => moveTo(store.getState().terms.line + change) };
}

/** Moves the line with a haptic tick. */
export function useLineMover() {
  const store = useChartStore();
  return useMemo(() => lineMover(store), [store]);
}
