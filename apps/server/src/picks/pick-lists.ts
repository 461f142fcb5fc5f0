import type { Sport } from '@overline/core/sports';
import { easternDay } from '@overline/core/time';
import { and, desc, eq, exists, getTableColumns, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { pickEntries, pickLists, picks } from '../database/schema/picks.ts';
import type { Snapshot } from '../league/snapshots.ts';
import type { Card } from './cards.ts';

export interface ListedPick extends Card {
  id: string;
  frozenOdds: number | null;
}

export interface PickList {
  id: number;
  day: string;
  publishedAt: number;
  picks: ListedPick[];
}

async function readLastList({ tx, at }: Snapshot, sport: Sport, only?: SQL) {
  const [list] = await tx
    .select()
    .from(pickLists)
    .where(and(eq(pickLists.sport, sport), lte(pickLists.publishedAt, at), only))
    .orderBy(desc(pickLists.day), desc(pickLists.id))
    .limit(1);
  if (!list) return undefined;
  const { sport: _sport, ...outcome } = getTableColumns(picks);
  const { listId, rank, pickId, ...figures } = getTableColumns(pickEntries);
  const listed = await tx
    .select({ ...outcome, ...figures })
    .from(pickEntries)
    .innerJoin(picks, eq(picks.id, pickId))
    .where(eq(listId, list.id))
    .orderBy(rank);
  return { ...list, picks: listed } satisfies PickList;
}

/** The list in force, or the last one made on a day. */
export function readList(snapshot: Snapshot, sport: Sport, day?: string) {
  return readLastList(snapshot, sport, day ? eq(pickLists.day, day) : undefined);
}

/** The last list on which a pick went on to be played. */
export function readLastPlayedList(snapshot: Snapshot, sport: Sport) {
  const frozen = snapshot.tx
    .select({ id: picks.id })
    .from(pickEntries)
    .innerJoin(picks, eq(picks.id, pickEntries.pickId))
    .where(and(eq(pickEntries.listId, pickLists.id), isNotNull(picks.frozenOdds)));
  return readLastList(snapshot, sport, exists(frozen));
}

/** Stores the picks that are new, and the odds of those that have just frozen. */
export async function storePicks(tx: Db, sport: Sport, listed: readonly ListedPick[]) {
  if (!listed.length) return;
  await tx
    .insert(picks)
    .values(listed.map((pick) => ({ ...pick, sport })))
    .onConflictDoUpdate({
      target: picks.id,
      set: { frozenOdds: sql`excluded.frozen_odds` },
      setWhere: sql`${picks.frozenOdds} is null and excluded.frozen_odds is not null`,
    });
}

export async function publishList(
  { tx, at }: Snapshot,
  sport: Sport,
  listed: readonly ListedPick[],
) {
  const [list] = await tx
    .insert(pickLists)
    .values({ sport, day: easternDay(at), publishedAt: at })
    .returning({ id: pickLists.id });
  if (!list || !listed.length) return;
  await tx
    .insert(pickEntries)
    .values(
      listed.map((pick, index) => ({ ...pick, listId: list.id, pickId: pick.id, rank: index + 1 })),
    );
}
