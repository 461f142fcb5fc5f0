import { getAccount, signOut } from '@overline/core/api/accounts';
import { addFavorite } from '@overline/core/api/saved';
import { newEmail } from './support/api.ts';
import {
  alert,
  askForCode,
  bookmarks,
  button,
  devCommand,
  heading,
  playerPicks,
  save,
  savedNames,
  signInByCode,
  tab,
} from './support/saved.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test('signing in by code completes the save that asked for it', async ({
  page,
  context,
  open,
  api,
}) => {
  const email = newEmail();
  const field = page.getByRole('textbox', { name: 'E-mail' });
  await open('/');
  await bookmarks(page).first().click();
  await expect(page.getByText('Sign in to save this pick')).toBeVisible();

  await field.fill('not an address');
  await field.press('Enter');
  await expect(alert(page, 'Enter an e-mail address')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);
  await field.fill(email);
  await field.press('Enter');
  await expect(alert(page, 'Check your connection and try again.')).toBeVisible();
  await context.setOffline(false);

  await askForCode(page, ` ${email.toUpperCase()} `);
  await expect(button(page, /^Send a new code in \d+ s$/)).toBeDisabled();
  // Asking again too soon leads to the code that is already on its way.
  await button(page, 'Use another e-mail').click();
  await askForCode(page, email);
  const code = (await api.lastCode(email))!;
  await expect(page.getByText(`Last code mailed: ${code}`)).toBeVisible();
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(alert(page, 'Code not valid')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Six-digit code').fill(`Code: ${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(bookmarks(page).first()).toHaveAttribute('aria-pressed', 'true');
  const user = await api.signIn(email);
  await expect.poll(() => savedNames(api, user)).toHaveLength(1);
});

test('acceptance 12: a deleted account is signed out, and starts empty the next time', async ({
  page,
  open,
  api,
}) => {
  const user = await api.newUser();
  const [pick] = await playerPicks(api, 'nfl');
  await save(api, user, pick);
  await api.call(addFavorite, { body: { playerId: pick.subjectId } }, user);
  await open('/saved', { as: user });
  await expect(heading(page, 'Pending')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(page.getByText('It doesn’t cancel a subscription.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await expect(page.getByText('You’re not signed in')).toBeVisible();

  // A save whose sign-in was dismissed must not come back with the next one.
  await button(page, 'Back').click();
  await tab(page, 'Picks').click();
  await bookmarks(page).first().click();
  await button(page, 'Close').click();
  await tab(page, 'Saved').click();
  await button(page, 'Sign in').click();
  await signInByCode(page, api, user.account.email);

  await expect(page.getByText('Tap the bookmark on any pick')).toBeVisible();
  await expect(heading(page, 'No saved picks yet')).toBeVisible();
  await tab(page, 'Favorites').click();
  await expect(heading(page, 'No favorites yet')).toBeVisible();
  expect(await savedNames(api, await api.signIn(user.account.email))).toEqual([]);
});

test('signing out leaves no premium pick or queued save on the phone', async ({
  page,
  context,
  open,
  api,
}) => {
  const locked = (await playerPicks(api, 'nfl')).at(-1)!;
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  const user = (await open('/', { as: 'all_annual' }))!;
  await expect.poll(stored).toContain(locked.id);

  await context.setOffline(true);
  await bookmarks(page).first().click();
  await button(page, 'Dismiss').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change to your picks or favorites hasn’t synced')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect.poll(stored).not.toContain(locked.id);
  await context.setOffline(false);

  const next = await api.newUser();
  await button(page, 'Sign in').click();
  const verified = page.waitForResponse(
    (reply) => reply.url().endsWith('/auth/verify') && reply.request().method() === 'POST',
  );
  await signInByCode(page, api, next.account.email);
  await button(page, 'Back').click();
  await expect(button(page, 'Unlock all picks')).toBeVisible();
  expect([await savedNames(api, user), await savedNames(api, next)]).toEqual([[], []]);

  await api.call(signOut, {}, await (await verified).json());
  await button(page, 'Settings').click();
  await expect(alert(page, 'Your session has ended.')).toBeVisible();
  await expect(page.getByText('You’re not signed in')).toBeVisible();
});

test('settings are kept on the account, and a denied permission shows notices off', async ({
  page,
  open,
  api,
}) => {
  const user = (await open('/settings', { as: 'free' }))!;
  const account = () => api.call(getAccount, {}, user);
  const notices = page.getByRole('switch', { name: 'Pick result notifications' });
  await expect(notices).toBeChecked();
  await expect(page.getByRole('link', { name: /Call 1-800-(MY-RESET|GAMBLER)/ })).toHaveCount(2);
  await expect(page.getByRole('main')).toContainText('takes no bets');
  await expectAccessible(page);

  await notices.click();
  await expect.poll(account).toMatchObject({ notifyResults: false });
  await devCommand(page, 'Deny permission');
  await notices.click();
  await expect(notices).toContainText('in system settings');
  await expect(notices).not.toBeChecked();
  await devCommand(page, 'Deny permission');
  await expect(notices).toBeChecked();

  for (const name of ['Terms of Use', 'Privacy Policy']) {
    await button(page, name).click();
    await expect(heading(page, name)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Close').click();
  }

  await button(page, /^Theme/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(heading(page, 'Ajustes')).toBeVisible();
  await expect.poll(account).toMatchObject({ locale: 'es', theme: 'dark' });

  await button(page, 'Cerrar sesión').click();
  await button(page, /^Idioma/).click();
  await page.getByRole('radio', { name: 'Sistema' }).click();
  await button(page, 'Sign in').click();
  await signInByCode(page, api, user.account.email);
  await expect(heading(page, 'Ajustes')).toBeVisible();
});
