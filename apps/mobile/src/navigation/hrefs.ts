import type { Terms } from '@overline/core/markets';
import type { PickFilters } from '@overline/core/picks/filters';
import type { SampleWindow } from '@overline/core/samples/sample';
import type { Sport } from '@overline/core/sports';

export const RESEARCH_PAGES = ['players', 'defense', 'injuries'] as const;
export const SAVED_PAGES = ['picks', 'favorites'] as const;
export const PAYWALL_REASONS = [
  'picks',
  'trends',
  'props',
  'saved_limit',
  'favorites_limit',
] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

type Chart = Partial<Terms> & { window?: SampleWindow };

function address(path: string, params: Record<string, string | number | undefined>): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length ? `${path}?${pairs.join('&')}` : path;
}

/** Every screen's address. */
export const hrefs = {
  picks: () => '/',
  trends: () => '/trends',
  games: (date?: string) => address('/games', { date }),
  research: (page?: (typeof RESEARCH_PAGES)[number]) => address('/research', { page }),
  saved: (page?: (typeof SAVED_PAGES)[number], pick?: string) => address('/saved', { page, pick }),
  player: (id: string, { market, side, line, window, before }: Chart & { before?: string } = {}) =>
    address(`/player/${id}`, { market, side, line, window, before }),
  game: (id: string, { team, market, side, line, window }: Chart & { team?: string } = {}) =>
    address(`/game/${id}`, { team, market, side, line, window }),
  props: (filters: PickFilters = {}) => address('/props', { ...filters }),
  trackRecord: () => '/track-record',
  search: () => '/search',
  settings: () => '/settings',
  plan: () => '/plan',
  terms: () => '/terms',
  privacy: () => '/privacy',
  signIn: () => '/sign-in',
  paywall: (reason?: PaywallReason, sport?: Sport) => address('/paywall', { reason, sport }),
};
