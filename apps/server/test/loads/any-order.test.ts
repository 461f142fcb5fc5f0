import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readVersions } from '../../src/database/data-version.ts';
import { Database } from '../../src/database/database.ts';
import { JobQueue } from '../../src/jobs/job-queue.ts';
import { Loader } from '../../src/loads/loader.ts';
import * as file from './files.ts';
import { loading } from './loading.ts';

const { server, save, load, lines, wipe, everything } = loading();
const { catches, csv } = file;

const FOOTBALL = [
  file.nflGames(
    'g1,2026,REG,1,2026-09-13,13:00,DET,20,GB,17,Neutral,,47',
    'g2,2026,REG,2,2026-09-20,13:00,CHI,,DET,,Home,,',
  ),
  file.nflPlayers(
    'p1,Teo Marsh,Mateo,Marsh,MarsTe00,WR,DET',
    'p2,Ike Rowe,Isaac,Rowe,RoweIk00,TE,CHI',
  ),
  file.nflStats(catches('p1,Téo Marsh', 1, 'DET', 60), catches('p3,Cameron Vance', 1, 'GB', 8)),
  file.nflSnaps(
    'MarsTe00,Mateo Marsh,WR,2026,1,DET,50,0,0',
    'RoweIk00,I. Rowe,TE,2026,1,GB,9,0,0',
    'VancCa00,Cam Vance,WR,2026,1,GB,20,0,0',
  ),
  file.nflInjuries('p2,Ike Rowe,2026,2,CHI,Questionable,Knee'),
  file.nflRosters('p4,Sol Dunn,2026,1,DET,RES'),
  csv('sport,date,away,home,away_h1,home_h1', 'nfl,2026-09-13,GB,DET,3,14'),
  csv(
    'sport,date,team,player,rec_yds',
    'nfl,2026-09-13,DET,Teo Marsh,61',
    'nfl,2026-09-13,DET,New Man,4',
  ),
  file.injuriesSheet('nfl,2026-09-18,DET,Teo Marsh,out,,New Man'),
  file.aliasesSheet('nfl,Rocket Rowe,Ike Rowe,'),
  file.oddsSheet(
    { start: '2026-09-13T17:02:00Z', home: 'GB', away: 'DET', updated: '2026-09-13T12:00:00Z' },
    'spreads,GB,,-110,-3',
    ...['Mateo Marsh', 'Rocket Rowe', 'Cam Vance', 'New Man', 'No Body'].map(
      (name) => `player_receptions,Over,${name},100,2.5`,
    ),
  ),
];

const BASKETBALL = [
  file.nbaSchedule(
    '1,2026-12-19T00:30Z,2027,2,CC,TRUE,STATUS_FINAL,New York Knicks,99,Boston Celtics,101,',
  ),
  file.nbaBox('1,Dario Pell,PG,2027,2,2026-12-18,NY,BOS,away,99,101,FALSE,30,22,3,4,1'),
  file.nbaBox('1,Darío Pell,SF,2026,2,2026-03-01,MIA,BOS,home,90,80,FALSE,20,8,1,1,0'),
  file.nbaReport('12/18/2026,New York Knicks,"Pell, Dario",Probable,Rest,2026-12-18'),
  csv('sport,date,away,home,home_spread', 'nba,2026-12-18,NY,BOS,-4.5'),
  csv(
    'sport,date,team,player,pts',
    'nba,2026-12-18,BOS,Omar Voss,11',
    'nba,2026-12-20,NY,Dario Pell,5',
  ),
  ...[10, 11].map((hour) =>
    file.oddsSheet(
      {
        start: `2026-12-21T00:${hour}:00Z`,
        home: 'Knicks',
        away: 'Celtics',
        updated: `2026-12-20T${hour}:00:00Z`,
      },
      `totals,Over,,-110,2${hour}`,
      'player_points,Over,Omar Voss Jr.,-110,9.5',
    ),
  ),
];

it.each([
  ['football', FOOTBALL, ['No Body']],
  ['basketball', BASKETBALL, []],
])('gives the same %s in any order', async (_, files, strangers) => {
  const { unmatched, waiting } = await load(...files);
  expect(unmatched.map(({ name }) => name)).toEqual(strangers);
  expect(await lines('select count(*) from appearances')).toEqual(['4']);
  const expected = await everything();
  const orders = fc.shuffledSubarray(files, { minLength: files.length });
  const property = fc.asyncProperty(orders, async (order) => {
    await wipe();
    expect(await load(...order)).toMatchObject({ unmatched, waiting });
    expect(await everything()).toEqual(expected);
  });
  await fc.assert(property, { seed: 11, numRuns: 20, endOnFailure: true });
});

it('gives the same from several processes at once', async () => {
  const files = [...FOOTBALL, ...BASKETBALL];
  await load(...files);
  const expected = await everything();
  await wipe();
  const { app } = server();
  const shares = [0, 1, 2].map((share) =>
    files.filter((_, at) => at % 3 === share).map((own) => save(own)),
  );
  await Promise.all(
    shares.map((paths) => new Loader(app.get(Database), app.get(JobQueue)).load(paths)),
  );
  expect(await everything()).toEqual(expected);
});

it('changes nothing the second time', async () => {
  await load(...FOOTBALL, ...BASKETBALL);
  const before = (await readVersions(server().db))();
  const { files } = await load(...FOOTBALL, ...BASKETBALL);
  expect(files.filter(({ added, changed, removed }) => added + changed + removed)).toEqual([]);
  expect((await readVersions(server().db))()).toEqual(before);
});
