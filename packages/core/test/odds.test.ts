import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bestPrice, marketChance } from '../src/odds/best-odds.ts';
import { mergeLines } from '../src/odds/boards.ts';
import { lastMainLines, lineMovement, mainLine } from '../src/odds/main-line.ts';
import { americanFromDecimal } from '../src/odds/prices.ts';
import { quotesOn, standingQuotes } from '../src/odds/quotes.ts';
import { at, board, game, quote } from './factories.ts';

const tonight = game('nba', 'BOS@NYK', '2026-01-10T00:30Z');
const ann = (line: number) => ({ ann: [[line, -110, -110]] });

describe('standing quotes', () => {
  const standing = (moment: string, ...boards) =>
    quotesOn(standingQuotes(tonight, boards, at(moment)), 'ann', 'pts').map(
      ({ book, line }) => `${book} ${line}`,
    );

  test('are a book’s newest at the moment asked about', () => {
    const boards = [
      board('A', '2026-01-09T15:00Z', ann(21)),
      board('A', '2026-01-09T10:00Z', ann(20)),
    ];
    expect(standing('2026-01-09T14:00Z', ...boards)).toEqual(['A 20']);
    expect(standing('2026-01-09T15:00Z', ...boards)).toEqual(['A 21']);
  });

  test('lose a line that the newest update lacks, under that key alone', () => {
    const main = board('A', '2026-01-09T10:00Z', ann(20));
    const alternate = board('A', '2026-01-09T10:00Z', ann(30), { alternate: true });
    const update = board('A', '2026-01-09T11:00Z', {});
    expect(standing('2026-01-09T12:00Z', main, alternate, update)).toEqual(['A 30']);
  });

  test('go stale after 48 hours', () => {
    const old = board('A', '2026-01-07T12:00Z', ann(20));
    expect(standing('2026-01-09T12:00Z', old)).toEqual(['A 20']);
    expect(standing('2026-01-09T12:01Z', old)).toEqual([]);
  });

  test('go stale 24 hours behind another book', () => {
    const slow = board('A', '2026-01-08T10:00Z', ann(20));
    expect(standing('2026-01-09T12:00Z', slow, board('B', '2026-01-09T10:00Z', {}))).toEqual([
      'A 20',
    ]);
    expect(standing('2026-01-09T12:00Z', slow, board('B', '2026-01-09T10:01Z', {}))).toEqual([]);
  });

  test('never include those made after the start', () => {
    const boards = [
      board('A', '2026-01-10T00:00Z', ann(20)),
      board('A', '2026-01-10T01:00Z', ann(9)),
    ];
    expect(standing('2026-01-10T02:00Z', ...boards)).toEqual(['A 20']);
  });
});

describe('the main line', () => {
  test('is the lower median of each book’s most even line, alternates aside', () => {
    const quotes = [
      quote('A', 19.5, -300, 220),
      quote('A', 24.5, -112, -108),
      quote('B', 25.5, -105, -115),
      quote('C', 30.5, -100, 100, true),
    ];
    expect(mainLine(quotes)).toBe(24.5);
  });

  test('counts a one-sided line with that side, and takes the lower on a tie', () => {
    expect(mainLine([quote('A', 5.5, -120, -110), quote('A', 6.5, 102)])).toBe(6.5);
    expect(mainLine([quote('A', 6.5, 120, -150), quote('A', 5.5, -150, 120)])).toBe(5.5);
  });

  test('does not depend on the order of the quotes', () => {
    const odds = fc.constantFrom(-200, -120, -110, 100, 110, 150);
    const quotes = fc.array(fc.tuple(fc.constantFrom('A', 'B', 'C'), fc.nat(5), odds, odds));
    fc.assert(
      fc.property(quotes, (rows) => {
        const all = rows.map((row) => quote(...row));
        expect(mainLine([...all].reverse())).toBe(mainLine(all));
      }),
    );
  });

  test('moves with the books, up to the start', () => {
    const times = ['01-08T10:00', '01-09T09:00', '01-09T20:00', '01-10T01:00'];
    const boards = [220, 220, 223, 180].map((line, index) =>
      board('A', `2026-${times[index]}Z`, { game: [[line, -110, -110]] }, { market: 'total' }),
    );
    const wanted = { subjectId: 'nba-bos', market: 'total', at: at('2026-02-01') } as const;
    expect(lineMovement(tonight, boards, wanted).map(({ line }) => line)).toEqual([220, 223]);
    expect(lastMainLines(tonight, boards)).toEqual({ homeSpread: null, total: 223 });
  });
});

test('best odds are the highest at that side and line, alternate keys included', () => {
  const quotes = [
    quote('A', 24.5, -110, -110),
    quote('B', 24.5, 105, null, true),
    quote('C', 25.5, 140),
  ];
  expect(bestPrice(quotes, 'over', 24.5)).toMatchObject({ book: 'B', odds: 105 });
  expect(bestPrice(quotes, 'under', 25.5)).toBeUndefined();
});

test('the market chance is the median over books that quote both sides', () => {
  const quotes = [quote('A', 1.5, -110, -110), quote('B', 1.5, -150, 150), quote('C', 1.5, -900)];
  expect(marketChance(quotes, 'over', 1.5)).toBeCloseTo(0.55);
  expect(marketChance(quotes, 'under', 1.5)).toBeCloseTo(0.45);
  expect(marketChance(quotes.slice(2), 'over', 1.5)).toBeNull();
});

test('the other side of a spread is the other team', () => {
  const lines = { 'nba-bos': [[-3.5, -150, null]], 'nba-nyk': [[3.5, 150, null]] };
  const boards = [board('A', '2026-01-09T10:00Z', lines, { market: 'spread' })];
  const quotes = quotesOn(
    standingQuotes(tonight, boards, at('2026-01-09T12:00Z')),
    'nba-nyk',
    'spread',
  );
  expect(marketChance(quotes, 'yes', 3.5)).toBeCloseTo(0.4);
});

test('an outcome listed twice keeps its higher price', () => {
  expect(
    mergeLines([
      [2.5, -120, null],
      [1.5, null, 130],
      [2.5, 105, -140],
      [2.5, null, -150],
    ]),
  ).toEqual([
    [1.5, null, 130],
    [2.5, 105, -140],
  ]);
});

test('decimal prices become American', () => {
  expect([1.91, 2, 2.1, 11].map(americanFromDecimal)).toEqual([-110, 100, 110, 1000]);
});
