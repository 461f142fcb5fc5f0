import { PLAN_IDS } from '@overline/core/accounts/plans';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { closedBilling } from '../src/services/billing';
import { inAppPush } from '../src/services/push';
import { storesRestored } from '../src/store/persisted-store';
import { useSaveQueue } from '../src/store/save-queue';
import { startSession } from '../src/store/session';
import { anAccount, anEntitlement } from './support/accounts';
import { NOW, renderApp } from './support/render-app';
import { anId, aSavedPick } from './support/saved';
import { failure, server } from './support/server';

const account = anAccount();
const preferences = { sport: 'nba' } as const;
const list = (...savedPicks: unknown[]) => ({ updatedAt: NOW, savedPicks });
const sent = (call: string) => server.received.filter((request) => request.call === call);
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function queueSave(accountId: string) {
  await storesRestored();
  const change = { id: anId(2), action: 'add', item: aSavedPick(), held: false } as const;
  useSaveQueue.setState({ accountId, changes: [change] });
}

test('a queued save that the server refuses is undone and explained', async () => {
  await queueSave(account.id);
  const responses = { 'GET /saved-picks': list(), 'PUT /saved-picks': failure('game_started') };
  await renderApp('/saved', { account, preferences, responses });

  await screen.findByText(
    'Not saved: Ada Marsh · Over 24.5 points. That game has already started.',
  );
  await screen.findByText('No saved picks yet');
  expect(sent('PUT /saved-picks')).toHaveLength(1);
});

test('another account’s queued save is neither shown nor sent', async () => {
  await queueSave(anId(7));
  await renderApp('/saved', { account, preferences, responses: { 'GET /saved-picks': list() } });

  await screen.findByText('No saved picks yet');
  expect(sent('PUT /saved-picks')).toEqual([]);
});

test.each([
  ['its own account', account, ['token', 'next']],
  ['no other account', anAccount({ id: anId(7) }), ['token']],
])('a save that met an ended session goes to %s at the next sign-in', async (_, next, tokens) => {
  await queueSave(account.id);
  const responses = {
    'GET /saved-picks': list(),
    'PUT /saved-picks': ({ token }: { token: string }) =>
      token === 'next' ? aSavedPick() : failure('not_signed_in'),
  };
  await renderApp('/saved', { account, preferences, responses });
  await screen.findByText(/^Your session has ended/);

  act(() => startSession({ token: 'next', account: next }));
  await screen.findByText('No saved picks yet');
  expect(sent('PUT /saved-picks').map(({ token }) => token)).toEqual(tokens);
  expect(useSaveQueue.getState().changes).toEqual([]);
});

test('with no push vendor, a notice is collected, shown and marked as seen', async () => {
  const pick = aSavedPick({ state: 'hit', actual: 31 });
  const notice = { ...pick, id: anId(3), savedPickId: pick.id, sport: 'nba' };
  const responses = {
    'GET /saved-picks': list(pick, aSavedPick({ id: anId(4), line: 30.5, offered: false })),
    'GET /notices': { updatedAt: NOW, notices: [notice] },
  };
  await renderApp('/saved', {
    account: anAccount({ notifyResults: true }),
    preferences,
    responses,
  });

  await screen.findByText('Hit: Ada Marsh · Over 24.5 points. Final: 31.');
  await screen.findByText('Line unavailable');
  expect(sent('POST /notices/seen')).toMatchObject([{ body: { ids: [notice.id] } }]);
});

test('with no store the Paywall says so, and a plan that the operator gives still arrives', async () => {
  const granted = anAccount({ entitlements: [{ ...anEntitlement('nba_monthly'), granted: true }] });
  await renderApp('/paywall', { account, responses: { 'GET /me': granted, 'PATCH /me': granted } });

  await screen.findByText(/^Purchases aren’t open in this build/);
  expect(screen.getByRole('button', { name: /^Start/ })).toBeDisabled();
  await screen.findByRole('radio', { name: 'Basketball only, You have this' });
});

test('a visitor who was shown a trial is not charged when the account has had one', async () => {
  const purchase = jest.fn(closedBilling.purchase);
  const getPlans = async () => PLAN_IDS.map((id) => ({ id, price: '$10' }));
  const responses = {
    'POST /auth/request': { resendAfterSeconds: 0 },
    'POST /auth/verify': { token: 'token', account: anAccount({ trialUsed: true }) },
  };
  await renderApp('/paywall', {
    responses,
    services: { billing: { ...closedBilling, getPlans, purchase } },
  });

  await press('Start 7-day free trial');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), account.email);
  await press('Send code');
  await press('Send a new code');
  await waitFor(() => expect(sent('POST /auth/request')).toHaveLength(2));
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123456');

  await screen.findByText(/^This account has had its free trial/);
  expect(purchase).not.toHaveBeenCalled();
  await press('Subscribe');
  await screen.findByText(/^The store declined/);
  expect(purchase).toHaveBeenCalledWith('all_annual', { trial: false });
});

test('Settings leads to the system’s settings when notices are denied, and calls a helpline', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const push = { ...inAppPush, requestPermission: async () => 'denied' as const };
  await renderApp('/settings', { account: anAccount({ notifyResults: true }), services: { push } });

  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch')).not.toBeChecked();
  fireEvent.press(screen.getByText('Call 1-800-GAMBLER'));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+1-800-426-2537');
});

test('a sheet closes when another screen opens, which it would cover', async () => {
  await renderApp('/settings');
  await press(/Theme/);
  await screen.findByRole('radio', { name: 'Dark' });
  act(() => router.navigate('/terms'));
  await waitFor(() => expect(screen.queryAllByText('Dark', { hidden: true }).length).toBe(0));
});
