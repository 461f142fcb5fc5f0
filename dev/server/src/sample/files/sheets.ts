import type { Team } from '@overline/core/teams/teams';
import { addDays } from '@overline/core/time';
import type { Fixture } from '../league/fixtures.ts';
import { isNewcomer } from '../league/health.ts';
import type { SampleSport } from '../league/sample-sport.ts';
import type { GameNews } from './game-news.ts';
import { csvFile, type SampleFile } from './sample-file.ts';

/** Thursday to the Monday after a bye. */
const LONGEST_REST = 18;

/** Halves and postponements, which nflverse lacks. */
export function gamesSheet(games: GameNews[]): SampleFile[] {
  const rows = games
    .filter(({ postponed, result }) => postponed || result)
    .map(({ fixture, postponed, result }) => ({
      sport: fixture.sport,
      date: fixture.day,
      away: fixture.away.abbr,
      home: fixture.home.abbr,
      state: postponed ? 'postponed' : '',
      away_h1: result?.away.halves[0],
      away_h2: result?.away.halves[1],
      home_h1: result?.home.halves[0],
      home_h2: result?.home.halves[1],
    }));
  return csvFile('halves', rows);
}

/** Names the hurt, and as active those who have recovered or come in a trade. */
function teamReport(league: SampleSport, team: Team, last: Fixture, next: Fixture) {
  const before = league.roster(last, team);
  return league.roster(next, team).flatMap((athlete) => {
    const { status, note } = league.health(next, athlete);
    const traded = !before.includes(athlete) && !isNewcomer(athlete, next.day);
    const listed = status !== 'active' || league.health(last, athlete).status !== 'active';
    return listed || traded ? { team: team.abbr, player: athlete.name, status, note } : [];
  });
}

/** A team reports on its next game the day after its last. */
export function injuriesSheet(league: SampleSport, days: string[]): SampleFile[] {
  const rows = days.flatMap((date) => {
    const ahead = league.fixtures(date, addDays(date, LONGEST_REST));
    return league.fixtures(addDays(date, -1), addDays(date, -1)).flatMap((last) =>
      [last.home, last.away].flatMap((team) => {
        const next = ahead.find(({ home, away }) => home === team || away === team);
        const report = next ? teamReport(league, team, last, next) : [];
        return report.map((row) => ({ sport: league.sport, date, ...row }));
      }),
    );
  });
  return csvFile('injuries', rows);
}
