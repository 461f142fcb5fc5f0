import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nearestOffered, parseLine, standingOffers } from '../src/chart/lines.ts';
import { chartModel, chartSample, valuesOf } from '../src/chart/model.ts';
import { tellingMarkets } from '../src/chart/subject.ts';
import { MARKETS, playerMarkets, TEAM_MARKETS } from '../src/markets.ts';
import { hitRate } from '../src/samples/hit-rate.ts';
import { eligibleGames, historyOf, WINDOWS, windowValues } from '../src/samples/sample.ts';
import { seasonOfDay } from '../src/sports.ts';
import { addDays } from '../src/time.ts';
import { at, entry } from './factories.ts';

const game: any = {
  homeId: 'nba-bos',
  awayId: 'nba-nyk',
  state: 'scheduled',
  startAt: '2026-01-10T00:00Z',
};
const markets = [...playerMarkets('nba'), ...TEAM_MARKETS];

function chart(log: object[], choice: any = {}, fields = {}) {
  const subject: any = {
    ...{ sport: 'nba', season: 2026, teamId: 'nba-bos', markets, telling: ['pts'] },
    ...{ log, game, teammates: [], offers: [], ...fields },
  };
  return chartModel(chartSample(subject, choice), choice);
}

const scoring = (...points: number[]) => points.map((pts) => entry({ pts }));
const offer = (mainLine: number | null, ...lines: [string, number][]): any => ({
  ...{ market: 'pts', mainLine, oddsUpdatedAt: '2026-01-07T12:00Z' },
  lines: lines.map(([side, line]) => ({ side, line })),
});

test('for any line and filters, the chart reads as a card of the games that pass them', () => {
  const row = fc.record({
    stats: fc.record(
      { pts: fc.nat(20), reb: fc.nat(9), ast: fc.nat(9) },
      { requiredKeys: ['pts'] },
    ),
    venue: fc.constantFrom('home', 'away', 'neutral'),
    opponentId: fc.constantFrom('nba-nyk', 'nba-mia'),
    ...{ usage: fc.nat(40), teamScore: fc.nat(20), opponentScore: fc.nat(20) },
    // Whether each teammate played, or null before he joined.
    ...{ ann: fc.option(fc.boolean()), bo: fc.option(fc.boolean()) },
  });
  const choices = fc.record(
    {
      market: fc.constantFrom(...markets),
      line: fc.nat(50).map((halves) => halves / 2),
      window: fc.constantFrom(...WINDOWS),
      venue: fc.constantFrom('home', 'away'),
      opponent: fc.constantFrom('nba-nyk', 'nba-mia'),
      ...{ with: fc.constant('ann'), without: fc.constant('bo'), min: fc.nat(30) },
      before: fc.constantFrom('2025-12-20', '2025-11-02'),
    },
    { requiredKeys: ['market', 'line', 'window'] },
  );
  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 120, size: 'max' }),
      choices,
      fc.nat(1),
      (rows, only, flip) => {
        const log: any[] = rows.map((fields, index) => {
          const day = addDays('2026-01-08', -3 * index);
          return entry({}, { ...fields, gameId: day, day, season: seasonOfDay('nba', day) });
        });
        const where = (id: string, played: boolean) =>
          log.flatMap((one, index) => (one[id] === played ? index : []));
        const teammates = ['ann', 'bo'].map((id) => ({
          id,
          with: where(id, true),
          without: where(id, false),
        }));
        const { market, window } = only;
        const line = { moneyline: 0, spread: only.line - 12 }[market as string] ?? only.line;
        const terms = { market, line, side: MARKETS[market].sides.at(-flip)! };
        const passing = log.filter(
          (one) =>
            one.venue === (only.venue ?? one.venue) &&
            one.opponentId === (only.opponent ?? one.opponentId) &&
            one.usage >= (only.min ?? 0) &&
            one.day < (only.before ?? '9') &&
            (!only.with || one.ann === true) &&
            (!only.without || one.bo === false),
        );
        const card = windowValues(historyOf(eligibleGames(passing, market), 2026), window);

        const { sample, rate } = chart(log, { ...only, ...terms }, { teammates });
        expect(valuesOf(sample.bars).reverse()).toEqual(card);
        expect(rate).toEqual(hitRate(card, terms));
      },
    ),
  );
});

