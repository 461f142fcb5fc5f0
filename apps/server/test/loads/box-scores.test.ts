import { describe, expect, it } from 'vitest';
import { catches, csv, nbaBox, nflGames, nflPlayers, nflSnaps, nflStats } from './files.ts';
import { loading } from './loading.ts';

const { load, lines } = loading();

const GAMES = nflGames(
  'g1,2026,REG,1,2026-09-13,13:00,DET,20,GB,17,Home,,',
  'g2,2026,REG,2,2026-09-20,13:00,CHI,10,MIN,13,Home,,',
);
const TEO = 'p1,Teo Marsh';
const IKE = 'p2,Ike Rowe';

describe('football', () => {
  const players = nflPlayers(
    'p1,Teo Marsh,Mateo,Marsh,MarsTe00,WR,DET',
    'p2,Ike Rowe,Isaac,Rowe,,WR,GB',
  );
  const snaps = nflSnaps(
    'MarsTe00,T. Marsh-Lee,WR,2026,1,DET,10,0,2',
    'RoweIk00,Ike Rowe,WR,2026,1,GB,0,0,4',
  );
  const rows = () => lines('select player_id, played, published, usage, rec_yds from appearances');

  it('counts snaps without a stat row as zeros, once a stat file covers the game', async () => {
    await load(GAMES, snaps, players);
    expect(await rows()).toEqual([
      'nfl-ike-rowe true false 0 null',
      'nfl-teo-marsh true false 10 null',
    ]);
    await load(nflStats(catches(IKE, 1, 'GB', 30)));
    expect(await rows()).toEqual(['nfl-ike-rowe true true 0 30', 'nfl-teo-marsh true true 10 0']);
  });

  it('has a full box score only with stats and snaps for both teams', async () => {
    await load(GAMES, players, nflStats(catches(TEO, 1, 'DET', 60), catches(IKE, 1, 'GB', 30)));
    expect(await lines('select id from games where full_box')).toEqual([]);
    await load(snaps);
    expect(await lines('select id from games where full_box')).toEqual(['nfl-2026-09-13-det-gb']);
  });

  it('counts every touchdown scored and none thrown, and skips rows with no player', async () => {
    const { files } = await load(
      GAMES,
      nflStats('p1,Teo Marsh,FB,2026,1,DET,1,5,1,9,2,30,4,1', ',,,2026,1,,0,0,0,0,0,0,0,0'),
    );
    expect(await lines('select position, td, pass_td from appearances')).toEqual(['RB 4 4']);
    expect(files[1]?.skipped).toEqual({ 'with no player': 1 });
  });

  it("takes a publisher's corrections, dropped rows too", async () => {
    await load(GAMES, nflStats(catches(TEO, 1, 'DET', 60), catches(IKE, 1, 'DET', 5)));
    const { files } = await load(nflStats(catches(TEO, 1, 'DET', 60, 1)));
    expect(files).toMatchObject([{ added: 0, changed: 1, removed: 1 }]);
    expect(await lines('select player_id, td from appearances')).toEqual(['nfl-teo-marsh 1']);
  });

  it('keeps the rest of the team when a file holds only an excerpt', async () => {
    const team = [TEO, IKE, 'p3,Sol Dunn'].map((who) => catches(who, 1, 'DET', 10));
    await load(GAMES, nflStats(...team), nflStats(catches(TEO, 1, 'DET', 20)));
    expect(await lines('select rec_yds from appearances')).toEqual(['10', '10', '20']);
  });

  it('keeps the team that a traded player had on the day', async () => {
    await load(GAMES, nflStats(catches(TEO, 1, 'DET', 60)), nflStats(catches(TEO, 2, 'MIN', 70)));
    await load(nflPlayers('p1,Teo Marsh,,,,WR,MIN'));
    expect(await lines('select team_id, rec_yds from appearances')).toEqual([
      'nfl-det 60',
      'nfl-min 70',
    ]);
  });
});

describe('basketball', () => {
  it('goes by minutes for who played, and takes the result from the box score', async () => {
    const game = '2027,2,2026-12-18,NY,GS,away,99,101';
    await load(
      nbaBox(
        `1,Dario Pell,PG,${game},FALSE,0,0,0,0,0`,
        `2,Omar Voss,PF,${game},FALSE,NA,0,0,0,0`,
        `3,Lev Adler,C,${game},TRUE,NA,NA,NA,NA,NA`,
      ),
    );
    expect(await lines('select player_id, position, played, pts from appearances')).toEqual([
      'nba-dario-pell G true 0',
      'nba-lev-adler C false null',
      'nba-omar-voss F false null',
    ]);
    expect(await lines('select ending, home_id, home_score from games')).toEqual([
      'final nba-gsw 101',
    ]);
  });
});

describe('a typed row', () => {
  const typed = (...rows: string[]) =>
    csv('sport,date,team,player,rec_yds,td,played', ...rows.map((row) => `nfl,2026-09-13,${row}`));

  it('speaks for its own cells alone, over a publisher', async () => {
    await load(
      GAMES,
      typed('DET,Teo Marsh,65,,', 'DET,New Man,12,,'),
      typed('DET,Teo Marsh,,1,'),
      nflStats(catches(TEO, 1, 'DET', 60)),
    );
    expect(await lines('select player_id, rec, rec_yds, td from appearances')).toEqual([
      'nfl-new-man null 12 null',
      'nfl-teo-marsh 4 65 1',
    ]);
  });

  it('can say that he did not play, even under the other team', async () => {
    await load(GAMES, nflStats(catches(TEO, 1, 'DET', 60)), typed('GB,Teo Marsh,,,no'));
    expect(await lines('select played, rec_yds from appearances')).toEqual(['false null']);
  });

  it('waits for its game, and does not end it', async () => {
    const { waiting } = await load(typed('DET,Teo Marsh,65,,'));
    expect(waiting).toEqual([{ teamId: 'nfl-det', slot: '2026-09-13', rows: 1 }]);
    expect((await load(csv('sport,date,away,home', 'nfl,2026-09-13,DET,GB'))).waiting).toEqual([]);
    expect(await lines('select rec_yds, ending from appearances, games')).toEqual(['65 null']);
  });
});
