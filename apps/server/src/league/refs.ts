import type { GameRef, Injury, PlayerRef } from '@overline/core/api/common';
import { listingDay } from '@overline/core/league/availability';
import { fillIn } from '@overline/core/league/depth';
import { gameState, type Game } from '@overline/core/league/game';
import type { League } from '@overline/core/league/league';
import { STATUS_OF, type Player } from '@overline/core/league/player';
import type { Outcome } from '@overline/core/markets';
import { isoMoment } from '@overline/core/time';

// How the API shows the things that many replies mention.

export function gameRef({ schedule }: League, game: Game): GameRef {
  const { id, sport, day, startAt, timeKnown, homeId, awayId, neutral } = game;
  const state = gameState(game, schedule.at);
  const { homeScore = null, awayScore = null } = state === 'final' ? game : {};
  const teams = { homeId, awayId, neutral, homeScore, awayScore };
  return { id, sport, day, startAt: isoMoment(startAt), timeKnown, state, ...teams };
}

export function playerRef(league: League, player: Player): PlayerRef {
  const { id, sport, name, position } = player;
  return { id, sport, name, position, teamId: league.teamOf(player), status: league.statusOf(id) };
}

/** The game that a team is playing, or else its next. */
export function currentGameRef(league: League, teamId: string | null): GameRef | null {
  const game = teamId && league.schedule.currentGame(teamId);
  return game ? gameRef(league, game) : null;
}

/** An outcome with its game and its player or team. */
export function outcomeRef(league: League, { gameId, subjectId, market, side, line }: Outcome) {
  const player = league.player(subjectId);
  return {
    gameId,
    subjectId: league.subjectId(subjectId),
    name: league.subjectName(subjectId),
    market,
    side,
    line,
    game: gameRef(league, league.schedule.knownGame(gameId)),
    player: player ? playerRef(league, player) : null,
  };
}

export function injuryOf(league: League, player: Player): Injury | null {
  const listing = league.availability.shownListing(player.id);
  if (!listing || STATUS_OF[listing.designation] === 'active') return null;
  const replacement = fillIn(league, player);
  return {
    player: playerRef(league, player),
    designation: listing.designation,
    note: listing.note,
    day: listingDay(listing),
    dated: listing.reportedAt !== null,
    replacement: replacement ? playerRef(league, replacement) : null,
  };
}
