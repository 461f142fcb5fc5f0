import { gameId, type Game } from '../src/league/game.ts';
import { League } from '../src/league/league.ts';
import { Schedule } from '../src/league/schedule.ts';
import { seasonOfDay, type Sport } from '../src/sports.ts';
import { easternDay } from '../src/time.ts';

export const at = Date.parse;

/** `game('nba', 'BOS@NYK', '2026-01-10T00:30Z', [101, 99])`, the away team first. */
export function game(
  sport: Sport,
  teams: string,
  start: string,
  score?: number[],
  fields = {},
): Game {
  const [awayId, homeId] = teams.split('@').map((abbr) => `${sport}-${abbr.toLowerCase()}`);
  const day = easternDay(at(start));
  return {
    id: gameId(sport, day, [awayId, homeId]),
    ...{ sport, day, awayId, homeId, startAt: at(start), season: seasonOfDay(sport, day) },
    ...{ timeKnown: true, regularSeason: true, neutral: false, fullBox: false },
    ...{ ending: score ? 'final' : null, endingLoadedAt: null },
    ...{
      awayScore: score?.[0] ?? null,
      homeScore: score?.[1] ?? null,
      homeSpread: null,
      total: null,
    },
    ...{ homeFirstHalf: null, homeSecondHalf: null, awayFirstHalf: null, awaySecondHalf: null },
    ...fields,
  };
}

export function player(sport: Sport, name: string, position: string) {
  return { id: `${sport}-${name}`, sport, name, position, listedTeamId: null, mergedInto: null };
}

export function league(sport: Sport, moment: string, games: Game[], facts = {}) {
  const schedule = new Schedule(sport, games, at(moment));
  return new League(schedule, { players: [], recent: [], listings: [], ...facts });
}

export function entry(stats: object, fields = {}) {
  return {
    ...{ gameId: 'g', day: '2026-01-01', season: 2026, teamId: 'nba-bos', opponentId: 'nba-nyk' },
    ...{ venue: 'home' as const, teamScore: 100, opponentScore: 90, usage: 30, stats, ...fields },
  };
}

export function board(book: string, updated: string, lines: object, fields = {}): any {
  const base = { book, market: 'pts', alternate: false, updatedAt: at(updated) };
  return { ...base, lines: new Map(Object.entries(lines)), ...fields };
}

export function quote(book: string, line: number, over: any, under: any = null, alternate = false) {
  return { book, line, over, under, alternate, updatedAt: 0 };
}