test.each([
  ['the main line', scoring(9), [offer(24.5, ['over', 19.5], ['over', 24.5])], 24.5],
  [
    'the alternate nearest his median',
    scoring(21),
    [offer(null, ['over', 19.5], ['over', 29.5])],
    19.5,
  ],
  ['his median', scoring(30, 20, 25, 10), [], 22.5],
  ['a half where his median is nothing', scoring(0, 0, 4), [], 0.5],
])('the line starts at %s', (_, log, offers, line) => {
  expect(chart(log, { venue: 'away' }, { offers }).terms.line).toBe(line);
});

test('choices that do not fit the subject take their defaults', () => {
  const junk = { market: 'pass_yds', side: 'yes', line: -4, opponent: 'nfl-kc', with: 'nobody' };
  const { terms, sample } = chart(
    scoring(30, 20, 25),
    { ...junk, window: 'versus' },
    { game: null },
  );
  expect(terms).toEqual({ market: 'pts', side: 'over', line: 25 });
  expect(sample.window).toBe('l10');
  expect(sample.bars).toHaveLength(3);
});

test('the next opponent’s window ignores the opponent filter and keeps the others', () => {
  const log = [
    ...scoring(1),
    entry({ pts: 2 }, { venue: 'away' }),
    entry({ pts: 3 }, { opponentId: 'nba-mia' }),
  ];
  const { windows } = chart(log, { opponent: 'nba-mia', venue: 'home' }).sample;
  const values = Object.fromEntries(windows.map(({ window, games }) => [window, valuesOf(games)]));
  expect(values).toMatchObject({ versus: [1], all: [3] });
});

test.each([
  ['pts', '24,5', 24.5],
  ['pts', ' 24.3 ', 24.5],
  ['pts', '24.', 24],
  ['pts', ',5', 0.5],
  ['spread', '−3.5', -3.5],
  ['spread', '+7', 7],
  ['spread', '-0.1', 0],
  ['spread', 'pk', 0],
  ...['', '-3', '1e2', '0x10', '2.4.5', '1000', 'abc'].map((text) => ['pts', text, null]),
])('typed for %s, "%s" is %s', (market: any, text: any, line) => {
  expect(parseLine(market, text)).toBe(line);
});

test('the nearest offer keeps the side where it can, and prefers the main line', () => {
  const both = offer(25.5, ['over', 24.5], ['over', 25.5], ['under', 25.5], ['over', 30.5]);
  expect(nearestOffered(both, { side: 'over', line: 25 })).toEqual({ side: 'over', line: 25.5 });
  expect(nearestOffered(both, { side: 'under', line: 30.5 })).toEqual({
    side: 'under',
    line: 25.5,
  });
  expect(nearestOffered(offer(null, ['over', 9.5]), { side: 'under', line: 9.5 })?.side).toBe(
    'over',
  );
});

test('cached offers lapse when they go stale or the game starts', () => {
  const standing = (moment: string, startAt = game.startAt) =>
    standingOffers([offer(1)], { ...game, startAt }, at(moment)).length;
  expect(standing('2026-01-09T12:00Z')).toBe(1);
  expect(standing('2026-01-09T12:01Z')).toBe(0);
  expect(standing('2026-01-08T00:00Z', '2026-01-08T00:00Z')).toBe(0);
});

test('a football player’s tabs are what he does or books offer', () => {
  const tabs = (position: string, stats: object, offers: any[] = []) =>
    tellingMarkets({ sport: 'nfl', position }, [entry(stats)], offers);
  expect(tabs('QB', { pass_yds: 200, rush_yds: 9, rec: 0 })).toEqual([
    'pass_yds',
    'pass_td',
    'rush_yds',
    'pass_rush_yds',
    'td',
  ]);
  expect(tabs('WR', { rec_yds: 0, rush_yds: 0 })).toEqual(['rec_yds', 'rec', 'td']);
  expect(tabs('TE', {}, [{ market: 'rush_yds' }])).toEqual(['rec_yds', 'rec', 'td', 'rush_yds']);
});
