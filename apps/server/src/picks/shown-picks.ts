import type { RankedPick } from '@overline/core/api/picks';
import type { League } from '@overline/core/league/league';
import { bestPrice } from '@overline/core/odds/best-odds';
import { pickStage } from '@overline/core/picks/freezing';
import { easternDay } from '@overline/core/time';
import { readGrader } from '../league/read-grades.ts';
import { readMarketQuotes } from '../league/read-quotes.ts';
import type { Snapshot } from '../league/snapshots.ts';
import { priceFigures, propView } from './cards.ts';
import { readLastPlayedList, readList, type ListedPick } from './pick-lists.ts';

export function stageOf({ schedule }: League, pick: ListedPick) {
  if (pick.frozenOdds !== null) return 'frozen';
  return pickStage(schedule.knownGame(pick.gameId), schedule.at);
}

/**
 * A list as it stands now, without waiting for the job: open picks at their present best price,
 * and gone if the line is withdrawn or the player ruled out.
 */
export async function standingPicks(snapshot: Snapshot, league: League, listed: ListedPick[]) {
  const open = listed.flatMap((pick) => {
    const game = league.schedule.knownGame(pick.gameId);
    const subjectId = league.subjectId(pick.subjectId);
    const playing =
      stageOf(league, pick) === 'open' && !league.availability.isRuledOut(subjectId, game);
    return playing ? [{ pick, game, subjectId, market: pick.market }] : [];
  });
  const quoted = await readMarketQuotes(snapshot, open);
  return listed.flatMap((pick): ListedPick[] => {
    if (stageOf(league, pick) === 'frozen') return [pick];
    const quotes = quoted[open.findIndex((subject) => subject.pick === pick)] ?? [];
    const price = bestPrice(quotes, pick.side, pick.line);
    return price ? [{ ...pick, ...priceFigures(pick, price, quotes) }] : [];
  });
}

export async function rankedViews(snapshot: Snapshot, league: League, listed: ListedPick[]) {
  const gradeOf = await readGrader(snapshot, league, listed);
  return listed.map((pick, index): RankedPick => ({
    id: pick.id,
    rank: index + 1,
    ...propView(league, pick),
    ...gradeOf(pick),
  }));
}

/** Until a day has a list of its own, the one in force stands for it, if its games reach that far. */
async function readDaysList(snapshot: Snapshot, { schedule }: League, day: string) {
  const own = await readList(snapshot, schedule.sport, day);
  if (own || day < easternDay(snapshot.at)) return own;
  const list = await readList(snapshot, schedule.sport);
  return list?.picks.some(({ gameId }) => schedule.knownGame(gameId).day >= day) ? list : undefined;
}

/** A day's last list. With no day: the list in force or, while that is empty, the last one played. */
export async function shownList(snapshot: Snapshot, league: League, day?: string) {
  const { sport } = league.schedule;
  let list = await (day ? readDaysList(snapshot, league, day) : readList(snapshot, sport));
  let standing = await standingPicks(snapshot, league, list?.picks ?? []);
  if (!day && !standing.length) {
    list = await readLastPlayedList(snapshot, sport);
    standing = list?.picks.filter(({ frozenOdds }) => frozenOdds !== null) ?? [];
  }
  return { list, picks: await rankedViews(snapshot, league, standing) };
}
