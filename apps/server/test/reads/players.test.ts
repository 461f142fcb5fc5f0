import { getPicks } from '@overline/core/api/picks';
import { getPlayer, searchPlayers } from '@overline/core/api/players';
import { getDefense, getInjuries } from '@overline/core/api/research';
import { chartModel, chartSample } from '@overline/core/chart/model';
import { hitRate } from '@overline/core/samples/hit-rate';
import { WINDOWS, windowValues } from '@overline/core/samples/sample';
import { addDays } from '@overline/core/time';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reader } from './reader.ts';

test('card, chart and server agree for any line and filter', async () => {
  const t = await reader('nba', '2025-11-10T12:00Z');
  const ann = await t.make.player('Ann');
  const rows = fc.record({
    pts: fc.nat(14),
    reb: fc.option(fc.nat(6), { freq: 12 }),
    played: fc.nat(9).map(Boolean),
    usage: fc.nat(40),
  });
  for (const [index, row] of fc.sample(rows, { seed: 7, numRuns: 60 }).entries()) {
    const teams = ['BOS@NYK', 'NYK@BOS', 'BOS@MIA', 'MIA@BOS'][index % 4];
    const start = `${addDays('2025-11-09', -3 * index)}T18:00Z`;
    const game = await t.make.game(teams, start, { score: [99, 98], neutral: index % 7 === 0 });
    await t.make.box(ann, game, 'BOS', row);
  }
  const next = await t.make.game('BOS@NYK', '2025-11-11T00:00Z');
  const { games, season } = await t.get(getPlayer, { id: ann.id });
  const subject: any = {
    sport: 'nba',
    season,
    log: games,
    markets: ['pts_reb'],
    teammates: [],
    offers: [],
  };
  const chart = (terms: any, window: any, filters = {}) =>
    chartModel(chartSample(subject, { market: terms.market, window, ...filters }), terms).rate;
  const lines = fc.integer({ min: 4, max: 34 }).map((halves) => halves / 2);

  const filters = fc.record(
    {
      venue: fc.constantFrom('home', 'away'),
      opponent: fc.constantFrom('nba-nyk', 'nba-mia'),
      min: fc.nat(35),
    },
    { requiredKeys: [] },
  );
  const sides = fc.constantFrom('over', 'under');
  const againstSql = fc.asyncProperty(
    lines,
    sides,
    fc.constantFrom(...WINDOWS),
    filters,
    async (line, side, window, only) => {
      const { rows } = await t.db.execute(sql`
      select count(*) filter (where sign(v - ${line}::numeric) = ${side === 'over' ? 1 : -1})::int as "hitCount",
        count(*) filter (where v <> ${line}::numeric)::int as sample
      from (
        select pts + reb as v from appearances join games g on g.id = game_id
        where played and reb is not null and usage >= ${only.min ?? 0}
          and ${only.opponent ?? 'nba-bos'} in (home_id, away_id)
          and (${!only.venue} or not neutral and (home_id = 'nba-bos') = ${only.venue === 'home'})
          and (${window !== 'season'} or season = 2026)
        order by day desc limit ${window === 'season' ? 999 : Number(window.slice(1))}
      ) latest`);
      expect(chart({ market: 'pts_reb', side, line }, window, only)).toMatchObject(rows[0]);
    },
  );
  await fc.assert(againstSql, { seed: 7, numRuns: 300 });

  const againstCard = fc.asyncProperty(lines, async (line) => {
    await t.make.board(next, 'pts_reb', '2025-11-10T10:00Z', { [ann.id]: [[line, -110, -110]] });
    await t.job.run('nba');
    const [pick] = (await t.get(getPicks)).picks;
    expect(chart(pick, 'l10')).toMatchObject({ hitCount: pick.hitCount, sample: pick.sample });
    for (const window of WINDOWS) {
      expect(hitRate(windowValues(pick.history, window), pick)).toEqual(chart(pick, window));
    }
  });
  await fc.assert(againstCard, { seed: 7, numRuns: 15 });
});

