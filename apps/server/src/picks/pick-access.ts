import { FREE, freePicks } from '@overline/core/accounts/gating';
import type { League } from '@overline/core/league/league';
import type { Outcome } from '@overline/core/markets';
import type { Sport } from '@overline/core/sports';
import { eq, getTableColumns, min } from 'drizzle-orm';
import { pickEntries, picks } from '../database/schema/picks.ts';
import { ApiError } from '../http/api-error.ts';
import type { Snapshot } from '../league/snapshots.ts';
import { shownList } from './shown-picks.ts';

/** For each pick on the present list, whether the free tier sees it. */
export async function freeNow(snapshot: Snapshot, league: League): Promise<Map<string, boolean>> {
  const { picks: shown } = await shownList(snapshot, league);
  const free = freePicks(shown);
  return new Map(shown.map((pick) => [pick.id, free.includes(pick)]));
}

/** What a pick's id stands for, if the caller may know. */
export async function outcomeOfPick(
  snapshot: Snapshot,
  pickId: string,
  unlocked: readonly Sport[],
): Promise<Outcome> {
  const [pick] = await snapshot.tx
    .select({ ...getTableColumns(picks), bestRank: min(pickEntries.rank) })
    .from(picks)
    .innerJoin(pickEntries, eq(pickEntries.pickId, picks.id))
    .where(eq(picks.id, pickId))
    .groupBy(picks.id);
  if (!pick) throw new ApiError('not_found', 'No pick has that id.');
  const { id, sport, gameId, subjectId, market, side, line, bestRank } = pick;
  if (!unlocked.includes(sport)) {
    const present = await freeNow(snapshot, await snapshot.league(sport));
    const free = present.get(id) ?? (bestRank !== null && bestRank <= FREE.picks);
    if (!free) throw new ApiError('premium_only', 'That pick is part of Premium.');
  }
  return { gameId, subjectId, market, side, line };
}
