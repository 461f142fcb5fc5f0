import type { SavedPick } from '@overline/core/api/saved';
import { gameState } from '@overline/core/league/game';
import type { League } from '@overline/core/league/league';
import { bestPrice } from '@overline/core/odds/best-odds';
import { isoMoment } from '@overline/core/time';
import type { savedPicks } from '../database/schema/saved.ts';
import { readMarketQuotes } from '../league/read-quotes.ts';
import { outcomeRef } from '../league/refs.ts';
import type { Snapshot } from '../league/snapshots.ts';

export type SavedRow = typeof savedPicks.$inferSelect;

export function showSavedPick(league: League, row: SavedRow, offered: boolean): SavedPick {
  const { id, odds, book, state, actual, voidReason } = row;
  const createdAt = isoMoment(row.createdAt);
  return {
    id,
    ...outcomeRef(league, row),
    odds,
    book,
    offered,
    state,
    actual,
    voidReason,
    createdAt,
  };
}

/** Looks up, in one query, which of the lines are still offered. */
export async function showSavedPicks(
  snapshot: Snapshot,
  rows: readonly SavedRow[],
): Promise<SavedPick[]> {
  const picks = [];
  for (const row of rows) {
    const league = await snapshot.league(row.sport);
    const game = league.schedule.knownGame(row.gameId);
    picks.push({
      row,
      league,
      game,
      subjectId: league.subjectId(row.subjectId),
      market: row.market,
    });
  }
  const open = picks.filter(({ game }) => gameState(game, snapshot.at) === 'scheduled');
  const quotes = await readMarketQuotes(snapshot, open);
  const offered = new Set(
    open.filter(({ row }, index) => bestPrice(quotes[index] ?? [], row.side, row.line)),
  );
  return picks.map((pick) => showSavedPick(pick.league, pick.row, offered.has(pick)));
}
