import { describe, expect, it } from 'vitest';
import { aliasesSheet, csv, nflPlayers, oddsSheet } from './files.ts';
import { loading } from './loading.ts';

const { load, lines } = loading();

const GAME = {
  start: '2026-09-13T17:00:00Z',
  home: 'GB',
  away: 'DET',
  updated: '2026-09-12T12:00:00Z',
};
const quoting = (...names: string[]) =>
  oddsSheet(GAME, ...names.map((name) => `player_receptions,Over,${name},-110,3.5`));
const matches = () =>
  lines('select p.name, listed_team_id from odds_names join players p on p.id = player_id');

/** Each is `name/team`, with a position after it unless he is a receiver. */
function squad(...players: string[]) {
  return nflPlayers(
    ...players.map((player, at) => {
      const [name, team, position = 'WR'] = player.split('/');
      return `p${at},${name},,,,${position},${team}`;
    }),
  );
}

describe('a name in an odds file', () => {
  it.each([
    ['Andre Lunde', ['André Lundé/DET'], 'André Lundé nfl-det'],
    ['T.J. Marsh Jr', ['TJ Marsh/DET'], 'TJ Marsh nfl-det'],
    ['ТЕО МАРШ', ['Тео Марш/DET', 'Айк Роу/DET'], 'Тео Марш nfl-det'],
    ['Wen Haoran', ['Haoran Wen/GB'], 'Haoran Wen nfl-gb'],
    ['Herb Marsh', ['Herbert Marsh/DET'], 'Herbert Marsh nfl-det'],
    ['Drew Marsh', ['Andrew Marsh/DET'], 'Andrew Marsh nfl-det'],
    ['Zonovan Knight', ['Bam Knight/DET'], 'Bam Knight nfl-det'],
    ['Teo Marsh', ['Teo Marsh/MIA', 'Teo Marsh/GB'], 'Teo Marsh nfl-gb'],
    ['Teo Marsh', ['Teo Marsh II/DET', 'Teo Marsh/GB'], 'Teo Marsh nfl-gb'],
    ['Teo Marsh', ['Teo Marsh/DET/LB', 'Teo Marsh/GB'], 'Teo Marsh nfl-gb'],
    ['Teo Marsh', ['Teo Marsh/MIA'], 'Teo Marsh nfl-mia'],
  ])('%s among %j is matched', async (name, players, expected) => {
    await load(quoting(name), squad(...players));
    expect(await matches()).toEqual([expected]);
  });

  it.each([
    ['Teo Marsh', ['Teo Marsh/MIA', 'Teo Marsh/BUF']],
    ['Teo Marsh', ['Teo Marsh/DET', 'Teo Marsh/GB']],
    ['Herb Marsh', ['Herbert Marsh/MIA']],
    ['Jalen Marsh', ['Jaylin Marsh/DET']],
  ])('%s among %j is reported, not guessed', async (name, players) => {
    const { unmatched } = await load(squad(...players), quoting(name));
    expect(unmatched).toEqual([{ sport: 'nfl', name, teamIds: ['nfl-det', 'nfl-gb'] }]);
  });

  it("is matched by a player's other first name, or by an alias in any order", async () => {
    await load(aliasesSheet('nfl,Rocket Rowe,Ike Rowe,'), quoting('Mateo Marsh', 'Rocket Rowe'));
    await load(nflPlayers('p1,Teo Marsh,Mateo,Marsh,,WR,DET', 'p2,Ike Rowe,,,,WR,GB'));
    expect(await matches()).toEqual(['Ike Rowe nfl-gb', 'Teo Marsh nfl-det']);
  });

  it("is settled between namesakes by an alias's team", async () => {
    await load(
      squad('Teo Marsh/DET', 'Teo Marsh/GB'),
      quoting('Teo Marsh'),
      aliasesSheet('nfl,Teo Marsh,Teo Marsh,GB'),
    );
    expect(await matches()).toEqual(['Teo Marsh nfl-gb']);
  });
});

describe('a typed player', () => {
  const games = csv('sport,date,away,home', 'nfl,2026-09-13,DET,GB', 'nfl,2026-09-20,DET,MIA');
  const typed = (...rows: string[]) =>
    csv('sport,date,team,player,rec', ...rows.map((row) => `nfl,2026-09-${row}`));
  const caught = () => lines('select player_id, rec from appearances');

  it("keeps his id and takes the publisher's name", async () => {
    const { files } = await load(games, typed('13,DET,Herb Marsh,3'), squad('Herbert Marsh/DET'));
    expect(files[1]?.newPlayers).toEqual(['Herb Marsh']);
    expect(await lines('select id, name from players')).toEqual(['nfl-herb-marsh Herbert Marsh']);
  });

  it('is merged by an alias, and his old id leads on', async () => {
    await load(
      games,
      squad('Ike Rowe/DET'),
      typed('13,DET,Rocket Rowe,3'),
      aliasesSheet('nfl,Rocket Rowe,Ike Rowe,'),
    );
    expect(await lines('select id, merged_into from players')).toEqual([
      'nfl-ike-rowe null',
      'nfl-rocket-rowe nfl-ike-rowe',
    ]);
    expect(await caught()).toEqual(['nfl-ike-rowe 3']);
  });

  it('is one man across a trade, and two when both play on one day', async () => {
    await load(
      games,
      typed('13,DET,Ike Rowe,1', '20,MIA,Ike Rowe,2', '13,DET,Teo Marsh,3', '13,GB,Teo Marsh,4'),
    );
    expect(await caught()).toEqual([
      'nfl-ike-rowe 1',
      'nfl-ike-rowe 2',
      'nfl-teo-marsh 3',
      'nfl-teo-marsh-2 4',
    ]);
  });

  it('is two men when two teams have him on alternate days', async () => {
    const days = [1, 2, 3, 4, 5, 6, 7, 8];
    const rows = days.map((day) => `nba,2026-12-0${day},${day % 2 ? 'BOS' : 'DET'},Al Pine,9`);
    await load(csv('sport,date,team,player,pts', ...rows));
    expect(await lines('select id from players')).toEqual(['nba-al-pine', 'nba-al-pine-2']);
  });

  it('is corrected by a later row under another spelling, and back again', async () => {
    await load(games, typed('13,DET,Ike Rowe Jr.,1'), typed('13,DET,ike rowe,2'));
    expect(await caught()).toEqual(['nfl-ike-rowe-jr 2']);
    await load(typed('13,DET,Ike Rowe Jr.,1'));
    expect(await caught()).toEqual(['nfl-ike-rowe-jr 1']);
  });

  it("never gets a team's id", async () => {
    await load(games, typed('13,DET,Det,1'));
    expect(await caught()).toEqual(['nfl-det-2 1']);
  });
});
