import { Database } from '../../src/database/database.ts';
import { createServer } from '../../src/server.ts';
import type { Services } from '../../src/services.ts';
import { readSettings } from '../../src/settings.ts';
import { createTestDatabase } from './database.ts';

interface Options {
  /** Where data time stands. Without it, data time is real time. */
  at?: string;
  services?: Partial<Services>;
  env?: Record<string, string>;
}

/** The real server on a database of its own. It runs jobs and listens only after `serve(app)`. */
export async function testServer({ at, services, env }: Options = {}) {
  const database = await createTestDatabase();
  const clock = {
    now: () => (at ? Date.parse(at) : Date.now()),
    set: (moment: string) => void (at = moment),
  };
  const app = await createServer({
    logger: false,
    settings: readSettings({
      DATABASE_URL: database.url,
      SMTP_URL: 'smtp://127.0.0.1:1',
      MAIL_FROM: 'Overline <hello@overline.test>',
      HOST: '127.0.0.1',
      PORT: '0',
      ...env,
    }),
    services: {
      clock,
      mail: { send: async () => {} },
      receipts: { verify: async () => null },
      push: { send: async () => {} },
      ...services,
    },
  });

  async function call(
    method: any,
    url: string,
    { token, body }: { token?: string; body?: any } = {},
  ) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await app.inject({ method, url, headers, payload: body });
    return { status: reply.statusCode, headers: reply.headers, body: reply.json() };
  }

  async function close() {
    await app.close();
    await database.drop();
  }

  return { app, db: app.get(Database).db, databaseUrl: database.url, clock, call, close };
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;
