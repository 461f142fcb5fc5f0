import { clamp, lineLimits, roundLine } from '@overline/core/chart/lines';
import type { Market } from '@overline/core/markets';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useLayoutEffect, useRef } from 'react';
import type { Choose } from './use-chart-address';

/** Moves the line with a haptic tick. Both functions stay the same while it moves. */
export function useLineMover(market: Market, line: number, choose: Choose) {
  const latest = useRef(line);
  useLayoutEffect(() => {
    latest.current = line;
  }, [line]);

  const moveTo = useCallback(
    (value: number) => {
      const next = clamp(roundLine(value), lineLimits(market));
      if (next === latest.current) return;
      latest.current = next;
      choose({ line: next });
      // A phone without a haptic engine refuses, and the line has still moved.
      selectionAsync().catch(() => undefined);
    },
    [market, choose],
  );
  const moveBy = useCallback((change: number) => moveTo(latest.current + change), [moveTo]);
  return { moveTo, moveBy };
}
