import { remember } from '@overline/core/collections';
import type { League } from '@overline/core/league/league';
import type { Schedule } from '@overline/core/league/schedule';
import { candidatesOn, type Candidate } from '@overline/core/picks/candidates';
import { rankPicks } from '@overline/core/picks/ranking';
import { teamLog, type LogEntry } from '@overline/core/samples/log';
import { eligibleGames, historyOf, WINDOW_SIZES } from '@overline/core/samples/sample';
import { isTeamId } from '@overline/core/teams/teams';
import type { Db } from '../database/database.ts';
import { LOG_LIMIT, marketStats, readLogs } from '../league/read-logs.ts';
import { readGameQuotes } from '../league/read-quotes.ts';
import type { Snapshot } from '../league/snapshots.ts';

/** Players' logs that hold at least `depth` values in every market, where they can. */
async function readDeepLogs(db: Db, schedule: Schedule, playerIds: string[], depth: number) {
  const logs = await readLogs(db, schedule, playerIds, depth);
  // A typed row may lack a stat, and that market's sample then reaches further back.
  const stats = marketStats(schedule.sport);
  const hasGap = (entry: LogEntry) => stats.some((stat) => entry.stats[stat] === undefined);
  const gappy = playerIds.filter((id) => depth < LOG_LIMIT && logs.get(id)?.some(hasGap));
  return new Map([...logs, ...(await readLogs(db, schedule, gappy))]);
}

/** Odds arrive far more often than results, and new odds change no log. */
const keptLogs = new WeakMap<Schedule, Map<string, LogEntry[]>>();

async function readSubjectLogs(
  { tx }: Snapshot,
  { schedule }: League,
  ids: string[],
  depth: number,
) {
  const kept = remember(keptLogs, schedule, () => new Map<string, LogEntry[]>());
  const keyOf = (id: string) => `${depth} ${id}`;
  const unread = ids.filter((id) => !isTeamId(id) && !kept.has(keyOf(id)));
  const logs = await readDeepLogs(tx, schedule, unread, depth);
  for (const id of unread) kept.set(keyOf(id), logs.get(id) ?? []);
  return (id: string) => kept.get(keyOf(id)) ?? teamLog(schedule, id, LOG_LIMIT);
}

/** Each side of every main line on the slate, with `depth` games of history. */
export async function readCandidates(snapshot: Snapshot, league: League, depth = LOG_LIMIT) {
  const slate = league.schedule.slate();
  const quotes = await readGameQuotes(snapshot, slate);
  const subjectIds = [...quotes.values()].flatMap((bySubject) => [...bySubject.keys()]);
  const logOf = await readSubjectLogs(snapshot, league, subjectIds, depth);
  return slate.flatMap((game) => {
    const onGame = quotes.get(game.id);
    return onGame ? candidatesOn(league, game, onGame, logOf) : [];
  });
}

/** Enough games for any window on these cards, since nobody plays twice in a day. */
function cardDepth({ schedule }: League, cards: readonly Candidate[]): number {
  const seasons = new Set(cards.map(({ game }) => game.season));
  const played = schedule.games.filter(
    ({ id, season }) => seasons.has(season) && schedule.result(id),
  );
  return Math.max(WINDOW_SIZES.l20, new Set(played.map(({ day }) => day)).size);
}

/** The slate's best 25. Ten games are enough to rank by; only the winners need more. */
export async function readBestCandidates(snapshot: Snapshot, league: League): Promise<Candidate[]> {
  const best = rankPicks(await readCandidates(snapshot, league, WINDOW_SIZES.l10));
  const subjectIds = best.map(({ subjectId }) => subjectId);
  const logOf = await readSubjectLogs(snapshot, league, subjectIds, cardDepth(league, best));
  return best.map((candidate) => {
    const games = eligibleGames(logOf(candidate.subjectId), candidate.market);
    return { ...candidate, history: historyOf(games, candidate.game.season) };
  });
}
