import { verifyCode } from '@overline/core/api/accounts';
import { DAY, HOUR, MINUTE } from '@overline/core/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { codeMail } from '../../src/accounts/code-mail.ts';
import { clientOf, Limits } from '../../src/accounts/limits.ts';
import { pruneAccounts } from '../../src/accounts/prune-accounts.ts';
import { smtpMail } from '../../src/accounts/smtp-mail.ts';
import { rateLimits, sessions, signInCodes } from '../../src/database/schema/accounts.ts';
import { Grants } from '../../src/entitlements/grants.ts';
import { testServer, type TestServer } from '../support/server.ts';
import { testSmtp, type TestSmtp } from '../support/smtp.ts';
import { newAddress, statusesOf, testUser } from '../support/users.ts';
import { letPass } from './real-time.ts';

let server: TestServer;
let smtp: TestSmtp;

beforeAll(async () => {
  smtp = await testSmtp();
  const mail = smtpMail({ SMTP_URL: smtp.url, MAIL_FROM: 'Overline <hello@overline.test>' });
  server = await testServer({ at: '2026-01-09T18:00Z', services: { mail } });
});
afterAll(() => Promise.all([server.close(), smtp.stop()]));

const request = (email: string, language?: string) =>
  server.call('POST', '/auth/request', { body: { email, language } });
const verify = (email: string, code: string, preferences?: object) =>
  server.call('POST', '/auth/verify', { body: { email, code, preferences } });
const me = (token: string) => server.call('GET', '/me', { token });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function mailed(email = newAddress()) {
  expect((await request(email)).status).toBe(200);
  return { email, code: smtp.codeFor(email) };
}

async function signIn(address?: string, preferences?: object) {
  const { email, code } = await mailed(address);
  return verifyCode.response.parse((await verify(email, code, preferences)).body);
}

it('sends mail through a local relay whose certificate is self-signed', async () => {
  const relay = await testSmtp({ selfSigned: true });
  await smtpMail({ SMTP_URL: relay.url, MAIL_FROM: 'hello@overline.test' })
    .send({ to: 'fan@example.com', ...codeMail('123456', 'en') })
    .finally(relay.stop);
  expect(relay.codeFor('fan@example.com')).toBe('123456');
});

