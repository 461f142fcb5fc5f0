import { firstOfEach, groupBy } from '@overline/core/collections';
import { gameState } from '@overline/core/league/game';
import type { Outcome } from '@overline/core/markets';
import type { PickState } from '@overline/core/settlement/grade';
import type { Sport } from '@overline/core/sports';
import { DAY, MINUTE } from '@overline/core/time';
import { readGrader } from '@overline/server/league/read-grades';
import type { Snapshots } from '@overline/server/league/snapshots';
import { readBestCandidates, readCandidates } from '@overline/server/picks/slate';

/** A line that could be saved at a moment, and what has become of it. */
export interface PastSave {
  outcome: Outcome;
  at: number;
  state: PickState;
}

const WANTED: Record<PickState, number> = { hit: 4, miss: 3, void: 1, pending: 2 };
/** The top of today's list is left for whoever tries the app to save. */
const UNTOUCHED_PICKS = 10;

/** Just before the last two game days, and before the last postponed game. */
function pastMoments(snapshots: Snapshots, sport: Sport): Promise<number[]> {
  return snapshots.read(async (snapshot) => {
    const { games, at } = (await snapshot.league(sport)).schedule;
    const recent = games.filter(({ startAt }) => startAt > at - 28 * DAY && startAt <= at);
    const ended = (state: string) => recent.filter((game) => gameState(game, at) === state);
    const openers = firstOfEach(ended('final'), ({ day }) => day).slice(-2);
    return [...openers, ...ended('postponed').slice(-1)].map(({ startAt }) => startAt - MINUTE);
  });
}

/** Some hits, misses, a void and pending picks, as far as the data has them. */
export async function savedHistory(snapshots: Snapshots, sport: Sport): Promise<PastSave[]> {
  const offeredAt = (read: typeof readBestCandidates, moment?: number) =>
    snapshots.read(async (snapshot) => {
      const offered = await read(snapshot, await snapshot.league(sport));
      return offered.map((outcome) => ({ outcome, at: snapshot.at }));
    }, moment);

  const saves = (await offeredAt(readBestCandidates)).slice(UNTOUCHED_PICKS);
  const moments = await pastMoments(snapshots, sport);
  for (const at of moments) saves.push(...(await offeredAt(readBestCandidates, at)));
  // A void may be on no list, so every line of the last moment is looked at.
  for (const at of moments.slice(-1)) saves.push(...(await offeredAt(readCandidates, at)));

  return snapshots.read(async (snapshot) => {
    const varied = firstOfEach(saves, ({ outcome }) => outcome.gameId + outcome.subjectId);
    const outcomes = varied.map(({ outcome }) => outcome);
    const gradeOf = await readGrader(snapshot, await snapshot.league(sport), outcomes);
    const graded = varied.map((save) => ({ ...save, state: gradeOf(save.outcome).state }));
    const byState = groupBy(graded, ({ state }) => state);
    return [...byState].flatMap(([state, own]) => own.slice(0, WANTED[state]));
  });
}
