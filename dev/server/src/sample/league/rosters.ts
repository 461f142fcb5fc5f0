import { remember } from '@overline/core/collections';
import { SPORTS, type Sport } from '@overline/core/sports';
import { TEAMS, type Team } from '@overline/core/teams/teams';
import { Dice, nth } from './dice.ts';
import { dayNumber } from './fixtures.ts';
import { namer } from './names.ts';

export interface Athlete {
  number: number;
  name: string;
  position: string;
  /** How many stand ahead of him at his position. */
  depth: number;
  /** The last man at a position never gets hurt, so that someone can always play it. */
  lastResort: boolean;
  /** The number of the day on which his career began. */
  debut: number;
  /** Each from -1 to 1: how much he gets the ball, what he does with it, and his kind of game. */
  volume: number;
  skill: number;
  style: number;
}

/** A team's places, starters first within each position. */
const PLACES: Record<Sport, readonly string[]> = {
  nfl: ['QB', 'QB', 'RB', 'RB', 'RB', 'WR', 'WR', 'WR', 'WR', 'WR', 'TE', 'TE', 'K'],
  nba: ['G', 'G', 'G', 'G', 'G', 'F', 'F', 'F', 'F', 'F', 'C', 'C', 'C'],
};
/** Two teams swap the starters at one of these places every fortnight. */
const TRADED_PLACES: Record<Sport, readonly number[]> = { nfl: [2, 5, 6, 10], nba: [0, 1, 5, 6] };
const DAYS_BETWEEN_TRADES = 14;
const SEATS_FOR_A_SPORT = TEAMS.nfl.length * PLACES.nfl.length;

/** Who is on each team on any day. A seat is one line of careers, which trades move about. */
export class Rosters {
  /** For each fortnight, the seat at each place of each team. */
  private readonly seatings: number[][];
  private readonly careers = new Map<number, { days: number; phase: number }>();
  private readonly athletes = new Map<number, Athlete>();
  private readonly places: readonly string[];
  private readonly nameOf: (number: number) => string;

  constructor(
    private readonly seed: string,
    private readonly sport: Sport,
  ) {
    this.places = PLACES[sport];
    const seats = Array.from({ length: TEAMS[sport].length * this.places.length }, (_, at) => at);
    this.seatings = [seats];
    this.nameOf = namer(seed, this.places.length);
  }

  of(team: Team, day: string): Athlete[] {
    const today = dayNumber(day);
    const first = TEAMS[this.sport].indexOf(team) * this.places.length;
    return this.seating(Math.floor(today / DAYS_BETWEEN_TRADES))
      .slice(first, first + this.places.length)
      .map((seat) => this.occupant(seat, today));
  }

  private seating(fortnight: number): number[] {
    const { seatings, sport } = this;
    const teams = TEAMS[sport].length;
    while (seatings.length <= fortnight) {
      const dice = new Dice(this.seed, sport, 'trade', seatings.length);
      const place = dice.pick(TRADED_PLACES[sport]);
      const seller = dice.below(teams);
      const buyer = (seller + 1 + dice.below(teams - 1)) % teams;
      const [a, b] = [seller * this.places.length + place, buyer * this.places.length + place];
      const before = nth(seatings, seatings.length - 1);
      seatings.push(before.with(a, nth(before, b)).with(b, nth(before, a)));
    }
    return nth(seatings, fortnight);
  }

  private occupant(seat: number, today: number): Athlete {
    const { seed, sport, places } = this;
    const { days, phase } = remember(this.careers, seat, () => {
      const dice = new Dice(seed, sport, 'career', seat);
      const length = Math.round(365 * dice.between(6, 12));
      return { days: length, phase: dice.below(length) };
    });
    const generation = Math.floor((today + phase) / days);
    const intake = generation * SPORTS.length + SPORTS.indexOf(sport);
    const number = intake * SEATS_FOR_A_SPORT + seat;
    return remember(this.athletes, number, () => {
      const dice = new Dice(seed, 'athlete', number);
      return {
        number,
        name: this.nameOf(number),
        position: nth(places, seat),
        depth: (seat % places.length) - places.indexOf(nth(places, seat)),
        lastResort: nth(places, seat) !== nth(places, seat + 1),
        debut: generation * days - phase,
        volume: dice.between(-1, 1),
        skill: dice.between(-1, 1),
        style: dice.between(-1, 1),
      };
    });
  }
}