describe('signing in', () => {
  it('takes an address in any case or spacing as one account', async () => {
    const { account } = await signIn('case@example.com');
    await request('  Case@Example.COM ');
    const again = await verify('CASE@example.com ', ` ${smtp.codeFor('case@example.com')} `);
    expect((await me(again.body.token)).body.id).toBe(account.id);
  });

  it('answers alike whether or not the account exists', async () => {
    const known = await request((await testUser(server)).email);
    const unknown = await request(newAddress());
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('sends nothing to what is not one address', async () => {
    const sent = smtp.inbox.length;
    for (const email of [
      '',
      'fan',
      'a@example.com, b@example.com',
      'a@example.com\r\nBcc: b@example.com',
    ]) {
      expect((await request(email)).status).toBe(400);
    }
    expect(smtp.inbox).toHaveLength(sent);
  });

  it('writes in the language asked for, or else the account’s', async () => {
    const [asked, kept] = [newAddress(), newAddress()];
    await request(asked, 'es');
    expect(smtp.lastTo(asked)).toContain('Si no lo pediste');
    await signIn(kept, { locale: 'es' });
    expect(smtp.lastTo(kept)).toContain('Your sign-in code');
    await request(kept);
    expect(smtp.lastTo(kept)).toContain('Si no lo pediste');
  });

  it.each(['en', 'es'] as const)('puts no other six digits in the %s mail', (language) => {
    for (const part of Object.values(codeMail('012345', language))) {
      expect(part.match(/\d{6,}/g)).toEqual(['012345']);
    }
  });

  it('takes the phone’s settings at the first sign-in only, even after a grant', async () => {
    const email = newAddress();
    await server.app.get(Grants).give(email, 'nba_monthly');
    await signIn(email, { theme: 'dark', ageConfirmed: true });
    expect((await signIn(email, { theme: 'light' })).account).toMatchObject({
      theme: 'dark',
      ageConfirmed: true,
      entitlements: [{ plan: 'nba_monthly', status: 'active', granted: true }],
    });
  });

  it('stores neither codes nor tokens as they are', async () => {
    const { token } = await signIn();
    const { code } = await mailed();
    const { rows } = await server.db.execute(
      sql`select c::text from sign_in_codes c union all select s::text from sessions s`,
    );
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|\\b${code}\\b`));
  });

  it('costs neither the wait nor the earlier code when mail is down', async () => {
    const { email, code } = await mailed();
    const other = newAddress();
    letPass(MINUTE);
    await smtp.stop();
    const failed = [await request(email), await request(other)];
    await smtp.start();
    expect(failed.map(({ status }) => status)).toEqual([503, 503]);
    expect((await verify(email, code)).status).toBe(200);
    expect((await request(other)).status).toBe(200);
  });
});

describe('a code', () => {
  it('works once, even when sent several times at once', async () => {
    const { email, code } = await mailed();
    expect(await statusesOf(4, () => verify(email, code))).toEqual({ 200: 1, 401: 3 });
    expect((await verify(email, code)).body.code).toBe('code_not_valid');
  });

  it('works only for its own address', async () => {
    const { code } = await mailed();
    expect((await verify(newAddress(), code)).status).toBe(401);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries gives %i', async (tries, status) => {
    const { email, code } = await mailed();
    expect(await statusesOf(tries, () => verify(email, otherThan(code)))).toEqual({ 401: tries });
    expect((await verify(email, code)).status).toBe(status);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes gives %i', async (minutes, status) => {
    const { email, code } = await mailed();
    letPass(minutes * MINUTE);
    expect((await verify(email, code)).status).toBe(status);
  });

  it('can be replaced after a minute, and then dies', async () => {
    const email = newAddress();
    expect(await statusesOf(5, () => request(email))).toEqual({ 200: 1, 429: 4 });
    const first = smtp.codeFor(email);
    const early = await request(email);
    expect(early.body.retryAfterSeconds).toBe(Number(early.headers['retry-after']));
    letPass(MINUTE);
    const { code } = await mailed(email);
    expect((await verify(email, first)).status).toBe(401);
    expect((await verify(email, code)).status).toBe(200);
  });
});

describe('limits', () => {
  it('allow an address ten codes an hour', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 10; sent++) {
      await mailed(email);
      letPass(MINUTE);
    }
    expect((await request(email)).status).toBe(429);
    letPass(HOUR);
    expect((await request(email)).status).toBe(200);
  });

  it('count an address’s wrong tries across its codes', async () => {
    const email = newAddress();
    expect(await statusesOf(20, () => verify(email, '123456'))).toEqual({ 401: 15, 429: 5 });
    expect((await verify(email, (await mailed(email)).code)).status).toBe(429);
  });

  it.each([
    ['clientCodes', '/auth/request', 200],
    ['clientTries', '/auth/verify', 401],
  ])('count %s for a whole IPv6 network, and not for its neighbor', async (limit, url, usual) => {
    const from = async (remoteAddress: string) => {
      const payload = { email: newAddress(), code: '123456' };
      return (await server.app.inject({ method: 'POST', url, payload, remoteAddress })).statusCode;
    };
    const spend = () => server.app.get(Limits).spend({ [limit]: clientOf('2001:db8::1') });
    await Promise.all(Array.from({ length: 199 }, spend));
    expect([
      await from('2001:db8::2'),
      await from('2001:db8::3'),
      await from('2001:db8:0:1::3'),
    ]).toEqual([usual, 429, usual]);
  });

  it('stop an account’s writes, and never its reads', async () => {
    const user = await testUser(server);
    letPass(0);
    expect(await statusesOf(601, () => user.call('PATCH', '/me', {}))).toEqual({
      200: 600,
      429: 1,
    });
    expect((await me(user.token)).status).toBe(200);
  });
});

describe('a session', () => {
  it('ends at sign-out, and leaves the account’s others', async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.account.email);
    await server.call('POST', '/auth/sign-out', { token: phone.token });
    expect([(await me(phone.token)).status, (await me(tablet.token)).status]).toEqual([401, 200]);
  });

  it('lasts while it is used, and is pruned with all else that has expired', async () => {
    const [regular, lapsed] = [await testUser(server), await testUser(server)];
    await mailed();
    for (let visit = 0; visit < 3; visit++) {
      letPass(170 * DAY);
      expect((await me(regular.token)).status).toBe(200);
    }
    expect((await me(lapsed.token)).status).toBe(401);
    await pruneAccounts(server.db, server.clock.now());
    const left = [sessions, signInCodes, rateLimits].map((table) => server.db.$count(table));
    expect(await Promise.all(left)).toEqual([1, 0, 0]);
  });
});
