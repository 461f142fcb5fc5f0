import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { Loader } from '../../src/loads/loader.ts';
import { PickJob } from '../../src/picks/pick-job.ts';
import { Settlement } from '../../src/saved/settlement.ts';
import { testServer, type TestServer } from '../support/server.ts';
import { testUser } from '../support/users.ts';

const HEADERS = {
  schedule:
    'game_id,season,game_type,week,gameday,gametime,away_team,away_score,home_team,home_score,location,spread_line,total_line',
  players: 'gsis_id,display_name,pfr_id,position',
  stats:
    'player_id,player_display_name,position,season,week,team,passing_yards,passing_tds,rushing_yards,rushing_tds,receptions,receiving_yards,receiving_tds',
  snaps: 'season,week,player,pfr_player_id,position,team,offense_snaps,defense_snaps,st_snaps',
  odds: 'game_id,commence_time,in_play,bookmaker,last_update,home_team,away_team,market,label,description,price,point',
  games: 'sport,date,away,home,state',
};

let server: TestServer;
let folder: string;

/** Loads one file, and settles. */
async function load(kind: keyof typeof HEADERS, ...rows: string[]) {
  const path = join(folder, `${kind}.csv`);
  await writeFile(path, [HEADERS[kind], ...rows, ''].join('\n'));
  expect((await server.app.get(Loader).load([path])).files).toMatchObject([{ failure: null }]);
  await server.app.get(Settlement).run();
}

beforeAll(async () => {
  server = await testServer({ at: '2025-09-01T12:00Z' });
  folder = await mkdtemp(join(tmpdir(), 'overline-'));
  await load('players', '00-01,Wes Rider,RideWe00,WR', '00-02,Quin Bell,BellQu00,QB');
});
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

const scheduled = (week: number, day: string, away = '', home = '') =>
  load(
    'schedule',
    `2025_0${week}_DET_CHI,2025,REG,${week},${day},13:00,DET,${away},CHI,${home},Home,3,45.5`,
  );
const snaps = (week: number, count: number) =>
  load('snaps', `2025,${week},Wes Rider,RideWe00,WR,DET,${count},0,0`);
const caught = (week: number, yards: number, touchdowns = 0) =>
  load('stats', `00-01,Wes Rider,WR,2025,${week},DET,0,0,0,0,5,${yards},${touchdowns}`);

function played(week: number, day: string) {
  server.clock.set(`${day}T23:00Z`);
  return scheduled(week, day, '27', '20');
}

const OFFERS = {
  rec_yds: { row: 'player_reception_yds,Under,Wes Rider,-110,49.5', side: 'under', line: 49.5 },
  td: { row: 'player_anytime_td,Yes,Wes Rider,150,', side: 'yes', line: 0.5 },
};

/** A new user saves a line on the morning of that day's game. */
async function saveOn(day: string, market: keyof typeof OFFERS) {
  const { row, ...terms } = OFFERS[market];
  server.clock.set(`${day}T13:00Z`);
  await load(
    'odds',
    `${day},${day}T17:00:00Z,False,Harbor,${day}T12:00:00Z,Chicago Bears,Detroit Lions,${row}`,
  );
  const user = await testUser(server);
  const gameId = (await user.call('GET', `/games?sport=nfl&date=${day}`)).body.games[0].id;
  const subjectId = (await user.call('GET', '/players?sport=nfl&q=rider')).body.players[0].id;
  expect((await user.save({ gameId, subjectId, market, ...terms })).status).toBe(200);
  const log = async (): Promise<any[]> =>
    (await user.call('GET', `/players/${subjectId}/games`)).body.games;
  return { ...user, log };
}

it('counts snaps with no stat row as a game of zeros, so a saved under hits', async () => {
  await played(1, '2025-09-07');
  await caught(1, 60);
  await played(2, '2025-09-14');
  await caught(2, 70);
  await scheduled(3, '2025-09-21');
  const user = await saveOn('2025-09-21', 'rec_yds');
  await played(3, '2025-09-21');
  await load('stats', '00-02,Quin Bell,QB,2025,3,DET,240,2,0,0,0,0,0');
  expect(await user.savedPicks()).toMatchObject([{ state: 'pending' }]);
  await snaps(3, 10);

  expect(await user.savedPicks()).toMatchObject([{ state: 'hit', actual: 0 }]);
  expect(await user.notices()).toHaveLength(1);
  expect((await user.log()).map(({ stats }) => stats.rec_yds)).toEqual([0, 70, 60]);
});

it('turns a miss into a hit when a touchdown is corrected, with one notice for each', async () => {
  await scheduled(4, '2025-09-28');
  const user = await saveOn('2025-09-28', 'td');
  await played(4, '2025-09-28');
  for (const touchdowns of [0, 0, 1, 1]) await caught(4, 55, touchdowns);

  expect(await user.savedPicks()).toMatchObject([{ state: 'hit', actual: 1 }]);
  expect(await user.notices()).toMatchObject([{ state: 'miss' }, { state: 'hit' }]);
  expect((await user.log()).filter(({ day }) => day === '2025-09-28')).toMatchObject([
    { stats: { td: 1 } },
  ]);
});

it.each([
  ['is marked postponed first', 5, '2025-10-05', '2025-10-07', true],
  ['is only moved in the schedule', 6, '2025-10-12', '2025-10-14', false],
])(
  'keeps picks void when a game %s, and is played on a new date',
  async (_, week, day, newDay, marked) => {
    await scheduled(week, day);
    const user = await saveOn(day, 'rec_yds');
    server.clock.set(`${day}T18:00Z`);
    if (marked) await load('games', `nfl,${day},DET,CHI,postponed`);
    await played(week, newDay);
    await caught(week, 12);

    expect(await user.savedPicks()).toMatchObject([{ state: 'void', voidReason: 'postponed' }]);
    expect(await user.notices()).toHaveLength(1);
    expect((await user.log()).filter((game) => game.day >= day)).toMatchObject([{ day: newDay }]);
  },
);

it.each([
  ['is gone', 7, '2025-10-18', '2025-10-19', false],
  ['stays for its published pick', 8, '2025-10-25', '2025-10-26', true],
])(
  'settles a pick saved on odds of a wrong day, whose game %s',
  async (_, week, wrongDay, day, published) => {
    const user = await saveOn(wrongDay, 'rec_yds');
    if (published) await server.app.get(PickJob).run('nfl');
    await played(week, day);
    await caught(week, 12);

    expect(await user.savedPicks()).toMatchObject([{ state: 'hit', game: { day } }]);
    expect(await user.notices()).toHaveLength(1);
    const { games } = (await user.call('GET', `/games?sport=nfl&date=${wrongDay}`)).body;
    expect(games).toMatchObject(published ? [{ state: 'postponed' }] : []);
    expect((await user.call('GET', `/picks?sport=nfl&date=${wrongDay}`)).status).toBe(200);
  },
);
