import { DAY } from '@overline/core/time';
import { expect, it } from 'vitest';
import { readVersions } from '../../src/database/data-version.ts';
import { Database } from '../../src/database/database.ts';
import { pruneOdds } from '../../src/loads/prune-odds.ts';
import { csv, oddsSheet } from './files.ts';
import { loading } from './loading.ts';

const { server, loader, save, load, rows, lines } = loading();

const GAME = {
  start: '2026-09-13T17:00:00Z',
  home: 'Green Bay Packers',
  away: 'Detroit Lions',
  updated: '2026-09-13T12:00:00Z',
};
const receptions = (price: number, quoting = {}) =>
  oddsSheet({ ...GAME, ...quoting }, `player_receptions,Over,Teo Marsh,${price},3.5`);

function event(markets: Record<string, object[]>) {
  const own = Object.entries(markets).map(([key, outcomes]) => ({
    key,
    last_update: GAME.updated,
    outcomes,
  }));
  return {
    sport_key: 'americanfootball_nfl',
    commence_time: GAME.start,
    home_team: GAME.home,
    away_team: GAME.away,
    bookmakers: [
      { key: 'williamhill_us', title: 'William Hill', link: 'https://book.test', markets: own },
    ],
  };
}

it('reads JSON into boards, without links, defenses, "No" or other markets', async () => {
  const teo = { description: 'Teo Marsh', link: 'https://book.test/slip' };
  const json = event({
    player_anytime_td: [
      { ...teo, name: 'Yes', price: 150 },
      { ...teo, name: 'No', price: -200 },
      { ...teo, name: 'Over', price: 800, point: 1.5 },
      ...['Detroit Lions D/ST', 'Green Bay Packers Defense', 'No Scorer'].map((description) => ({
        name: 'Yes',
        description,
        price: 900,
      })),
    ],
    player_receptions_alternate: [120, 125, 110].map((price) => ({
      ...teo,
      name: 'Over',
      price,
      point: 4.5,
    })),
    alternate_totals: [{ name: 'Under', price: -105, point: 44 }],
    totals_h1: [{ name: 'Over', price: -110, point: 21.5 }],
  });
  const { files } = await load(JSON.stringify([json, { ...json, bookmakers: [] }]));
  expect(
    await rows('select book, market, alternate, lines from odds_boards order by market'),
  ).toEqual([
    { book: 'Caesars', market: 'rec', alternate: true, lines: { 'Teo Marsh': [[4.5, 125, null]] } },
    { book: 'Caesars', market: 'td', alternate: false, lines: { 'Teo Marsh': [[0.5, 150, null]] } },
    { book: 'Caesars', market: 'total', alternate: true, lines: { game: [[44, null, -105]] } },
  ]);
  expect(Object.values(files[0]?.skipped ?? {})).toEqual([1, 2, 3]);
});

it('holds one quote for one book and time, from the later load, and none made in play', async () => {
  await load(
    receptions(-110),
    receptions(-120, { book: 'DraftKings' }),
    receptions(500).replace('FALSE', 'TRUE'),
  );
  expect(await rows('select book, lines from odds_boards')).toEqual([
    { book: 'DraftKings', lines: { 'Teo Marsh': [[3.5, -120, null]] } },
  ]);
});

it('finds the sport of teams that both sports have by the schedule', async () => {
  const moneyline = oddsSheet({ ...GAME, home: 'CHI', away: 'Detroit' }, 'h2h,CHI,,120,');
  await load(csv('sport,date,away,home', 'nfl,2026-09-13,DET,CHI'), moneyline);
  expect(await lines('select game_id from odds_boards')).toEqual(['nfl-2026-09-13-chi-det']);
});

it('takes two spellings of an unknown book as one', async () => {
  await load(
    receptions(-110, { book: 'NorthStar' }),
    receptions(-120, { book: 'northstar', updated: '2026-09-13T13:00:00Z' }),
  );
  expect(await lines('select book from odds_boards')).toEqual(['NorthStar', 'NorthStar']);
});

it("raises only the odds' version for new prices, and none for the same file again", async () => {
  const versions = async () => {
    const of = await readVersions(server().db);
    return { league: of('nfl', 'league').version, odds: of('nfl', 'odds').version };
  };
  await load(receptions(-110));
  const before = await versions();
  const newer = receptions(-115, { updated: '2026-09-13T13:00:00Z' });
  await load(newer, newer);
  expect(await versions()).toEqual({ league: before.league, odds: before.odds + 1 });
});

it("prunes old loads, but for each book's last quotes before the start", async () => {
  const at = (hour: number, book = 'draftkings') =>
    receptions(-110, { book, updated: `2026-09-13T${hour}:00:00Z` });
  const old = [at(10), at(16), at(18), at(11, 'fanduel')].map((contents) => save(contents));
  await loader().load(old, { loadedAt: Date.now() - 31 * DAY });
  await load(at(12));
  await pruneOdds(server().app.get(Database), Date.parse('2026-11-01'));
  expect(
    await lines(`select book, extract(hour from updated_at at time zone 'UTC') from odds_boards`),
  ).toEqual(['DraftKings 12', 'DraftKings 16', 'FanDuel 11']);
});
