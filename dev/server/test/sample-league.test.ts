import { sum } from '@overline/core/numbers';
import { statValue } from '@overline/core/samples/log';
import { SPORTS } from '@overline/core/sports';
import { TEAMS } from '@overline/core/teams/teams';
import { addDays, DAY, easternDay, HOUR } from '@overline/core/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seasonsThrough } from '../src/sample/calendar.ts';
import { Rosters } from '../src/sample/league/rosters.ts';
import { SampleSport } from '../src/sample/league/sample-sport.ts';
import { forecastGame } from '../src/sample/odds/forecasts.ts';
import { evenLine } from '../src/sample/odds/pricing.ts';
import { publish } from '../src/sample/publish.ts';

const seeds = fc.string({ maxLength: 6 });
const moments = fc.noBias(fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2032, 0) }));

function forAny(numRuns: number, check: (seed: string, at: number, day: string) => void) {
  const property = fc.property(seeds, moments, (seed, at) => check(seed, at, easternDay(at)));
  fc.assert(property, { seed: 1, numRuns, endOnFailure: true });
}

describe.each(SPORTS)('the sample league in %s', (sport) => {
  it('has box scores that add up to the score', () => {
    forAny(10, (seed, _at, day) => {
      const league = new SampleSport(seed, sport);
      for (const fixture of league.fixtures(day, addDays(day, 6))) {
        const { home, away } = league.result(fixture);
        expect(home.score).not.toBe(away.score);
        if (sum(home.halves) < home.score) expect(sum(home.halves)).toBe(sum(away.halves));
        for (const { score, lines } of [home, away]) {
          const total = (stat: string) => sum(lines.map(({ stats }) => stats[stat]));
          if (sport === 'nba') expect(total('pts')).toBe(score);
          else {
            const conversions = score - 6 * total('td') - 3 * total('fg_made');
            expect(Math.abs(conversions - total('td'))).toBeLessThanOrEqual(total('td'));
            expect(total('pass_yds')).toBe(total('rec_yds'));
            expect(total('pass_td') + total('rush_td')).toBe(total('td'));
          }
        }
      }
    });
  });

  it('gives every team a past season of the real length', () => {
    forAny(5, (seed, _at, firstDay) => {
      const [past] = seasonsThrough({ seed, scale: 1, firstDay }, sport, firstDay);
      const games = new SampleSport(seed, sport).fixtures(past.opening, past.closing);
      for (const team of TEAMS[sport]) {
        const own = games.filter(({ home, away }) => home === team || away === team);
        expect(Math.abs(own.length - (sport === 'nfl' ? 17 : 82))).toBeLessThanOrEqual(1);
      }
    });
  });

  it('always has a recent trade, a postponed game and no two players of one name', () => {
    forAny(30, (seed, _at, day) => {
      const rosters = new Rosters(seed, sport);
      const everyone = (on: string) => TEAMS[sport].flatMap((team) => rosters.of(team, on));
      const [now, before] = [everyone(day), everyone(addDays(day, -14))];
      expect(now.some((one, seat) => ![-1, seat].includes(before.indexOf(one)))).toBe(true);
      expect(new Set(now.map(({ name }) => name)).size).toBe(now.length);
      const recent = new SampleSport(seed, sport).fixtures(addDays(day, -14), addDays(day, -1));
      expect(recent.some(({ postponed }) => postponed)).toBe(true);
    });
  });

  it('quotes games yet to start at any hour, and nothing from the future', () => {
    forAny(12, (seed, until, firstDay) => {
      const span = { from: until - 3 * HOUR, until };
      const odds = [...publish({ seed, scale: 1, firstDay }, sport, span)].at(-1)!;
      const events = JSON.parse(odds.text);
      expect(events.filter((event) => Date.parse(event.commence_time) > until)).not.toEqual([]);
      expect(Date.parse(events[0].bookmakers[0].markets[0].last_update)).toBeLessThanOrEqual(until);
    });
  });

  it('publishes the same rows whether days come at once or apart', () => {
    forAny(1, (seed, at, firstDay) => {
      const rows = (from: number, until: number) =>
        [...publish({ seed, scale: 1, firstDay }, sport, { from, until })]
          .filter(({ name }) => /box|stats|halves|injuries/.test(name))
          .flatMap(({ text }) => text.trim().split('\n').slice(1));
      const apart = [...rows(at, at + 2.3 * DAY), ...rows(at + 2.3 * DAY, at + 5 * DAY)];
      expect(apart.sort()).toEqual(rows(at, at + 5 * DAY).sort());
    });
  });

  it('sets lines that players go over about half the time', () => {
    const league = new SampleSport('lines', sport);
    const games = league.fixtures('2026-03-01', '2026-04-01').slice(0, 50);
    const overs = games.flatMap((fixture) => {
      const { home, away } = league.result(fixture);
      return forecastGame(league, fixture).players.flatMap(({ athlete, markets }) => {
        const played = [...home.lines, ...away.lines].find((line) => line.athlete === athlete);
        return markets
          .filter(({ market }) => played && market !== 'td')
          .map(({ market, forecast }) => +(statValue(market, played!.stats)! > evenLine(forecast)));
      });
    });
    expect(Math.abs(sum(overs) / overs.length - 0.5)).toBeLessThan(0.03);
  });
});
