import type { ResponseOf } from '@overline/core/api/call';
import type { getPlayer } from '@overline/core/api/players';
import { involves, opponentOf, type Game } from '@overline/core/league/game';
import type { League } from '@overline/core/league/league';
import type { Player } from '@overline/core/league/player';
import { playerMarkets } from '@overline/core/markets';
import { isPosition, sportOfId } from '@overline/core/sports';
import { readDefenseTable } from '../defense/defense-table.ts';
import { ApiError } from '../http/api-error.ts';
import { offersOn } from '../league/offers.ts';
import { readSubjectBoards } from '../league/read-quotes.ts';
import { gameRef, injuryOf, playerRef } from '../league/refs.ts';
import type { Snapshot } from '../league/snapshots.ts';
import { readGamesAndTeammates } from './teammates.ts';

type PlayerView = ResponseOf<typeof getPlayer>;

/** His team's next game; but books know of a trade before any box score does, so theirs counts. */
async function readNextGame(snapshot: Snapshot, league: League, player: Player) {
  const { schedule } = league;
  const teamId = league.teamOf(player);
  const own = schedule.nextGame(teamId ?? '');
  const others = schedule.weekAhead().filter((game) => !involves(game, teamId));
  const subjects = (own ? [own, ...others] : others).map((game) => ({
    game,
    subjectId: player.id,
  }));
  const boards = await readSubjectBoards(snapshot, subjects, { withPast: true });
  for (const [index, { game }] of subjects.entries()) {
    const offers = offersOn(game, player.id, boards[index] ?? [], snapshot.at);
    if (offers.length) return { game, offers };
  }
  return { game: schedule.currentGame(teamId ?? ''), offers: [] };
}

async function readMatchup(snapshot: Snapshot, league: League, player: Player, game: Game) {
  const { sport, position } = player;
  const ownTeam = league.teamOf(player);
  if (!ownTeam || !involves(game, ownTeam) || !isPosition(sport, position)) return null;
  const teamId = opponentOf(game, ownTeam);
  const { ranks, ...season } = await readDefenseTable(snapshot, league);
  const allowed = playerMarkets(sport).flatMap((market) => {
    const table = ranks(position, market);
    const row = table.find((rank) => rank.teamId === teamId);
    return row ? [{ market, avgAllowed: row.avgAllowed, rank: row.rank, of: table.length }] : [];
  });
  return { ...season, teamId, allowed };
}

export async function playerView(snapshot: Snapshot, id: string): Promise<PlayerView> {
  const sport = sportOfId(id);
  const league = sport && (await snapshot.league(sport));
  const player = league?.player(id);
  if (!league || !player) throw new ApiError('not_found', 'No player has that id.');
  const { games, teammates } = await readGamesAndTeammates(snapshot, league, player);
  const { game, offers } = await readNextGame(snapshot, league, player);
  return {
    updatedAt: snapshot.updatedAt(sport),
    player: playerRef(league, player),
    injury: injuryOf(league, player),
    season: (game ?? games[0] ?? league.schedule.averagesSeason()).season,
    nextGame: game ? gameRef(league, game) : null,
    games,
    teammates,
    offers,
    matchup: game ? await readMatchup(snapshot, league, player, game) : null,
  };
}
