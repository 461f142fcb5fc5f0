import { persistedStore } from './persisted-store';

interface Age {
  ageConfirmed: boolean;
  /** The first day on which the person can be 18. */
  blockedUntil: string | null;
}

export const useAge = persistedStore<Age>('age', { ageConfirmed: false, blockedUntil: null });
