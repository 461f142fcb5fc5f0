import {
  isTeamMarket,
  MARKETS,
  playerMarkets,
  TEAM_MARKETS,
  type Market,
} from '@overline/core/markets';
import { SPORTS } from '@overline/core/sports';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { Settlement } from '../../src/saved/settlement.ts';
import { leagueFactory } from '../support/league.ts';
import { testServer, type TestServer } from '../support/server.ts';
import { testUser } from '../support/users.ts';
import { stageGame } from './slate.ts';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const settle = () => server.app.get(Settlement).run();

async function savedOver(line?: number) {
  const stage = await stageGame(server);
  const user = await testUser(server);
  await user.save(stage.outcome(line));
  async function settled() {
    await settle();
    const [{ state, actual, voidReason }] = await user.savedPicks();
    return [state, actual, voidReason].filter((part) => part !== null).join(' ');
  }
  const noticed = async () => (await user.notices()).map(({ state }) => state);
  return { ...stage, user, settled, noticed };
}

const BOX = {
  pts: 21,
  reb: 8,
  ast: 5,
  fg3m: 3,
  pass_yds: 250,
  pass_td: 2,
  rush_yds: 40,
  rec: 4,
  rec_yds: 17,
  td: 1,
};
/** What each market comes to, with that box score and a win by 30 to 24. */
const ACTUAL: Record<Market, number> = {
  ...BOX,
  pts_reb: 29,
  pts_ast: 26,
  reb_ast: 13,
  pts_reb_ast: 34,
  rush_rec_yds: 57,
  pass_rush_yds: 290,
  moneyline: 6,
  spread: 6,
  total: 54,
};

/** Lines of a market, each with how its over or yes ends. */
function casesOf(market: Market): [number, string][] {
  if (market === 'moneyline') return [[0, 'hit']];
  if (market === 'td') return [[0.5, 'hit']];
  if (market === 'spread')
    return [
      [-5.5, 'hit'],
      [-6, 'void'],
      [-6.5, 'miss'],
    ];
  const actual = ACTUAL[market];
  return [
    [actual - 0.5, 'hit'],
    [actual, 'void'],
    [actual + 0.5, 'miss'],
  ];
}
const UNDER: Record<string, string> = { hit: 'miss', miss: 'hit', void: 'void' };

it.each(SPORTS)('settles every market and side that can be saved in %s', async (sport) => {
  const { day, moveOn } = await stageGame(server);
  const league = leagueFactory(server.db, sport);
  const game = await league.game('DET@CHI', `${day}T20:00Z`);
  const player = await league.player('Alex Every');
  const user = await testUser(server, 'all_weekly');
  const expected = [];
  for (const market of [...playerMarkets(sport), ...TEAM_MARKETS]) {
    const subjectId = isTeamMarket(market) ? game.awayId : player.id;
    const lines = casesOf(market).map(([line]) => [line, -110, -110]);
    await league.board(game, market, `${day}T12:00Z`, {
      [market === 'total' ? 'game' : subjectId]: lines,
    });
    for (const side of MARKETS[market].sides) {
      for (const [line, over] of casesOf(market)) {
        await user.save({ gameId: game.id, subjectId, market, side, line });
        expected.unshift({
          market,
          side,
          line,
          actual: ACTUAL[market],
          state: side === 'under' ? UNDER[over] : over,
        });
      }
    }
  }
  await league.game('DET@CHI', `${day}T20:00Z`, { score: [30, 24] });
  await league.box(player, game, 'DET', BOX);
  moveOn();
  await settle();
  expect(await user.savedPicks()).toMatchObject(expected);
  expect(await user.notices()).toHaveLength(expected.length);
});

it('voids a push, with its figure', async () => {
  const { finish, settled } = await savedOver(20);
  await finish({ pts: 20 });
  expect(await settled()).toBe('void 20 push');
});

it.each([
  ['a row says so', { played: false }, {}],
  ['a full box score omits him', undefined, { fullBox: true }],
])('voids a pick on a player who did not play, where %s', async (_, row, fields) => {
  const { finish, settled } = await savedOver();
  await finish(row, fields);
  expect(await settled()).toBe('void did_not_play');
});

it('voids a pick on a player listed out, and keeps that reason once the report is gone', async () => {
  const { nba, day, player, finish, moveOn, settled, noticed } = await savedOver();
  await nba.listing(player, 'BOS', day, 'out');
  await finish();
  expect(await settled()).toBe('void did_not_play');
  await server.db.execute(sql`delete from listings`);
  await finish();
  moveOn(4);
  expect(await settled()).toBe('void did_not_play');
  expect(await noticed()).toEqual(['void']);
});

it('waits 72 hours for a missing stat, and still takes a late one', async () => {
  const { finish, moveOn, settled, noticed } = await savedOver();
  await finish({ reb: 9 });
  moveOn(2);
  expect(await settled()).toBe('pending');
  moveOn(3);
  expect(await settled()).toBe('void no_data');
  await finish({ pts: 25 });
  expect(await settled()).toBe('hit 25');
  expect(await noticed()).toEqual(['void', 'hit']);
});

it('settles by the clock alone once a loaded result begins to count', async () => {
  const { day, finish, settled } = await savedOver();
  await finish({ pts: 30 });
  server.clock.set(`${day}T23:59Z`);
  expect(await settled()).toBe('pending');
  server.clock.set(`${day}T24:00Z`);
  expect(await settled()).toBe('hit 30');
});

it('follows corrections however old, with a notice only when the state changes', async () => {
  const { nba, game, player, finish, moveOn, settled, noticed } = await savedOver();
  await finish({ pts: 24 });
  expect(await settled()).toBe('miss 24');
  moveOn(500);
  for (const pts of [26, 27]) {
    await nba.box(player, game, 'BOS', { pts });
    expect(await settled()).toBe(`hit ${pts}`);
  }
  expect(await noticed()).toEqual(['miss', 'hit']);
});

it('keeps a postponement’s void, while a later save on the restored game settles', async () => {
  const { outcome, update, finish, settled, noticed } = await savedOver();
  await update({ ending: 'postponed', endingLoadedAt: server.clock.now() });
  expect(await settled()).toBe('void postponed');
  await update({ ending: null, endingLoadedAt: null });
  const later = await testUser(server);
  await later.save(outcome());
  await finish({ pts: 30 });
  expect(await settled()).toBe('void postponed');
  expect(await noticed()).toEqual(['void']);
  expect(await later.savedPicks()).toMatchObject([{ state: 'hit' }]);
});

it('makes one notice however many runs overlap, and none for a user who turned them off', async () => {
  const { outcome, finish, noticed } = await savedOver();
  const quiet = await testUser(server);
  await quiet.call('PATCH', '/me', { notifyResults: false });
  await quiet.save(outcome());
  await finish({ pts: 30 });
  await Promise.all([settle(), settle(), settle()]);
  expect(await settle()).toBe(0);
  expect(await noticed()).toEqual(['hit']);
  expect(await quiet.savedPicks()).toMatchObject([{ state: 'hit' }]);
  expect(await quiet.notices()).toEqual([]);
});
