import { daySchema } from '@overline/core/api/common';
import { getGames } from '@overline/core/api/games';
import { MINUTE } from '@overline/core/time';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { usePreferences, useSport } from '../../store/preferences';
import { useCall } from '../use-call';
import { useParams } from '../use-params';

const NO_DAYS: readonly string[] = [];

/** The games of the day in the address, or else of the nearest day that has any. */
export function useGameDay() {
  const sport = useSport();
  const { date } = useParams({ date: daySchema });
  const navigation = useNavigation<{ setParams: (params: { date?: string }) => void }>();
  const setDay = useCallback((day?: string) => navigation.setParams({ date: day }), [navigation]);

  // The sports play on different days, so each opens on its own.
  useEffect(
    () =>
      usePreferences.subscribe((now, before) => {
        if (now.sport !== before.sport) setDay();
      }),
    [setDay],
  );

  // The nearest day's answer keeps the strip's marks while another day loads, or cannot.
  const nearest = useCall(getGames, { query: { sport } }).data;
  const asked = date && date !== nearest?.day ? { sport, date } : { sport };
  const query = useCall(getGames, { query: asked }, { refetchInterval: MINUTE });
  const gameDays = (query.data ?? nearest)?.gameDays ?? NO_DAYS;
  return { query, sport, day: date ?? nearest?.day, gameDays, setDay };
}
