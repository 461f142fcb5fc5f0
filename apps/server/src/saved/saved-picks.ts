import { Injectable } from '@nestjs/common';
import type { BodyOf, ResponseOf } from '@overline/core/api/call';
import type { getSavedPicks, SavedPick, savePick } from '@overline/core/api/saved';
import type { League } from '@overline/core/league/league';
import { outcomeKey, type Outcome } from '@overline/core/markets';
import { sportOfId } from '@overline/core/sports';
import { and, desc, eq, notInArray, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/account-lock.ts';
import { Database, type Db } from '../database/database.ts';
import { games } from '../database/schema/league.ts';
import { savedPicks } from '../database/schema/saved.ts';
import { ApiError } from '../http/api-error.ts';
import { Snapshots, type Snapshot } from '../league/snapshots.ts';
import { outcomeOfPick } from '../picks/pick-access.ts';
import { requireRoom, type Keeper } from './free-limit.ts';
import { priceOutcome } from './price-outcome.ts';
import { showSavedPick, showSavedPicks, type SavedRow } from './saved-view.ts';

type Request = BodyOf<typeof savePick>;

/** A save that the league's facts allow. The account's limit has yet to be checked. */
interface Draft {
  league: League;
  row: typeof savedPicks.$inferInsert;
}

function readOwn(db: Db, userId: string, where?: SQL): Promise<SavedRow[]> {
  return db
    .select()
    .from(savedPicks)
    .where(and(eq(savedPicks.userId, userId), where))
    .orderBy(desc(savedPicks.createdAt), desc(savedPicks.sequence));
}

/** The outcome alone, under the id that its player goes by now. */
function presentOutcome(
  league: League,
  { gameId, subjectId, market, side, line }: Outcome,
): Outcome {
  return { gameId, subjectId: league.subjectId(subjectId), market, side, line };
}

async function readSameOutcome(db: Db, userId: string, league: League, outcome: Outcome) {
  const rows = await readOwn(db, userId, eq(savedPicks.gameId, outcome.gameId));
  return rows.filter((row) => outcomeKey(presentOutcome(league, row)) === outcomeKey(outcome));
}

/** What is already saved is found before any check, so that a replay can't fail. */
async function findOrDraft(
  snapshot: Snapshot,
  { userId, unlocked }: Keeper,
  request: Request,
): Promise<SavedPick | Draft> {
  const { tx, at } = snapshot;
  const { id } = request;
  const [replayed] = await showSavedPicks(
    snapshot,
    await readOwn(tx, userId, eq(savedPicks.id, id)),
  );
  if (replayed) return replayed;

  const asked =
    'pickId' in request ? await outcomeOfPick(snapshot, request.pickId, unlocked) : request;
  const sport = sportOfId(asked.gameId);
  if (!sport) throw new ApiError('not_found', 'There is no such game.');
  const league = await snapshot.league(sport);
  const outcome = presentOutcome(league, asked);
  const [same] = await showSavedPicks(snapshot, await readSameOutcome(tx, userId, league, outcome));
  if (same) return same;

  const { odds, book } = await priceOutcome(snapshot, league, outcome);
  return { league, row: { id, userId, sport, ...outcome, odds, book, createdAt: at } };
}

@Injectable()
export class SavedPicks {
  constructor(
    private readonly database: Database,
    private readonly snapshots: Snapshots,
  ) {}

  list(userId: string): Promise<ResponseOf<typeof getSavedPicks>> {
    return this.snapshots.read(async (snapshot) => ({
      updatedAt: snapshot.updatedAt(),
      savedPicks: await showSavedPicks(snapshot, await readOwn(snapshot.tx, userId)),
    }));
  }

  /** Saves at the odds of a moment, which is now unless one is given. */
  async save(keeper: Keeper, request: Request, at?: number): Promise<SavedPick> {
    const found = await this.snapshots.read(
      (snapshot) => findOrDraft(snapshot, keeper, request),
      at,
    );
    return 'row' in found
      ? showSavedPick(found.league, await this.store(keeper, found), true)
      : found;
  }

  async remove(userId: string, id: string): Promise<void> {
    await this.database.db
      .delete(savedPicks)
      .where(and(eq(savedPicks.userId, userId), eq(savedPicks.id, id)));
  }

  private store(keeper: Keeper, { league, row }: Draft): Promise<SavedRow> {
    const { userId, unlocked } = keeper;
    return this.database.transaction(async (tx) => {
      await lockAccount(tx, userId);
      const [savedMeanwhile] = await readSameOutcome(tx, userId, league, row);
      if (savedMeanwhile) return savedMeanwhile;
      const counted = await readOwn(tx, userId, notInArray(savedPicks.sport, [...unlocked]));
      requireRoom(keeper, 'savedPicks', row.sport, counted);
      const [stored] = await tx.insert(savedPicks).values(row).onConflictDoNothing().returning();
      if (!stored) throw new ApiError('id_taken', 'This id is in use. Save with a new one.');
      // The insert may have waited on a load that deleted the game, for being on a wrong day.
      if (!(await tx.$count(games, eq(games.id, row.gameId)))) {
        throw new ApiError('line_unavailable', 'This game has moved to another day.');
      }
      return stored;
    });
  }
}
