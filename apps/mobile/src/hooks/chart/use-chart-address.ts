import { daySchema, idSchema, marketSchema, sideSchema } from '@overline/core/api/common';
import { CHART_WINDOWS } from '@overline/core/chart/model';
import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { useParams } from '../use-params';
import type { ChartStore, Choice } from './chart-store';
import { useSteady } from './use-steady';
import { whenAtRest } from './when-at-rest';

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

interface OwnRoute {
  setParams(params: Record<string, string | undefined>): void;
}

/** The chart's choices as the address has them. */
export function useChartAddress(): Choice {
  return useSteady(useParams(PARAMS));
}

/** Writing to the address renders the whole navigator, so changes wait until the user pauses. */
export function useAddressWriter(store: ChartStore): void {
  const route = useNavigation<OwnRoute>();
  const focused = useIsFocused();
  useEffect(() => {
    // A browser's Back would undo whatever was written from under another screen.
    if (!focused) return undefined;
    return whenAtRest(store, WRITE_DELAY, ({ unwritten }) => {
      const changes = Object.entries<string | number | undefined>({ ...unwritten });
      if (!changes.length) return;
      route.setParams(
        Object.fromEntries(changes.map(([name, value]) => [name, value?.toString()])),
      );
    });
  }, [store, route, focused]);
}
