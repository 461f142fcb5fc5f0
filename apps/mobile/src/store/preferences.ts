import type { Preferences } from '@overline/core/api/accounts';
import type { Sport } from '@overline/core/sports';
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

export function setSport(sport: Sport): void {
  usePreferences.setState({ sport });
}
