import type { ResponseOf } from '@overline/core/api/call';
import type { GameSide, getGame } from '@overline/core/api/games';
import { depthChart } from '@overline/core/league/depth';
import { gameState, involves, type Game } from '@overline/core/league/game';
import type { League } from '@overline/core/league/league';
import { pointsByPeriod, pointsByType } from '@overline/core/league/team-form';
import type { GameQuotes } from '@overline/core/odds/quotes';
import { logEntry } from '@overline/core/samples/log';
import { sportOfId } from '@overline/core/sports';
import { ApiError } from '../http/api-error.ts';
import { teamInjuries } from '../injuries/injuries.view.ts';
import { offersOn, pricedPlayer } from '../league/offers.ts';
import { readGameQuotes, readSubjectBoards } from '../league/read-quotes.ts';
import { readTotals } from '../league/read-totals.ts';
import type { Snapshot } from '../league/snapshots.ts';
import { matchupView } from './matchup.ts';
import { readTeamOdds } from './team-odds.ts';

/** Enough for a whole basketball season with its playoffs. */
const TEAM_LOG_GAMES = 115;
const MEETINGS = 5;
const PLAYERS_WITHOUT_LINES = 8;

function playersOf(league: League, teamId: string, quotes: GameQuotes | undefined) {
  const chart = depthChart(league, teamId);
  const quoted = [...(quotes?.keys() ?? [])].flatMap((id) => league.player(id) ?? []);
  const all = new Set([...chart, ...quoted.filter((player) => league.teamOf(player) === teamId)]);
  const players = [...all].map((player) => pricedPlayer(league, player, quotes));
  const priced = players.filter(({ lines }) => lines.length);
  return priced.length ? priced : players.slice(0, PLAYERS_WITHOUT_LINES);
}

export async function gameView(
  snapshot: Snapshot,
  id: string,
): Promise<ResponseOf<typeof getGame>> {
  const sport = sportOfId(id);
  const league = sport && (await snapshot.league(sport));
  const game = league?.schedule.game(id);
  if (!league || !game) throw new ApiError('not_found', 'No game has that id.');
  const { schedule } = league;
  const state = gameState(game, snapshot.at);
  const over = state === 'final' || state === 'postponed';
  const averages = over ? { season: game.season, lastSeason: false } : schedule.averagesSeason();
  const earlier = (other: Game) => other.startAt < game.startAt;
  const seasonOf = (teamId: string) =>
    schedule.resultsOf(teamId).filter(({ season }) => season === averages.season);

  const teamIds = [game.homeId, game.awayId];
  const subjects = teamIds.map((subjectId) => ({ game, subjectId }));
  const boards = await readSubjectBoards(snapshot, subjects, { withPast: true });
  const quotes = await readGameQuotes(snapshot, state === 'scheduled' ? [game] : [], {
    alternates: false,
  });
  const totals = await readTotals(snapshot.tx, teamIds.flatMap(seasonOf));
  const odds = await readTeamOdds(snapshot, league);

  const side = (teamId: string): GameSide => ({
    teamId,
    games: schedule
      .resultsOf(teamId)
      .filter(earlier)
      .slice(0, TEAM_LOG_GAMES)
      .map((result) => logEntry(result, teamId)),
    pointsByPeriod: pointsByPeriod(seasonOf(teamId), teamId),
    pointsByType: pointsByType(seasonOf(teamId), teamId, totals),
    offers: offersOn(game, teamId, boards[teamIds.indexOf(teamId)] ?? [], snapshot.at),
    injuries: over ? [] : teamInjuries(league, teamId),
    players: playersOf(league, teamId, quotes.get(game.id)),
  });
  return {
    updatedAt: snapshot.updatedAt(sport),
    game: matchupView(league, odds, game),
    averages,
    home: side(game.homeId),
    away: side(game.awayId),
    meetings: schedule
      .resultsOf(game.homeId)
      .filter((result) => earlier(result) && involves(result, game.awayId))
      .slice(0, MEETINGS)
      .map((result) => matchupView(league, odds, result)),
  };
}
