import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

export async function onServer(statement: string) {
  const client = new pg.Client(SERVER_URL);
  await client.connect().catch((error) => {
    throw new Error(
      `Tests need PostgreSQL: set DATABASE_URL to a role that may create databases (${error.message}).`,
    );
  });
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the test's own, on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `overline_test_${randomBytes(6).toString('hex')}`;
  await onServer(`create database ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return { name, url: url.href, drop: () => onServer(`drop database ${name} with (force)`) };
}
