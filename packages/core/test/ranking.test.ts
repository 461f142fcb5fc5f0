import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fillPlaces, rankPicks, sortProps } from '../src/picks/ranking.ts';

/** Over 10, with this many hits, misses and pushes. */
function candidate(
  name: string,
  [hits, misses, pushes = 0]: number[],
  odds = -110,
  fields = {},
): any {
  const values = [...Array(hits).fill(11), ...Array(misses).fill(9), ...Array(pushes).fill(10)];
  return {
    ...{ gameId: 'g', subjectId: name, name, market: 'pts', side: 'over', line: 10 },
    ...{ price: { odds }, history: { values, seasonGames: values.length }, ...fields },
  };
}
const names = (list) => list.map(({ name }) => name);

test('picks are ordered by hit rate, odds, sample and name', () => {
  const ordered = [
    candidate('Zed', [10, 0], -300),
    candidate('Young', [8, 2], 120),
    candidate('Xu', [8, 2]),
    candidate('Dean', [4, 1]),
    candidate('DeMar', [4, 1]),
  ];
  const shuffles = fc.shuffledSubarray(ordered, { minLength: ordered.length });
  fc.assert(
    fc.property(shuffles, (list) => void expect(names(rankPicks(list))).toEqual(names(ordered))),
  );
});

test('a sample under five is not ranked, and pushes do not count towards it', () => {
  expect(names(rankPicks([candidate('A', [4, 0, 6]), candidate('B', [3, 2])]))).toEqual(['B']);
});

test('a list keeps one pick for each player’s market and each game’s team market, and 25 in all', () => {
  const total = { market: 'total' };
  const list = [
    candidate('A', [9, 1]),
    candidate('A', [9, 1], -110, { side: 'under' }),
    candidate('Lions', [8, 2], -110, total),
    candidate('Bears', [7, 3], -110, total),
  ];
  expect(names(rankPicks(list))).toEqual(['A', 'Lions']);
  expect(rankPicks(Array.from({ length: 40 }, (_, n) => candidate(`P${n}`, [9, 1])))).toHaveLength(
    25,
  );
});

test('all props put thin samples last, except when sorted by odds', () => {
  const list = [candidate('Rookie', [1, 0], 200), candidate('Veteran', [7, 3])];
  expect(names(sortProps(list, 'l5'))).toEqual(['Veteran', 'Rookie']);
  expect(names(sortProps(list, 'odds'))).toEqual(['Rookie', 'Veteran']);
});

test('frozen picks keep their places', () => {
  expect(fillPlaces([null, 'frozen', null], ['a', 'b', 'c'])).toEqual(['a', 'frozen', 'b', 'c']);
  expect(fillPlaces([null, null, 'frozen'], [])).toEqual(['frozen']);
});
