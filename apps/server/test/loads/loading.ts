import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { Loader } from '../../src/loads/loader.ts';
import { testServer, type TestServer } from '../support/server.ts';
import { scratchFolder } from './files.ts';

const RESOLVED = ['games', 'players', 'appearances', 'listings', 'odds_boards', 'odds_names'];
const SOURCES = [
  'source_games',
  'source_players',
  'source_sets',
  'aliases',
  'name_revisions',
  'last_loads',
];

/** A server whose loaded data is wiped before each test. */
export function loading() {
  const { folder, save } = scratchFolder();
  let server: TestServer;
  const rows = async (query: string): Promise<any[]> =>
    (await server.db.execute(sql.raw(query))).rows;
  const wipe = () =>
    rows([...RESOLVED, ...SOURCES].map((table) => `delete from ${table}`).join(';'));
  const loader = () => server.app.get(Loader);

  beforeAll(async () => void (server = await testServer()));
  afterAll(() => server.close());
  beforeEach(async () => void (await wipe()));

  /** Loads files with these contents, none of which may be refused. */
  async function load(...contents: string[]) {
    const report = await loader().load(
      contents.map((own) => save(own)),
      { queueJobs: false },
    );
    expect(report.files.flatMap(({ failure }) => failure ?? [])).toEqual([]);
    return report;
  }

  /** Each row of a query as its values, parted by spaces. */
  const lines = async (query: string) =>
    (await rows(query)).map((row) => Object.values(row).map(String).join(' ')).sort();

  /** All that readers can see, but for the times of loading. */
  const everything = () =>
    lines(
      RESOLVED.map(
        (table) => `select (to_jsonb(t) - 'loaded_at' - 'ending_loaded_at')::text from ${table} t`,
      ).join(' union all '),
    );

  return { server: () => server, loader, folder, save, load, rows, lines, wipe, everything };
}
