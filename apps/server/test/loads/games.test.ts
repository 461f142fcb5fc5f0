import { parquetWriteBuffer } from 'hyparquet-writer';
import { describe, expect, it } from 'vitest';
import { games } from '../../src/database/schema/league.ts';
import { catches, csv, nbaSchedule, nflGames, nflStats, oddsSheet } from './files.ts';
import { loading } from './loading.ts';

const { server, loader, save, load, lines } = loading();
const allGames = () => server().db.select().from(games).orderBy(games.id);

const SUNDAY = 'g1,2026,REG,15,2026-12-20,13:00,DET,,GB,,Home,3.5,47';

describe('a schedule', () => {
  it("gives football's Eastern start, and the spread in the books' sign", async () => {
    await load(
      nflGames(
        'g1,2026,WC,19,2027-01-16,09:30,LA,20,WAS,27,Neutral,3.5,47',
        'g0,2026,PRE,1,2026-08-09,13:00,DET,3,GB,7,Home,,',
      ),
    );
    expect(await allGames()).toMatchObject([
      {
        id: 'nfl-2027-01-16-lar-was',
        startAt: Date.parse('2027-01-16T14:30Z'),
        season: 2026,
        regularSeason: false,
        neutral: true,
        ending: 'final',
        homeSpread: -3.5,
      },
    ]);
  });

  it('leaves out All-Star games, keeps postponed ones without a score, and reads halves', async () => {
    const quarters = [20, 30, 25, 24, 11].map((points) => `{'period': 1, 'value': ${points}.0}`);
    const { files } = await load(
      nbaSchedule(
        `1,2026-12-17T01:30Z,2027,2,CC,TRUE,STATUS_FINAL,LA Clippers,104,Utah Jazz,110,"[${quarters.join('\n ')}]"`,
        '2,2026-12-18T01:30Z,2027,2,STD,FALSE,STATUS_POSTPONED,LA Clippers,0,Utah Jazz,0,',
        '3,2027-02-15T01:00Z,2027,2,ALLSTAR,FALSE,STATUS_FINAL,Team Moon,40,Team Sun,35,',
      ),
    );
    expect(files[0]?.skipped).toEqual({ 'of preseason or All-Star games': 1 });
    expect(await allGames()).toMatchObject([
      { day: '2026-12-16', regularSeason: false, homeFirstHalf: 50, homeSecondHalf: 49 },
      { day: '2026-12-17', regularSeason: true, ending: 'postponed', homeScore: null },
    ]);
  });

  it('puts a late game from a Parquet file on its Eastern day', async () => {
    const row = {
      id: 1,
      date: new Date('2027-01-08T03:30Z'),
      season: 2027,
      season_type: 2,
      neutral_site: false,
      status_type_name: 'STATUS_SCHEDULED',
      home_display_name: 'Utah Jazz',
      away_display_name: 'Miami Heat',
      home_score: 0,
      away_score: 0,
    };
    const columnData = Object.entries(row).map(([name, value]) => ({ name, data: [value] }));
    await loader().load([save(Buffer.from(parquetWriteBuffer({ columnData })))]);
    expect(await allGames()).toMatchObject([
      { id: 'nba-2027-01-07-mia-uta', startAt: row.date.getTime(), ending: null },
    ]);
  });

  it.each([[[0, 1, 2]], [[2, 1, 0]], [[0, 2, 1]]])(
    'leaves a moved game postponed, in the order %j',
    async (order) => {
      const files = [
        nflGames(SUNDAY),
        nflGames('g1,2026,REG,15,2026-12-22,19:00,DET,20,GB,17,Home,3.5,47'),
        nflStats(catches('p1,Teo Marsh', 15, 'DET', 60)),
      ];
      await load(...order.map((at) => files[at] ?? ''));
      expect(await lines('select day::text, ending from games')).toEqual([
        '2026-12-20 postponed',
        '2026-12-22 final',
      ]);
      expect(await lines('select game_id from appearances')).toEqual(['nfl-2026-12-22-det-gb']);
    },
  );
});

