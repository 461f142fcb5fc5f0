import { lstat, mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { Injectable, Logger } from '@nestjs/common';
import { isoMoment } from '@overline/core/time';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { listFiles } from './files/list-files.ts';
import { Loader } from './loader.ts';
import { describeFile, type FileReport } from './report.ts';

const [LOADED, FAILED] = ['loaded', 'failed'];

/** A file that changed more recently than this may still be on its way. */
const QUIET_FOR = 20_000;

interface Dropped {
  path: string;
  size: number;
  changedAt: number;
}

async function look(path: string): Promise<Dropped | undefined> {
  const found = await lstat(path).catch(() => undefined);
  // A copy can be given its original's modification time, but never its change time.
  return found && { path, size: found.size, changedAt: found.ctimeMs };
}

async function setAside(folder: string, file: FileReport, now: number): Promise<void> {
  const name = `${isoMoment(now).replace(/[-:.]/g, '')}-${relative(folder, file.path)}`;
  const target = join(folder, file.failure === null ? LOADED : FAILED, name);
  await mkdir(dirname(target), { recursive: true });
  if (file.failure === null) Logger.log(describeFile(file), 'Drop folder');
  else {
    Logger.warn(describeFile(file), 'Drop folder');
    await writeFile(`${target}.report.txt`, `${describeFile(file)}\n`);
  }
  await rename(file.path, target);
}

@Injectable()
export class DropFolder {
  constructor(
    private readonly database: Database,
    private readonly loader: Loader,
  ) {}

  /** Loads what has arrived, oldest first. A file is moved only once loaded, so a crash loses none. */
  empty(folder: string, now = Date.now()): Promise<void> {
    return this.database.transaction(async (tx) => {
      // This transaction only holds the lock, while each file has its own.
      await tx.execute(sql`set local idle_in_transaction_session_timeout = '30min'`);
      const { rows } = await tx.execute<{ mine: boolean }>(
        sql`select pg_try_advisory_xact_lock(hashtext('drop folder')) as mine`,
      );
      if (rows[0]?.mine) await this.loadArrivals(folder, now);
    });
  }

  private async loadArrivals(folder: string, now: number): Promise<void> {
    await mkdir(folder, { recursive: true });
    const seen = await Promise.all((await listFiles(folder, [LOADED, FAILED])).map(look));
    const arrived = seen
      .filter((file) => file !== undefined)
      .filter(({ changedAt }) => changedAt <= now - QUIET_FOR)
      .sort((a, b) => a.changedAt - b.changedAt);
    if (!arrived.length) return;
    const { files } = await this.loader.load(arrived.map(({ path }) => path));
    for (const file of files) {
      const before = arrived.find(({ path }) => path === file.path);
      const after = await look(file.path);
      // One that was written to meanwhile stays for the next run.
      if (after && after.size === before?.size && after.changedAt === before.changedAt) {
        await setAside(folder, file, now);
      }
    }
  }
}
