import { basename } from 'node:path';
import { Injectable } from '@nestjs/common';
import { sum } from '@overline/core/numbers';
import { eq, sql } from 'drizzle-orm';
import { Database, type Tx } from '../database/database.ts';
import { games } from '../database/schema/league.ts';
import { lastLoads } from '../database/schema/loads.ts';
import { JobQueue } from '../jobs/job-queue.ts';
import { FileFault } from './files/file-fault.ts';
import { listFiles } from './files/list-files.ts';
import { readLeftovers } from './leftovers.ts';
import { readFile, type FileContents } from './read-file.ts';
import type { FileReport, LoadReport } from './report.ts';
import { takeTurn } from './writing/lock.ts';
import { refreshStatistics } from './writing/statistics.ts';
import type { KnownPlayers } from './writing/store-players.ts';
import { emptyTally } from './writing/tally.ts';
import { writeRecords } from './writing/write-records.ts';

export interface LoadOptions {
  /** Reports what the load would do, and keeps none of it. */
  dryRun?: boolean;
  /** Called before each file. `index` counts from 0. */
  onProgress?: (progress: { path: string; index: number; total: number }) => void;
  /** Stands in for the real time of the load. */
  loadedAt?: number;
  /** Whether to queue the pick and settlement jobs after a change. */
  queueJobs?: boolean;
}

type InTransaction = <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;

/** After this many changed records the planner's statistics are too old to wait for autovacuum. */
const BIG_LOAD = 5000;

/** Starts at once, but asks after a game only when the file before it has been written. */
async function readAfter(
  earlier: Promise<unknown> | undefined,
  path: string,
  inTransaction: InTransaction,
): Promise<FileContents | FileFault> {
  try {
    return await readFile(path, async (id) => {
      await earlier;
      return inTransaction(async (tx) => (await tx.$count(games, eq(games.id, id))) > 0);
    });
  } catch (error) {
    if (error instanceof FileFault) return error;
    throw error;
  }
}

function refusal(path: string, { message }: FileFault): FileReport {
  const nothing = { kind: null, skipped: {}, visible: false, newPlayers: [], ...emptyTally() };
  return { path, failure: message, ...nothing };
}

@Injectable()
export class Loader {
  private readonly known: KnownPlayers = new Map();

  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
  ) {}

  /** Loads files and folders, each file whole or not at all. A bad file is reported, not thrown. */
  async load(paths: readonly string[], options: LoadOptions = {}): Promise<LoadReport> {
    if (options.dryRun) return this.rehearse(paths, options);
    const files = await this.loadEach(paths, options, (work) => this.database.transaction(work));
    if (sum(files.map(({ added, changed }) => added + changed)) >= BIG_LOAD) {
      await this.database.transaction(refreshStatistics);
    }
    if ((options.queueJobs ?? true) && files.some(({ visible }) => visible)) {
      await this.jobs.send('picks');
      await this.jobs.send('settle');
    }
    return { dryRun: false, files, ...(await readLeftovers(this.database.db)) };
  }

  /** One transaction holds every file, so that each sees those before it, and is then undone. */
  private rehearse(paths: readonly string[], options: LoadOptions): Promise<LoadReport> {
    return this.database.transaction(async (tx) => {
      await tx.execute(sql`savepoint rehearsal`);
      const files = await this.loadEach(paths, options, (work) => work(tx));
      const leftovers = await readLeftovers(tx);
      await tx.execute(sql`rollback to rehearsal`);
      return { dryRun: true, files, ...leftovers };
    });
  }

  private async loadEach(
    paths: readonly string[],
    options: LoadOptions,
    inTransaction: InTransaction,
  ) {
    const files = (await Promise.all(paths.map((path) => listFiles(path)))).flat();
    const reports: FileReport[] = [];
    let ahead: ReturnType<typeof readAfter> | undefined;
    for (const [index, path] of files.entries()) {
      options.onProgress?.({ path, index, total: files.length });
      const contents = await (ahead ?? readAfter(undefined, path, inTransaction));
      const report =
        contents instanceof FileFault
          ? Promise.resolve(refusal(path, contents))
          : inTransaction((tx) => this.write(tx, path, contents, options));
      // The next file is read while the database works on this one, and fails only in its turn.
      const next = files[index + 1];
      ahead = next === undefined ? undefined : readAfter(report, next, inTransaction);
      ahead?.catch(() => undefined);
      reports.push(await report);
    }
    return reports;
  }

  private async write(
    tx: Tx,
    path: string,
    contents: FileContents,
    options: LoadOptions,
  ): Promise<FileReport> {
    await takeTurn(tx);
    const { kind, skipped } = contents;
    const file = { fileName: basename(path, '.gz'), loadedAt: options.loadedAt ?? Date.now() };
    const tally = emptyTally();
    const results = [];
    for (const records of contents.records) {
      const { sport } = records;
      results.push(await writeRecords({ tx, sport, tally, ...file }, records, this.known));
      await tx
        .insert(lastLoads)
        .values({ sport, kind, ...file })
        .onConflictDoUpdate({ target: [lastLoads.sport, lastLoads.kind], set: file });
    }
    const visible = results.some((result) => result.visible);
    const newPlayers = results.flatMap((result) => result.newPlayers);
    return { path, kind, failure: null, skipped, visible, newPlayers, ...tally };
  }
}
