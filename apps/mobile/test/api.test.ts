import { getAccount, verifyCode } from '@overline/core/api/accounts';
import { getPlayer } from '@overline/core/api/players';
import { request } from '../src/services/api';
import { storesRestored } from '../src/store/persisted-store';
import { startSession, useSession } from '../src/store/session';
import { anAccount } from './support/accounts';
import { failure, server } from './support/server';

const account = anAccount();

beforeEach(async () => {
  await storesRestored();
  startSession({ token: 'first', account });
});

test('an account call carries the token; a public one does not, and escapes its path', async () => {
  server.responses['GET /me'] = account;
  expect(await request(getAccount, {})).toEqual(account);
  await request(getPlayer, { params: { id: 'a/b?' } }).catch(() => null);
  expect(server.received).toMatchObject([
    { call: 'GET /me', token: 'first' },
    { call: 'GET /players/a%2Fb%3F/games', token: undefined },
  ]);
});

const fromProxy = Object.assign(failure('not_signed_in'), {
  response: { status: 401, data: '<p>' },
});

test.each([
  ['offline', true, failure('offline')],
  ['timeout', true, failure('timeout')],
  ['limit_reached', false, failure('limit_reached')],
  ['server_error', true, { id: 'not an account' }],
  ['unavailable', true, fromProxy],
])('%s is named and keeps the session', async (code, transient, response) => {
  server.responses['GET /me'] = response;
  await expect(request(getAccount, {})).rejects.toMatchObject({ code, transient });
  expect(useSession.getState().token).toBe('first');
});

test('a refused token ends the session', async () => {
  server.responses['GET /me'] = failure('not_signed_in');
  await expect(request(getAccount, {})).rejects.toMatchObject({ code: 'not_signed_in' });
  expect(useSession.getState()).toEqual({ token: null, account: null });
});

test('a late refusal of an earlier token does not', async () => {
  server.responses['GET /me'] = failure('not_signed_in');
  const late = request(getAccount, {});
  startSession({ token: 'second', account });
  await expect(late).rejects.toMatchObject({ code: 'not_signed_in' });
  expect(useSession.getState().token).toBe('second');
});

test('a wrong code does not', async () => {
  server.responses['POST /auth/verify'] = failure('code_not_valid');
  const body = { email: account.email, code: '000000' };
  await expect(request(verifyCode, { body })).rejects.toMatchObject({ code: 'code_not_valid' });
  expect(useSession.getState().token).toBe('first');
});