describe('a games sheet', () => {
  it('beats a publisher field by field, and its empty cells change nothing', async () => {
    const header = 'sport,date,away,home,home_spread,total';
    await load(
      csv(header, 'nfl,2026-12-20,Lions,Packers,-1,'),
      csv(header, 'nfl,2026-12-20,DET,GB,-2,'),
      csv(header, 'nfl,2026-12-20,DET,GB,,'),
      nflGames(SUNDAY),
    );
    expect(await allGames()).toMatchObject([{ homeSpread: -2, total: 47, timeKnown: true }]);
  });

  it('creates a game, with an assumed start and the season however it is written', async () => {
    const seasons = ['', '2026-27', '2026', '2027'];
    await load(
      csv(
        'sport,date,away,home,season',
        ...seasons.map((season, at) => `nba,2026-12-1${at},NY,BOS,${season}`),
      ),
    );
    expect(await lines('select season, time_known, count(*) from games group by 1, 2')).toEqual([
      '2027 false 4',
    ]);
  });

  it('keeps the time at which a result first came, through a correction', async () => {
    const result = (score: number) =>
      save(csv('sport,date,away,home,away_score,home_score', `nba,2026-12-18,NY,BOS,99,${score}`));
    await loader().load([result(101)], { loadedAt: 1000 });
    await loader().load([result(102)], { loadedAt: 2000 });
    expect(await allGames()).toMatchObject([
      { ending: 'final', endingLoadedAt: 1000, homeScore: 102 },
    ]);
  });

  it("does not hide a publisher's result behind a score typed during the game", async () => {
    await load(
      csv('sport,date,away,home,state,away_score,home_score', 'nfl,2026-12-20,DET,GB,live,7,3'),
    );
    expect(await allGames()).toMatchObject([{ ending: null }]);
    await load(nflGames(SUNDAY.replace('DET,,GB,', 'DET,20,GB,17')));
    expect(await allGames()).toMatchObject([{ ending: 'final', awayScore: 20, homeScore: 17 }]);
  });
});

describe('the game in an odds file', () => {
  const quoting = {
    home: 'Detroit Lions',
    away: 'Green Bay Packers',
    updated: '2026-12-18T12:00:00Z',
  };
  const spreads = (start: string) =>
    oddsSheet(
      { ...quoting, start },
      'spreads,Detroit Lions,,-110,-2.5',
      'spreads,Green Bay Packers,,-110,2.5',
      'player_receptions,Over,Teo Marsh,100,3.5',
    );
  const quotedGames = () =>
    lines('select game_id from odds_boards union select game_id from odds_names');

  it('is the same at a neutral site with home and away swapped', async () => {
    await load(spreads('2026-12-20T18:03:00Z'), nflGames(SUNDAY.replace('Home,3.5', 'Neutral,')));
    expect(await allGames()).toMatchObject([
      { homeId: 'nfl-gb', homeSpread: 2.5, startAt: Date.parse('2026-12-20T18:00Z') },
    ]);
  });

  it.each(['12/20/2026', '2026-12-19T21:30:00Z'])(
    "is that week's game when it starts on %s",
    async (start) => {
      await load(nflGames(SUNDAY), spreads(start));
      expect(await lines('select id from games')).toEqual(['nfl-2026-12-20-det-gb']);
      expect(await quotedGames()).toEqual(['nfl-2026-12-20-det-gb']);
    },
  );

  it('follows the schedule, whenever that arrives or changes', async () => {
    await load(spreads('2026-12-21T23:00:00Z'), nflGames(SUNDAY));
    expect(await quotedGames()).toEqual(['nfl-2026-12-20-det-gb']);
    expect(await lines('select id from games')).toEqual(await quotedGames());
    await load(csv('sport,date,away,home,state', 'nfl,2026-12-20,DET,GB,postponed'));
    expect(await quotedGames()).toEqual(['nfl-2026-12-21-det-gb']);
    expect(await lines('select id from games where ending is null')).toEqual(await quotedGames());
  });

  it('is another game on the next basketball day, but not just past midnight', async () => {
    const total = (start: string) =>
      oddsSheet(
        { ...quoting, home: 'Utah Jazz', away: 'Miami Heat', start },
        'totals,Over,,-110,220.5',
      );
    await load(
      csv('sport,date,away,home,time', 'nba,2026-12-18,MIA,UTA,22:30'),
      total('2026-12-19T05:10:00Z'),
    );
    expect(await allGames()).toMatchObject([{ day: '2026-12-18', total: 220.5 }]);
    await load(total('2026-12-20T02:00:00Z'));
    expect(await allGames()).toMatchObject([{ day: '2026-12-18' }, { day: '2026-12-19' }]);
  });

  it('takes its sport from the schedule just before it in the same load', async () => {
    const cities = { ...quoting, home: 'Atlanta', away: 'Miami', start: '2026-12-18 19:30' };
    await load(
      csv('sport,date,away,home', 'nba,2026-12-18,MIA,ATL'),
      oddsSheet(cities, 'totals,Over,,-110,220.5'),
    );
    expect(await allGames()).toMatchObject([{ id: 'nba-2026-12-18-atl-mia', total: 220.5 }]);
  });
});
