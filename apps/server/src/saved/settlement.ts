import { Injectable } from '@nestjs/common';
import { SPORTS, type Sport } from '@overline/core/sports';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { savedPicks, settledVersions } from '../database/schema/saved.ts';
import { JobQueue } from '../jobs/job-queue.ts';
import { Snapshots, type Snapshot } from '../league/snapshots.ts';
import { Clock } from '../services.ts';
import { inBatches, readDueGames, readSavedGames } from './due-games.ts';
import { readGradeChanges, writeGradeChanges } from './grade-changes.ts';
import { lockSettlement } from './settlement-lock.ts';

/** A load may correct any game, however old. Between loads only pending picks can change. */
async function planRun(snapshot: Snapshot, sport: Sport, everything: boolean) {
  const { tx } = snapshot;
  const { version } = snapshot.versions(sport, 'league');
  const [last] = await tx.select().from(settledVersions).where(eq(settledVersions.sport, sport));
  const loaded = last?.version !== version;
  const games = await (loaded || everything
    ? readSavedGames(tx, sport)
    : readDueGames(snapshot, sport));
  return { version, loaded, games };
}

/** Safe to repeat, to interrupt, and to run on several servers at once. */
@Injectable()
export class Settlement {
  constructor(
    private readonly database: Database,
    private readonly snapshots: Snapshots,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  /** Returns how many saved picks changed state. `everything` checks settled picks even with no new load. */
  async run({ everything = false } = {}): Promise<number> {
    let changed = 0;
    for (const sport of SPORTS) changed += await this.settleSport(sport, everything);
    if (changed) await this.jobs.send('notices');
    return changed;
  }

  async countPending(): Promise<number> {
    return this.database.db.$count(savedPicks, eq(savedPicks.state, 'pending'));
  }

  private async settleSport(sport: Sport, everything: boolean): Promise<number> {
    const { version, loaded, games } = await this.snapshots.read((snapshot) =>
      planRun(snapshot, sport, everything),
    );
    let changed = 0;
    for (const gameIds of inBatches(games)) changed += await this.settleGames(sport, gameIds);
    if (loaded) {
      await this.database.db
        .insert(settledVersions)
        .values({ sport, version })
        .onConflictDoUpdate({ target: settledVersions.sport, set: { version } });
    }
    return changed;
  }

  /**
   * The facts are read once the lock is held, so older ones never overwrite newer. They are read
   * in a snapshot apart from the write, which would otherwise fail whenever a user deleted a pick.
   */
  private settleGames(sport: Sport, gameIds: string[]): Promise<number> {
    return this.database.transaction(async (tx) => {
      await lockSettlement(tx);
      const changes = await this.snapshots.read((snapshot) =>
        readGradeChanges(snapshot, sport, gameIds),
      );
      return writeGradeChanges(tx, changes, this.clock.now());
    });
  }
}
