import { groupBy } from '@overline/core/collections';
import { gameId } from '@overline/core/league/game';
import type { Sport } from '@overline/core/sports';
import { TEAMS, type Team } from '@overline/core/teams/teams';
import { addDays, daysBetween, easternMoment, HOUR } from '@overline/core/time';
import { Dice, nth } from './dice.ts';

export interface Fixture {
  id: string;
  /** Stands in for a publisher's own id. */
  number: number;
  sport: Sport;
  day: string;
  time: string;
  startAt: number;
  /** When its result, or its postponement, is published. */
  decidedAt: number;
  home: Team;
  away: Team;
  neutral: boolean;
  postponed: boolean;
}

interface Slot {
  /** Days since the round began. */
  offset: number;
  time: string;
  neutral: boolean;
  postponed: boolean;
}

/** A stretch of days in which each team plays at most once. Teams are paired in order. */
interface Round {
  teams: Team[];
  slot: (game: number) => Slot;
}

/** A Tuesday, which is when a football week begins. */
const FIRST_DAY = '1970-01-06';
export const dayNumber = (day: string) => daysBetween(FIRST_DAY, day);

/** By now a result counts, whenever it was loaded. */
export const GAME_LENGTH = 4 * HOUR;

const [THURSDAY, SUNDAY, MONDAY] = [2, 5, 6];
const KICKOFFS = ['20:15', '20:15', '20:20', '16:25', '16:25', '16:05', '16:05'];
const TIP_OFFS = ['19:00', '19:30', '22:00', '20:00', '19:00', '21:00', '20:00', '22:30'];
/** One division rests in each of these weeks, so any 18 weeks give a team 17 games. */
const BYE_WEEKS = [1, 4, 5, 7, 10, 13, 14, 16];

function footballWeek(dice: Dice, week: number): Round {
  const divisions = [...groupBy(TEAMS.nfl, ({ division }) => division).values()].filter(
    (_, index) => BYE_WEEKS[index] !== week % 18,
  );
  const teams =
    week % 3 === 0
      ? dice.shuffled(divisions).flatMap((rivals) => dice.shuffled(rivals))
      : dice.shuffled(divisions.flat());
  return {
    teams,
    slot: (game) => {
      const abroad = game === 7 && week % 4 === 1;
      return {
        offset: [THURSDAY, MONDAY][game] ?? SUNDAY,
        time: abroad ? '09:30' : (KICKOFFS[game] ?? '13:00'),
        neutral: abroad,
        postponed: game === 8 && week % 2 === 0,
      };
    },
  };
}

function basketballRound(dice: Dice, round: number): Round {
  const firstNight = 5 + dice.below(6);
  return {
    teams: dice.shuffled(TEAMS.nba),
    slot: (game) => ({
      // One night a fortnight is a big one, with twelve games.
      offset: Number(game >= (round % 7 === 0 ? 12 : firstNight)),
      time: nth(TIP_OFFS, game),
      neutral: game === 3 && round % 10 === 0,
      postponed: game === 14 && round % 4 === 0,
    }),
  };
}

const ROUNDS = { nfl: { days: 7, draw: footballWeek }, nba: { days: 2, draw: basketballRound } };

export function fixturesOn(seed: string, sport: Sport, day: string): Fixture[] {
  const { days, draw } = ROUNDS[sport];
  const today = dayNumber(day);
  const round = Math.floor(today / days);
  const { teams, slot } = draw(new Dice(seed, sport, 'round', round), round);
  return Array.from({ length: teams.length / 2 }, (_, game) => game).flatMap((game) => {
    const { offset, ...terms } = slot(game);
    if (offset !== today % days) return [];
    const [home, away] = [nth(teams, 2 * game), nth(teams, 2 * game + 1)];
    const id = gameId(sport, day, [home.id, away.id]);
    const startAt = easternMoment(day, terms.time);
    const decidedAt = terms.postponed ? startAt : startAt + GAME_LENGTH;
    return { id, number: today * 100 + game, sport, day, startAt, decidedAt, home, away, ...terms };
  });
}

export function daysFrom(first: string, last: string): string[] {
  const length = Math.max(0, daysBetween(first, last) + 1);
  return Array.from({ length }, (_, index) => addDays(first, index));
}

export function fixturesBetween(seed: string, sport: Sport, first: string, last: string) {
  return daysFrom(first, last).flatMap((day) => fixturesOn(seed, sport, day));
}
