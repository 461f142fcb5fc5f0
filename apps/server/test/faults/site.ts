import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { createTestDatabase, onServer } from '../support/database.ts';
import { testSmtp } from '../support/smtp.ts';
import { eventually, launch, listening, type Env, type LiveServer } from './processes.ts';

/** What an operator has: a database, a mail server, a folder of files, and the production build. */
export async function openSite() {
  const database = await createTestDatabase();
  const smtp = await testSmtp();
  const folder = await mkdtemp(join(tmpdir(), 'overline-'));
  const pool = new pg.Pool({ connectionString: database.url, application_name: 'test' });
  pool.on('error', () => {});
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Overline <hello@overline.test>',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const processes: ReturnType<typeof launch>[] = [];
  const holders = new Set<pg.PoolClient>();
  let users = 0;

  function run(...what: Parameters<typeof launch>) {
    processes.push(launch(...what));
    return processes.at(-1)!;
  }
  const ops = (...args: string[]) => run('ops', { DATABASE_URL: database.url }, args);
  const start = (env: Env = {}) => run('main', { ...settings, ...env });
  const query = async (text: string) => (await pool.query(text)).rows;

  /** Saves each sheet as a file in a new folder. */
  async function write(...sheets: string[]) {
    const batch = await mkdtemp(join(folder, 'load-'));
    for (const [index, sheet] of sheets.entries())
      await writeFile(join(batch, `${index}.csv`), sheet);
    return batch;
  }

  async function load(...sheets: string[]) {
    const { code, output } = await ops('load', await write(...sheets)).ended;
    expect(code, output).toBe(0);
  }

  async function signIn(server: LiveServer, email = `fan${++users}@example.com`): Promise<string> {
    await server.call('POST', '/auth/request', { body: { email } });
    const body = { email, code: smtp.codeFor(email) };
    return (await server.call('POST', '/auth/verify', { body })).body.token;
  }

  /** Stops whoever next writes to a table, in the middle of their work. Reads go on. */
  async function hold(table: string) {
    const client = await pool.connect();
    holders.add(client);
    await client.query(`begin; lock table ${table} in share mode`);
    const waiting = `select from pg_locks join pg_database d on d.oid = database
      where datname = current_database() and relation = '${table}'::regclass and not granted`;
    return {
      reached: () => eventually(async () => expect(await query(waiting)).not.toEqual([])),
      release: () => holders.delete(client) && client.release(true),
    };
  }

  /** Ends the processes' connections and refuses new ones, until the returned function is called. */
  async function cutDatabase() {
    await onServer(`alter database ${database.name} allow_connections false`);
    await onServer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = '${database.name}' and backend_type = 'client backend' and application_name <> 'test'`);
    return () => onServer(`alter database ${database.name} allow_connections true`);
  }

  async function close() {
    await Promise.all(processes.map((one) => one.kill()));
    for (const client of holders) client.release(true);
    await Promise.all([pool.end(), smtp.stop(), rm(folder, { recursive: true })]);
    await database.drop();
  }

  const serve = (env?: Env) => listening(start(env));
  return {
    settings,
    smtp,
    start,
    serve,
    ops,
    query,
    write,
    load,
    signIn,
    hold,
    cutDatabase,
    close,
  };
}

export type Site = Awaited<ReturnType<typeof openSite>>;

/** A site that closes when the test ends. */
export async function ownSite() {
  const site = await openSite();
  onTestFinished(site.close);
  return site;
}
