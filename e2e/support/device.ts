import { randomUUID } from 'node:crypto';
import type { PlanId } from '@overline/core/accounts/plans';
import { updateAccount } from '@overline/core/api/accounts';
import type { Sport } from '@overline/core/sports';
import { deviceStorage } from '@overline/dev-server/harness/device-storage';
import type { Page } from '@playwright/test';
import type { Api, User } from './api.ts';

export interface Device {
  /** A visitor by default. `free` or a plan makes a new account. */
  as?: User | PlanId | 'free';
  sport?: Sport;
  locale?: 'en' | 'es';
  theme?: 'light' | 'dark';
}

/** Stores what a phone past the age gate would hold. It is stored once, so a reload keeps changes. */
export async function prepareDevice(page: Page, api: Api, { as, sport, locale, theme }: Device) {
  const user = typeof as === 'string' ? await api.newUser(as) : as;
  if (user && (locale || theme)) {
    user.account = await api.call(updateAccount, { body: { locale, theme } }, user);
  }
  const stores = deviceStorage({ session: user, preferences: { sport, locale, theme } });
  await page.addInitScript(
    ({ stores, mark }) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(mark)) return;
      localStorage.setItem(mark, 'done');
      for (const { name, value } of stores) localStorage.setItem(name, value);
    },
    { stores, mark: `e2e.${randomUUID()}` },
  );
  return user;
}
