import type { Preferences } from '@overline/core/api/accounts';
import type { Sport } from '@overline/core/sports';
import { create } from 'zustand';
import { persistedStore } from './persisted-store';

type DevicePreferences = Pick<Preferences, 'locale' | 'theme'> & { sport: Sport };

export const usePreferences = persistedStore<DevicePreferences>('preferences', {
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
