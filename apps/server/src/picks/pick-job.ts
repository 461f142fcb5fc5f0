import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { League } from '@overline/core/league/league';
import { lastDailyRun } from '@overline/core/picks/daily-run';
import { fillPlaces } from '@overline/core/picks/ranking';
import { SPORTS, type Sport } from '@overline/core/sports';
import { easternDay, MINUTE } from '@overline/core/time';
import { and, between, eq, inArray, sql } from 'drizzle-orm';
import { raiseVersion } from '../database/data-version.ts';
import { Database } from '../database/database.ts';
import { oddsBoards } from '../database/schema/odds.ts';
import { pickRuns } from '../database/schema/picks.ts';
import { JobQueue } from '../jobs/job-queue.ts';
import { Snapshots, type Snapshot } from '../league/snapshots.ts';
import { cardOf } from './cards.ts';
import { PickIds } from './pick-ids.ts';
import { publishList, readList, storePicks, type ListedPick } from './pick-lists.ts';
import { stageOf, standingPicks } from './shown-picks.ts';
import { readBestCandidates } from './slate.ts';

interface Turn {
  snapshot: Snapshot;
  league: League;
  sport: Sport;
  /** The list in force, with its started picks frozen. */
  inForce: { day: string | undefined; picks: ListedPick[] };
}

@Injectable()
export class PickJob {
  constructor(
    private readonly database: Database,
    private readonly snapshots: Snapshots,
    private readonly jobs: JobQueue,
    private readonly ids: PickIds,
  ) {}

  onModuleInit(): void {
    this.jobs.handle('picks', () => this.runWhereDue(0));
    // A load queues `picks` after its last file. Upkeep steps in only for one that died first.
    this.jobs.handle('pick-upkeep', () => this.runWhereDue(MINUTE));
  }

  /** Publishes a sport's list as of a moment, or now. */
  run(sport: Sport, at?: number): Promise<void> {
    return this.takeTurn(sport, at, (turn) => this.publish(turn));
  }

  /** Freezes started picks, and runs again where 06:00 has passed, data has come or a pick has left. */
  async runWhereDue(quietFor: number): Promise<void> {
    for (const sport of SPORTS) {
      await this.takeTurn(sport, undefined, async (turn) => {
        if (await isDue(turn, quietFor)) await this.publish(turn);
      });
    }
  }

  /** The slate's best 25, whatever has been published. */
  async rank(snapshot: Snapshot, league: League): Promise<ListedPick[]> {
    const best = await readBestCandidates(snapshot, league);
    return best.map((one) => ({ id: this.ids.of(one), frozenOdds: null, ...cardOf(league, one) }));
  }

  private takeTurn(sport: Sport, at: number | undefined, work: (turn: Turn) => Promise<void>) {
    return this.database.transaction(async (tx) => {
      // A table lock is taken before the snapshot is, so each turn sees what the last one wrote.
      await tx.execute(sql`lock table ${pickRuns} in share row exclusive mode`);
      const snapshot = await this.snapshots.within(tx, at);
      const league = await snapshot.league(sport);
      const list = await readList(snapshot, sport);
      const picks = await freezeStarted(snapshot, league, list?.picks ?? []);
      await work({ snapshot, league, sport, inForce: { day: list?.day, picks } });
    }, 'snapshot');
  }

  private async publish({ snapshot, league, sport, inForce }: Turn): Promise<void> {
    const { tx, at } = snapshot;
    const today = easternDay(at);
    const places = inForce.picks.map((pick) =>
      pick.frozenOdds !== null && league.schedule.knownGame(pick.gameId).day >= today ? pick : null,
    );
    const ranked = await this.rank(snapshot, league);
    // A start that is put back reopens a game whose picks have frozen.
    const fresh = ranked.filter(({ gameId }) => !places.some((held) => held?.gameId === gameId));
    const picks = fillPlaces(places, fresh);
    if (!isDeepStrictEqual(picks, inForce.picks) || (fresh.length && inForce.day !== today)) {
      await storePicks(tx, sport, picks);
      await publishList(snapshot, sport, picks);
      await raiseVersion(tx, sport, 'picks');
    }
    const run = { sport, ranAt: at, loadedVersion: loadedVersion(snapshot, sport).version };
    await tx.insert(pickRuns).values(run).onConflictDoUpdate({ target: pickRuns.sport, set: run });
  }
}

const loadedVersion = ({ versions }: Snapshot, sport: Sport) => versions(sport, 'league', 'odds');

async function freezeStarted({ tx }: Snapshot, league: League, listed: ListedPick[]) {
  const { sport } = league.schedule;
  const picks = listed.map((pick) =>
    pick.frozenOdds === null && stageOf(league, pick) === 'frozen'
      ? { ...pick, frozenOdds: pick.odds }
      : pick,
  );
  const started = picks.filter((pick) => !listed.includes(pick));
  await storePicks(tx, sport, started);
  if (started.length) await raiseVersion(tx, sport, 'picks');
  return picks;
}

/** Odds dated ahead of their load begin to count later, with no load to say so. */
async function hasOddsSince({ tx, at }: Snapshot, { schedule }: League, ranAt: number) {
  const slate = schedule.slate().map(({ id }) => id);
  const since = and(
    inArray(oddsBoards.gameId, slate),
    between(oddsBoards.updatedAt, ranAt + 1, at),
  );
  return (await tx.$count(oddsBoards, since)) > 0;
}

async function isDue({ snapshot, league, sport, inForce }: Turn, quietFor: number) {
  const [last] = await snapshot.tx.select().from(pickRuns).where(eq(pickRuns.sport, sport));
  if (!last || last.ranAt < lastDailyRun(snapshot.at)) return true;
  const { version, changedAt } = loadedVersion(snapshot, sport);
  const quiet = !quietFor || Date.now() - (changedAt ?? 0) >= quietFor;
  const loaded = version !== last.loadedVersion;
  if (loaded ? quiet : await hasOddsSince(snapshot, league, last.ranAt)) return true;
  const standing = await standingPicks(snapshot, league, inForce.picks);
  return standing.length < inForce.picks.length;
}
