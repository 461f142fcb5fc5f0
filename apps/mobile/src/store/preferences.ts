import { preferencesSchema } from '@overline/core/api/accounts';
import { sportSchema } from '@overline/core/api/common';
import type { Sport } from '@overline/core/sports';
import { create } from 'zustand';
import { persistedStore } from './persisted-store';

const deviceSchema = preferencesSchema
  .pick({ locale: true, theme: true })
  .extend({ sport: sportSchema });

export const usePreferences = persistedStore('preferences', deviceSchema, {
  sport: 'nfl',
  locale: 'system',
  theme: 'system',
});

export function useSport(): Sport {
  return usePreferences((state) => state.sport);
}

/** Whether a sport has been chosen since launch. From then on the app never picks one itself. */
export const useSportChosen = create(() => false);

export function setSport(sport: Sport): void {
  useSportChosen.setState(true);
  usePreferences.setState({ sport });
}