/** Ace played twice for Kansas City, was traded, and has played once for Miami without Wes. */
async function trade() {
  const t = await reader('nfl', '2026-12-05T18:00Z');
  const { make } = t;
  const [ace, wes] = [await make.player('Ace D’Souzá'), await make.player('Wes Pell')];
  await make.history(ace, 'KC@BUF', '2026-11-16', [{ rec_yds: 70 }, { rec_yds: 60 }]);
  await make.history(wes, 'MIA@NE', '2026-11-22', [{ rec_yds: 5 }]);
  await make.box(ace, await make.game('NYJ@MIA', '2026-11-29T18:00Z', { score: [3, 7] }), 'MIA', {
    rec_yds: -2,
  });
  await make.listing(wes, 'MIA', '2026-12-06', 'out', { note: 'Knee' });
  const next = await make.game('MIA@BUF', '2026-12-06T18:00Z', { score: [9, 9] });
  await make.box(ace, next, 'MIA', { rec_yds: 200 });
  return { ...t, ace, wes, next };
}

test('a player’s games keep the team, opponent and venue of their day, up to the moment', async () => {
  const t = await trade();
  const view = await t.get(getPlayer, { id: t.ace.id });
  expect(view.player.teamId).toBe('nfl-mia');
  expect(view.nextGame).toMatchObject({ id: t.next.id, state: 'scheduled', homeScore: null });
  expect(view.games).toMatchObject([
    { teamId: 'nfl-mia', opponentId: 'nfl-nyj', venue: 'home', stats: { rec_yds: -2 } },
    { teamId: 'nfl-kc', opponentId: 'nfl-buf', venue: 'away', stats: { rec_yds: 70 } },
    { teamId: 'nfl-kc', opponentId: 'nfl-buf', venue: 'away', stats: { rec_yds: 60 } },
  ]);
  expect(view.teammates).toMatchObject([{ name: 'Wes Pell', out: true, with: [], without: [0] }]);
  expect(view.matchup.allowed).toEqual([{ market: 'rec_yds', avgAllowed: 65, rank: 3, of: 3 }]);
  const { ranks } = await t.get(getDefense, { position: 'WR', stat: 'rec_yds' });
  expect(ranks[2]).toMatchObject({
    team: { abbr: 'BUF' },
    avgAllowed: 65,
    facing: [{ id: t.ace.id }, {}],
  });
});

test('a player’s offers hold every line, each book’s price and the main line’s movement', async () => {
  const t = await trade();
  const board = (updated: string, lines: any, fields = {}) =>
    t.make.board(t.next, 'rec_yds', updated, { [t.ace.id]: lines }, fields);
  await board('2026-12-02T12:00Z', [[44.5, -110, -110]]);
  await board('2026-12-05T12:00Z', [[49.5, -115, -105]]);
  await board(
    '2026-12-05T12:00Z',
    [
      [24.5, -400, null],
      [49.5, 100, null],
    ],
    { book: 'Summit', alternate: true },
  );
  const [offer] = (await t.get(getPlayer, { id: t.ace.id })).offers;
  expect(offer).toMatchObject({ mainLine: 49.5, movement: [{ line: 44.5 }, { line: 49.5 }] });
  expect(offer.lines).toMatchObject([
    { line: 24.5, side: 'over', prices: [{ odds: -400 }], marketChance: null },
    { line: 49.5, side: 'over', prices: [{ book: 'Summit', odds: 100 }, { odds: -115 }] },
    { line: 49.5, side: 'under', prices: [{ odds: -105 }] },
  ]);
  t.clock.set('2026-12-06T18:30Z');
  expect(await t.get(getPlayer, { id: t.ace.id })).toMatchObject({
    offers: [],
    nextGame: { state: 'live' },
  });
});

test('search finds players by name or team, and offers the slate’s before anything is typed', async () => {
  const t = await trade();
  const found = async (q: string) =>
    (await t.get(searchPlayers, { q })).players.map(({ id }: any) => id);
  expect(await found('DSOUZA')).toEqual([t.ace.id]);
  expect(await found('dolphins')).toEqual([t.ace.id, t.wes.id]);
  expect(await found('')).toEqual([t.ace.id, t.wes.id]);
  expect(await found("%' --")).toEqual([]);
});

test('injuries are listed by team', async () => {
  const t = await trade();
  expect((await t.get(getInjuries)).teams).toMatchObject([
    { teamId: 'nfl-mia', injuries: [{ player: { id: t.wes.id, status: 'OUT' }, note: 'Knee' }] },
  ]);
  expect((await t.call('GET', '/players/nfl-nobody/games')).status).toBe(404);
});
