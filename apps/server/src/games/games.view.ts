import type { QueryOf, ResponseOf } from '@overline/core/api/call';
import type { getGames } from '@overline/core/api/games';
import { SPORTS } from '@overline/core/sports';
import { daysBetween, easternDay } from '@overline/core/time';
import type { Snapshot } from '../league/snapshots.ts';
import { matchupView } from './matchup.ts';
import { readTeamOdds } from './team-odds.ts';

/** The whole of the day's season, and the way into the next and the last. */
const STRIP_DAYS = 366;

/** A fan looks ahead: the next day with games wins, unless it is over a week off and further. */
function nearestDay(days: readonly string[], today: string): string {
  const next = days.find((day) => day >= today);
  const last = days.findLast((day) => day < today);
  if (!next || !last) return next ?? last ?? today;
  return daysBetween(today, next) <= Math.max(7, daysBetween(last, today)) ? next : last;
}

export async function gamesView(
  snapshot: Snapshot,
  { sport, date }: QueryOf<typeof getGames>,
): Promise<ResponseOf<typeof getGames>> {
  const sources = [];
  for (const one of sport ? [sport] : SPORTS) {
    const league = await snapshot.league(one);
    sources.push({
      league,
      games: league.schedule.games,
      odds: await readTeamOdds(snapshot, league),
    });
  }
  const days = [...new Set(sources.flatMap(({ games }) => games.map((game) => game.day)))].sort();
  const day = date ?? nearestDay(days, easternDay(snapshot.at));
  return {
    updatedAt: snapshot.updatedAt(sport),
    day,
    gameDays: days.filter((other) => Math.abs(daysBetween(day, other)) <= STRIP_DAYS),
    games: sources.flatMap(({ league, games, odds }) =>
      games.filter((game) => game.day === day).map((game) => matchupView(league, odds, game)),
    ),
  };
}
