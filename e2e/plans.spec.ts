import { deleteAccount, getAccount } from '@overline/core/api/accounts';
import { newEmail } from './support/api.ts';
import {
  alert,
  bookmarks,
  button,
  devCommand,
  heading,
  savedNames,
  signInByCode,
} from './support/saved.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test('a plan goes from its one trial through grace to its end', async ({ page, open, api }) => {
  const email = newEmail();
  const unlock = button(page, 'Unlock all picks');
  await open('/', { sport: 'nba' });
  await unlock.click();
  await expect(page.getByRole('radio')).toHaveCount(5);
  await expect(page.getByText('Free for 7 days, then $99.99 a year')).toBeVisible();
  await page.getByRole('radio', { name: 'Basketball only' }).click();
  await expect(page.getByText('Every basketball trend')).toBeVisible();
  await expect(page.getByText('Free limits still apply in football')).toBeVisible();

  await button(page, 'Start 3-day free trial').click();
  await signInByCode(page, api, email);
  await expect(bookmarks(page).nth(2)).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, /^Manage plan/).click();
  await expect(page.getByText(/^Billing starts on/)).toBeVisible();
  await expectAccessible(page);
  await devCommand(page, 'Fail renewal');
  await expect(page.getByText(/^The renewal failed/)).toBeVisible();
  await expect(page.getByText('Every basketball trend')).toBeVisible();
  await devCommand(page, 'Expire');
  await expect(alert(page, 'Your Premium plan has ended.')).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(alert(page, 'no active purchase')).toBeVisible();

  await page.goto('/');
  await unlock.click();
  await expect(page.getByText('Billed today: $99.99 a year')).toBeVisible();
  await expect(page.getByText(/free trial/)).toHaveCount(0);
  await button(page, 'Subscribe').click();
  await expect(bookmarks(page).nth(2)).toBeVisible();
  const { entitlements } = await api.call(getAccount, {}, await api.signIn(email));
  expect(entitlements).toMatchObject([
    { plan: 'all_annual', status: 'active' },
    { plan: 'nba_monthly', status: 'expired' },
  ]);
});

test('a purchase that fails changes nothing, and one that works saves the pick it was for', async ({
  page,
  context,
  open,
  api,
}) => {
  const user = (await open('/', { as: 'free' }))!;
  const buy = button(page, 'Start 7-day free trial');
  await bookmarks(page).first().click();
  await bookmarks(page).nth(1).click();
  await expect(buy).toBeEnabled();

  await context.setOffline(true);
  await expect(buy).toBeDisabled();
  await context.setOffline(false);
  await devCommand(page, 'Is cancelled');
  await buy.click();
  await expect(alert(page, 'You weren’t charged.')).toBeVisible();
  await devCommand(page, 'Is refused');
  await buy.click();
  await expect(alert(page, 'The store declined')).toBeVisible();
  expect(await api.call(getAccount, {}, user)).toMatchObject({
    trialUsed: false,
    entitlements: [],
  });

  await buy.click();
  await expect(bookmarks(page).nth(1)).toHaveAttribute('aria-pressed', 'true');
  await expect.poll(() => savedNames(api, user)).toHaveLength(2);
});

test('a receipt outlives a failed check, and is restored only once its account is gone', async ({
  page,
  open,
  api,
}) => {
  const user = (await open('/paywall', { as: 'free' }))!;
  const verifying = /\/entitlements\/verify/;
  await page.route(verifying, (route) => route.abort());
  await page.getByRole('radio', { name: 'weekly' }).click();
  await button(page, 'Subscribe').click();
  await expect(alert(page, 'Your purchase is safe.')).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeDisabled();
  await page.unroute(verifying);
  await page.reload();
  await expect(heading(page, 'You have Premium')).toBeVisible();

  await open('/plan', { as: 'free' });
  await button(page, 'Restore purchases').click();
  await expect(alert(page, 'belongs to another account')).toBeVisible();
  await api.call(deleteAccount, {}, user);
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Both sports, weekly')).toBeVisible();
});
