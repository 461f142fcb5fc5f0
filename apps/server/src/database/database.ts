import { fileURLToPath } from 'node:url';
import type { OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { describeFailure, logFailure } from '../failures.ts';

/** Runs queries, inside a transaction or not. */
export type Db = NodePgDatabase;
export type Tx = Db & { $client: pg.PoolClient };

const MIGRATIONS = fileURLToPath(new URL('migrations', import.meta.url));
const DRIZZLE = { casing: 'snake_case' } as const;

/** A machine that vanishes closes no connection, and its locks would stop the others for hours. */
const IDLE_LIMIT = `set local idle_in_transaction_session_timeout = '5min'`;

/** On a large table the planner would compile a query, which takes longer than running it. */
const NO_JIT = 'set local jit = off';

const BEGIN = {
  write: 'begin',
  snapshot: 'begin isolation level repeatable read',
};

export class Database implements OnApplicationShutdown {
  readonly db: Db;

  private constructor(readonly pool: pg.Pool) {
    this.db = drizzle(pool, DRIZZLE);
  }

  /** Connects, and applies any pending migrations. */
  static async open(url: string): Promise<Database> {
    const pool = new pg.Pool({
      connectionString: url,
      connectionTimeoutMillis: 8000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    pool.on('error', (error) => logFailure('Database', error));
    // A connection cut while in use also fails its query, which is where that is reported.
    pool.on('connect', (client) => client.on('error', () => undefined));
    const database = new Database(pool);
    try {
      await database.alone((db) => migrate(db, { migrationsFolder: MIGRATIONS }));
    } catch (error) {
      await pool.end();
      throw new Error(`The database at DATABASE_URL can't be used: ${describeFailure(error)}`);
    }
    return database;
  }

  /** In a `snapshot` transaction every query sees the data as the first one did. */
  async transaction<T>(work: (tx: Tx) => Promise<T>, kind: keyof typeof BEGIN = 'write') {
    const client = await this.pool.connect();
    let broken = false;
    try {
      await client.query(`${BEGIN[kind]}; ${IDLE_LIMIT}; ${NO_JIT}`);
      const result = await work(drizzle(client, DRIZZLE));
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  /** Runs set-up work in one process at a time, however many start together. */
  async alone(work: (db: Db) => Promise<void>): Promise<void> {
    const client = await this.pool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('set-up'))`);
      await work(drizzle(client, DRIZZLE));
    } finally {
      // Closing the connection frees the lock.
      client.release(true);
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
