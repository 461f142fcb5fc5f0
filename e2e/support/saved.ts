import { randomUUID } from 'node:crypto';
import { getPicks, type RankedPick } from '@overline/core/api/picks';
import { getSavedPicks, savePick } from '@overline/core/api/saved';
import { firstOfEach } from '@overline/core/collections';
import type { Sport } from '@overline/core/sports';
import { expect, type Page } from '@playwright/test';
import type { Api, User } from './api.ts';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export const alert = (page: Page, text: string | RegExp) =>
  page.getByRole('alert').filter({ hasText: text });

export const bookmarks = (page: Page) => button(page, /^Save .+, /);

/** A saved pick's or a favorite's card. */
export const card = (page: Page, name: string) =>
  page.getByRole('button').filter({ hasText: name });

/** Today's picks on players, one for each. */
export async function playerPicks(api: Api, sport: Sport) {
  const { picks } = await api.call(getPicks, { query: { sport } }, await api.newUser('all_weekly'));
  return firstOfEach(picks, ({ subjectId }) => subjectId).filter(({ player }) => player);
}

export function save(api: Api, user: User, { gameId, subjectId, market, side, line }: RankedPick) {
  const body = { id: randomUUID(), gameId, subjectId, market, side, line };
  return api.call(savePick, { body }, user);
}

/** Whom the server holds saved picks on, newest first. */
export async function savedNames(api: Api, user: User) {
  return (await api.call(getSavedPicks, {}, user)).savedPicks.map(({ name }) => name);
}

export async function askForCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
}

export async function signInByCode(page: Page, api: Api, email: string) {
  await askForCode(page, email);
  await page.getByLabel('Six-digit code').fill((await api.lastCode(email))!);
  await expect(heading(page, 'Check your e-mail')).toBeHidden();
}

export async function devCommand(page: Page, name: string) {
  await button(page, /Dev tools$/).click();
  const panel = page.getByRole('dialog', { name: 'Dev tools' });
  await panel.getByRole('button', { name, exact: true }).click();
  await expect(panel).toBeHidden({ timeout: 60_000 });
}
