import { POSITIONS, type Sport } from '@overline/core/sports';
import type { Team } from '@overline/core/teams/teams';
import { playBasketball } from './basketball.ts';
import { Dice, drift } from './dice.ts';
import { dayNumber, fixturesBetween, type Fixture } from './fixtures.ts';
import { playFootball } from './football.ts';
import { healthFor, type Health } from './health.ts';
import { pairOf, type Box, type Lineup, type Pair } from './play.ts';
import { Rosters, type Athlete } from './rosters.ts';

/** A team's average points, how far a good or bad unit moves them, and what home is worth. */
const GAMES = {
  nfl: { play: playFootball, points: 22.5, swing: 5.5, homeEdge: 1.8 },
  nba: { play: playBasketball, points: 114, swing: 7, homeEdge: 2.4 },
};
const DAYS_TO_REBUILD = 500;

/** One sport of the sample league. Every answer depends only on the seed and the date. */
export class SampleSport {
  private readonly rosters: Rosters;

  constructor(
    readonly seed: string,
    readonly sport: Sport,
  ) {
    this.rosters = new Rosters(seed, sport);
  }

  fixtures(firstDay: string, lastDay: string): Fixture[] {
    return fixturesBetween(this.seed, this.sport, firstDay, lastDay);
  }

  roster(fixture: Fixture, team: Team): Athlete[] {
    return this.rosters.of(team, fixture.day);
  }

  health(fixture: Fixture, athlete: Athlete): Health {
    return healthFor(this.seed, athlete, fixture);
  }

  /** The fair spread and total, before any rounding. */
  fairLines(fixture: Fixture): { homeSpread: number; total: number } {
    const { home, away } = this.expectedPoints(fixture);
    return { homeSpread: away - home, total: home + away };
  }

  result(fixture: Fixture): Pair<Box> {
    const lineups = this.lineups(fixture, ({ plays }) => plays);
    return GAMES[this.sport].play(new Dice(this.seed, fixture.id, 'result'), lineups);
  }

  /** The game played many times by those expected to play, which is how books set their lines. */
  rehearsals(fixture: Fixture, length: number): Pair<Box>[] {
    const lineups = this.lineups(fixture, ({ status }) => status === 'active' || status === 'Q');
    const dice = new Dice(this.seed, fixture.id, 'rehearsal');
    return Array.from({ length }, () => GAMES[this.sport].play(dice, lineups));
  }

  private lineups(fixture: Fixture, takesPart: (health: Health) => boolean): Pair<Lineup> {
    const points = this.expectedPoints(fixture);
    return pairOf((venue) => {
      const opponent = venue === 'home' ? fixture.away : fixture.home;
      const allowed = POSITIONS[this.sport].map(
        (position) => [position, 1 + 0.12 * this.rating(fixture, opponent, position)] as const,
      );
      return {
        expectedPoints: points[venue],
        allowed: Object.fromEntries(allowed),
        available: this.roster(fixture, fixture[venue]).filter((athlete) =>
          takesPart(this.health(fixture, athlete)),
        ),
      };
    });
  }

  private expectedPoints(fixture: Fixture): Pair<number> {
    const { points, swing, homeEdge } = GAMES[this.sport];
    const { home, away, neutral } = fixture;
    const edge = neutral ? 0 : homeEdge / 2;
    const against = (team: Team, opponent: Team) =>
      points +
      swing * (this.rating(fixture, team, 'offense') - this.rating(fixture, opponent, 'defense'));
    return { home: against(home, away) + edge, away: against(away, home) - edge };
  }

  private rating({ day }: Fixture, team: Team, unit: string): number {
    return drift(dayNumber(day) / DAYS_TO_REBUILD, this.seed, team.id, unit);
  }
}
