import { PLANS, type PlanId } from '@overline/core/accounts/plans';
import type { Account, Entitlement } from '@overline/core/api/accounts';
import { DAY, isoMoment } from '@overline/core/time';

export function anEntitlement(plan: PlanId, endsAt = Date.now() + DAY): Entitlement {
  const end = isoMoment(endsAt);
  return {
    plan,
    sports: [...PLANS[plan].sports],
    status: 'active',
    expiresAt: end,
    endsAt: end,
    renews: true,
    granted: false,
  };
}

export function anAccount(changes: Partial<Account> = {}): Account {
  return {
    id: '6f1c1f0e-52a4-4d5b-9a57-0d6f4c7e2b11',
    email: 'fan@example.com',
    locale: 'system',
    theme: 'system',
    notifyResults: false,
    ageConfirmed: true,
    trialUsed: false,
    entitlements: [],
    ...changes,
  };
}
