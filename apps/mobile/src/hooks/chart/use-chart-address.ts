import { daySchema, idSchema, marketSchema, sideSchema } from '@overline/core/api/common';
import { CHART_WINDOWS, type ChartChoice } from '@overline/core/chart/model';
import { useIsFocused, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { useParams } from '../use-params';

const PARAMS = {
  team: idSchema,
  market: marketSchema,
  side: sideSchema,
  line: z.coerce.number(),
  window: z.enum(CHART_WINDOWS),
  venue: z.enum(['home', 'away']),
  opponent: idSchema,
  with: idSchema,
  without: idSchema,
  min: z.coerce.number().int().min(1).max(200),
  before: daySchema,
};

const WRITE_DELAY = 400;

/** `team` chooses between a game's two charts. */
export type Choice = ChartChoice & { team?: string };
export type Choose = (changes: Choice) => void;

interface OwnRoute {
  setParams(params: Record<string, string | undefined>): void;
}

/**
 * The chart's choices, which live in the address. Writing there renders the whole navigator, so
 * changes wait here until the user pauses.
 */
export function useChartAddress(): [Choice, Choose] {
  const address = useParams(PARAMS);
  const route = useNavigation<OwnRoute>();
  const focused = useIsFocused();
  const [unwritten, setUnwritten] = useState<Choice>();

  useEffect(() => {
    // A browser's Back would undo whatever was written from under another screen.
    if (!unwritten || !focused) return undefined;
    const timer = setTimeout(() => {
      const changes = Object.entries<string | number | undefined>({ ...unwritten });
      route.setParams(
        Object.fromEntries(changes.map(([name, value]) => [name, value?.toString()])),
      );
      setUnwritten((newest) => (newest === unwritten ? undefined : newest));
    }, WRITE_DELAY);
    return () => clearTimeout(timer);
  }, [route, focused, unwritten]);

  const choose = useCallback<Choose>(
    (changes) => setUnwritten((held) => ({ ...held, ...changes })),
    [],
  );
  return [{ ...address, ...unwritten }, choose];
}
