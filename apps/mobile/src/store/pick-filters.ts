import type { PickFilters } from '@overline/core/picks/filters';
import type { Sport } from '@overline/core/sports';
import { create } from 'zustand';

/** Home's filters for each sport. They are not kept, so every launch shows the whole list. */
export const usePickFilters = create<Record<Sport, PickFilters>>(() => ({ nfl: {}, nba: {} }));
