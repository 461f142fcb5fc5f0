import { getGame, getGames } from '@overline/core/api/games';
import { getTrends } from '@overline/core/api/trends';
import { addDays } from '@overline/core/time';
import { expect, test } from 'vitest';
import { reader } from './reader.ts';

/** Boston beat New York 110–100 on each of eight days, always covering and going over. */
async function rivalry() {
  const t = await reader('nba', '2027-01-06T18:00Z');
  for (let back = 0; back < 8; back++) {
    const fields = {
      score: [100, 110],
      homeSpread: -4,
      total: 200,
      homeFirstHalf: 50,
      homeSecondHalf: 60,
    };
    await t.make.game('NYK@BOS', `${addDays('2027-01-05', -back)}T20:00Z`, fields);
  }
  const next = await t.make.game('NYK@BOS', '2027-01-08T03:30Z', { total: 205, homeSpread: -1 });
  const spreads = { 'nba-bos': [[-6.5, -108, null]], 'nba-nyk': [[6.5, -112, null]] };
  await t.make.board(next, 'spread', '2027-01-05T19:00Z', spreads);
  return { ...t, next };
}

test('games open on the next day that has any, with records and lines that are never stale', async () => {
  const t = await rivalry();
  expect(await t.get(getGames)).toMatchObject({
    day: '2027-01-07',
    games: [{ id: t.next.id, homeSpread: -6.5, total: 205, homeRecord: { wins: 8, losses: 0 } }],
  });
  expect((await t.get(getGames, { date: '2026-12-30' })).games).toMatchObject([
    { state: 'final', homeScore: 110, homeSpread: -4, awayRecord: { losses: 2 } },
  ]);
  t.clock.set('2027-01-07T20:00Z');
  expect((await t.get(getGames)).games[0].homeSpread).toBeNull();
});

test('a game shows form, meetings and offers, and null for what was not loaded', async () => {
  const t = await rivalry();
  const { home, away, meetings } = await t.get(getGame, { id: t.next.id });
  expect([home.games.length, meetings.length]).toEqual([8, 5]);
  expect(home.pointsByPeriod.parts.map(({ points }: any) => points)).toEqual([50, 60, 0]);
  expect([away.pointsByPeriod, away.pointsByType]).toEqual([null, null]);
  expect(away.offers).toMatchObject([{ market: 'spread', mainLine: 6.5 }]);
});

test('trends carry the present odds, and the free tier gets three and a count', async () => {
  const t = await rivalry();
  const all = await t.get(getTrends, {}, await t.tokenFor('all_weekly'));
  expect([all.trends.length, all.lockedCount]).toEqual([4, 0]);
  const ofType = (wanted: string) => all.trends.find(({ type }: any) => type === wanted);
  expect(ofType('spread')).toMatchObject({ wins: 8, losses: 0, line: -6.5, odds: -108 });
  expect(ofType('total').odds).toBeNull();
  for (const token of [undefined, await t.tokenFor('nfl_monthly')]) {
    const free = await t.get(getTrends, { type: 'total' }, token);
    expect([free.trends.map(({ type }: any) => type).sort(), free.lockedCount]).toEqual([
      ['spread', 'total', 'win'],
      1,
    ]);
  }
});
