import { userInfo } from 'node:os';
import { rootCause } from '@overline/server/failures';
import pg from 'pg';

const EXAMPLE = 'postgres://user:password@127.0.0.1:5432/postgres';
const UNREACHABLE = /^E[A-Z_]+$/;

/** Docker's and a trusting cluster's usual address, then Homebrew's, then Debian's. */
function localAddresses(): string[] {
  const port = process.env.PGPORT || '5432';
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return [
    `postgres://postgres@127.0.0.1:${port}/postgres`,
    `postgres://${user}@127.0.0.1:${port}/postgres`,
    `postgres://${user}@localhost:${port}/postgres?host=/var/run/postgresql`,
  ];
}

export async function query<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** What to do about an address, and how near it came to working. */
interface Problem {
  nearness: number;
  advice: string;
}

function explain(url: string, error: unknown): Problem {
  const { host, port, user } = new pg.Client(url);
  const { code, message } = rootCause(error);
  const server = `PostgreSQL at ${host}:${port}`;
  if (UNREACHABLE.test(String(code)) || /timeout|terminated/i.test(message)) {
    const advice = `${server} can't be reached: start it, or set DATABASE_URL to its address, such as ${EXAMPLE}.`;
    return { nearness: 0, advice };
  }
  const fault = /password/i.test(message)
    ? `wants the right password for the role "${user}"`
    : `refused the connection (${message})`;
  const advice = `${server} ${fault}: set DATABASE_URL to a role that may create databases, such as ${EXAMPLE}.`;
  return { nearness: 1, advice };
}

async function problemWith(url: string): Promise<Problem | null> {
  try {
    const [role] = await query<{ name: string; creates: boolean }>(
      url,
      'select rolname as name, rolcreatedb or rolsuper as creates from pg_roles where rolname = current_user',
    );
    if (role?.creates) return null;
    const advice = `The PostgreSQL role "${role?.name}" may not create databases: run ALTER ROLE "${role?.name}" CREATEDB as a superuser, or name another role in DATABASE_URL.`;
    return { nearness: 2, advice };
  } catch (error) {
    return explain(url, error);
  }
}

/** The address of a PostgreSQL server on which databases can be made, or one sentence of advice. */
export async function findCluster(given = process.env.DATABASE_URL): Promise<string> {
  if (given && !(/^postgres(ql)?:\/\//.test(given) && URL.canParse(given))) {
    throw new Error(`DATABASE_URL must be an address such as ${EXAMPLE}.`);
  }
  const problems: Problem[] = [];
  for (const url of given ? [given] : localAddresses()) {
    const problem = await problemWith(url);
    if (!problem) return url;
    problems.push(problem);
  }
  throw new Error(problems.sort((a, b) => b.nearness - a.nearness)[0]?.advice);
}
