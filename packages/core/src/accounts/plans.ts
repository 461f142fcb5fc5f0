import { SPORTS, type Sport } from '../sports.ts';
import { DAY } from '../time.ts';

export const PLAN_IDS = [
  'all_annual',
  'all_monthly',
  'all_weekly',
  'nfl_monthly',
  'nba_monthly',
] as const;
export type PlanId = (typeof PLAN_IDS)[number];

interface Plan {
  sports: readonly Sport[];
  period: 'week' | 'month' | 'year';
  /** For an account that has had no trial yet. */
  trialDays: number;
}

export const PLANS: Record<PlanId, Plan> = {
  all_annual: { sports: SPORTS, period: 'year', trialDays: 7 },
  all_monthly: { sports: SPORTS, period: 'month', trialDays: 3 },
  all_weekly: { sports: SPORTS, period: 'week', trialDays: 0 },
  nfl_monthly: { sports: ['nfl'], period: 'month', trialDays: 3 },
  nba_monthly: { sports: ['nba'], period: 'month', trialDays: 3 },
};

export const ENTITLEMENT_STATUSES = ['trial', 'active', 'grace', 'expired'] as const;
type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

const GRACE = 3 * DAY;

/** When a plan that its store reports in this state at this moment stops unlocking. */
export function planEndsAt(status: EntitlementStatus, expiresAt: number, at: number): number {
  if (status === 'expired') return Math.min(expiresAt, at);
  return status === 'grace' ? expiresAt + GRACE : expiresAt;
}

/** The sports that these plans unlock together. `endsAt` includes any grace. */
export function unlockedSports(held: readonly { plan: PlanId; endsAt: number }[], at: number) {
  return SPORTS.filter((sport) =>
    held.some(({ plan, endsAt }) => at < endsAt && PLANS[plan].sports.includes(sport)),
  );
}
