import { gameId } from '@overline/core/league/game';
import { foldName } from '@overline/core/names';
import { seasonOfDay, type Sport } from '@overline/core/sports';
import { addDays, easternDay } from '@overline/core/time';
import { raiseVersion } from '../../src/database/data-version.ts';
import type { Db } from '../../src/database/database.ts';
import { appearances, games, listings, players } from '../../src/database/schema/league.ts';
import { oddsBoards, oddsNames } from '../../src/database/schema/odds.ts';

/** Small factories that write one sport's facts as a load leaves them. Writing again replaces. */
export function leagueFactory(db: Db, sport: Sport) {
  const team = (abbr: string) => `${sport}-${abbr.toLowerCase()}`;

  async function put(table: any, target: any[], row: any, topic: 'league' | 'odds' = 'league') {
    await db.insert(table).values(row).onConflictDoUpdate({ target, set: row });
    await raiseVersion(db, sport, topic);
    return row;
  }

  /** `game('BOS@NYK', '2026-01-10T00:30Z', { score: [101, 99] })`, the away team first. */
  function game(teams: string, start: string, { score, ...fields }: any = {}) {
    const [awayId, homeId] = teams.split('@').map(team) as [string, string];
    const startAt = Date.parse(start);
    const day = easternDay(startAt);
    return put(games, [games.id], {
      id: gameId(sport, day, [awayId, homeId]),
      ...{ sport, day, startAt, awayId, homeId, season: seasonOfDay(sport, day) },
      ...{ timeKnown: true, regularSeason: true, neutral: false, fullBox: false },
      ...(score && { ending: 'final', awayScore: score[0], homeScore: score[1] }),
      ...fields,
    });
  }

  function player(name: string, position = sport === 'nba' ? 'G' : 'WR') {
    const id = `${sport}-${foldName(name).replaceAll(' ', '-')}`;
    return put(players, [players.id], { id, sport, name, position });
  }

  function box(who: any, where: any, teamAbbr: string, fields: any) {
    return put(appearances, [appearances.playerId, appearances.gameId], {
      ...{ playerId: who.id, gameId: where.id, teamId: team(teamAbbr), position: who.position },
      ...{ played: true, published: true, usage: 30, ...fields },
    });
  }

  /** One final game a day up to `lastDay`, with the player on the away team. Rows are newest first. */
  async function history(who: any, teams: string, lastDay: string, rows: any[]) {
    for (const [back, row] of rows.entries()) {
      const played = await game(teams, `${addDays(lastDay, -back)}T18:00Z`, { score: [100, 90] });
      await box(who, played, teams.split('@')[0]!, row);
    }
  }

  /** `lines` maps a player's or team's id (or 'game' for a total) to [line, over, under] lists. */
  async function board(where: any, market: string, updated: string, lines: any, fields: any = {}) {
    for (const name of Object.keys(lines)) {
      await put(
        oddsNames,
        [oddsNames.gameId, oddsNames.name],
        { gameId: where.id, name, playerId: name },
        'odds',
      );
    }
    const { gameId, alternate, book, updatedAt } = oddsBoards;
    const row = {
      ...{ gameId: where.id, market, lines, updatedAt: Date.parse(updated), loadedAt: Date.now() },
      ...{ book: 'Harbor', alternate: false, ...fields },
    };
    return put(oddsBoards, [gameId, oddsBoards.market, alternate, book, updatedAt], row, 'odds');
  }

  async function listing(
    who: any,
    teamAbbr: string,
    forDay: string,
    designation: any,
    fields = {},
  ) {
    const row = { sport, playerId: who.id, teamId: team(teamAbbr), forDay, designation };
    await db.insert(listings).values({ ...row, source: 'report', ...fields });
    await raiseVersion(db, sport, 'league');
  }

  return { team, game, player, box, history, board, listing };
}
