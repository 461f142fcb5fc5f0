import { expect, it } from 'vitest';
import { listings } from '../../src/database/schema/league.ts';
import { readLeague } from '../../src/league/read-league.ts';
import { csv, injuriesSheet, nbaReport, nflGames, nflInjuries, nflRosters } from './files.ts';
import { loading } from './loading.ts';

const { server, loader, save, load, lines } = loading();

const GAMES = nflGames(
  'g1,2026,REG,1,2026-09-13,13:00,DET,20,GB,17,Home,,',
  'g2,2026,REG,2,2026-09-20,13:00,CHI,,DET,,Home,,',
);
const listed = () => lines('select player_id, for_day::text, designation, note from listings');

it("puts a weekly report on its game's day, and drops what a new copy drops", async () => {
  const report = (...rows: string[]) =>
    loader().load([save(nflInjuries(...rows), 'injuries_2026.csv')]);
  await report(
    'p1,Teo Marsh,2026,2,DET,Out,Hamstring',
    'p2,Ike Rowe,2026,2,DET,,Knee',
    'p3,Sol Vance,2026,2,CHI,Doubtful,',
  );
  await load(GAMES);
  expect(await listed()).toEqual([
    'nfl-ike-rowe 2026-09-20 active null',
    'nfl-sol-vance 2026-09-20 doubtful null',
    'nfl-teo-marsh 2026-09-20 out Hamstring',
  ]);
  await report('p1,Teo Marsh,2026,2,DET,Questionable,Not injury related - personal matter');
  expect(await listed()).toEqual(['nfl-teo-marsh 2026-09-20 questionable Personal matter']);
});

it("keeps a player on reserve who is absent from this week's report", async () => {
  await load(
    GAMES,
    nflRosters('p1,Teo Marsh,2026,1,DET,RES'),
    nflInjuries('p2,Ike Rowe,2026,2,DET,Out,Knee'),
  );
  const { availability } = await readLeague(server().db, 'nfl', Date.parse('2026-09-19T12:00Z'));
  expect(availability.shownListing('nfl-teo-marsh')?.designation).toBe('reserve');
});

it("reads basketball's report, and names those whom no box score has", async () => {
  const { files, unmatched } = await load(
    nbaReport(
      '12/05/2026,LA Clippers,"Pell III, Dario",Probable,Injury/Illness - Left Ankle; Sprain,2026-12-04',
      '12/05/2026,LA Clippers,"Pell III, Dario",Out,Injury/Illness - Right Knee; ACL Tear,2026-12-05',
      '12/05/2026,LA Clippers,"Voss, Omar",Out,G League - Two-Way,2026-12-05',
      '12/05/2026,LA Clippers,"Adler, Lev",Out,-,2026-12-05',
      '12/05/2026,Utah Jazz,,,NOT YET SUBMITTED,2026-12-05',
    ),
    csv(
      'sport,date,team,player,pts',
      'nba,2026-12-01,LAC,Dario Pell,9',
      'nba,2026-12-01,LAC,Omar Voss,2',
    ),
  );
  expect(await listed()).toEqual([
    'nba-dario-pell 2026-12-05 active Left ankle; sprain',
    'nba-dario-pell 2026-12-05 out Right knee; ACL tear',
    'nba-omar-voss 2026-12-05 assigned null',
  ]);
  expect(files[0]?.skipped).toEqual({ 'with no report submitted': 1 });
  expect(unmatched).toEqual([{ sport: 'nba', name: 'Lev Adler', teamIds: ['nba-lac'] }]);
});

it('dates a typed row by its day, and finds the replacement when he arrives', async () => {
  const { unmatched } = await load(
    injuriesSheet('nfl,2026-09-18,Lions,Teo Marsh,IR,Knee,Ike Rowe'),
  );
  expect(unmatched.map(({ name }) => name)).toEqual(['Ike Rowe']);
  await load(nflRosters('p2,Ike Rowe,2026,1,DET,ACT'));
  expect(await server().db.select().from(listings)).toMatchObject([
    {
      source: 'sheet',
      designation: 'reserve',
      reportedAt: Date.parse('2026-09-18T04:00Z'),
      replacementId: 'nfl-ike-rowe',
    },
  ]);
});
