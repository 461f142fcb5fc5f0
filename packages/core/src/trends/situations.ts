import { gameState, opponentOf, spreadFor, venueOf, type Game } from '../league/game.ts';
import { logEntry, marketValue } from '../samples/log.ts';
import type { Sport } from '../sports.ts';
import { teamById } from '../teams/teams.ts';
import { daysBetween } from '../time.ts';

/** From the broadest to the narrowest, which is how equal trends are chosen between. */
export const SITUATIONS = [
  'all',
  'home',
  'road',
  'favorite',
  'underdog',
  'home_favorite',
  'road_underdog',
  'after_win',
  'after_loss',
  'division',
  'opponent',
  'short_rest',
  'long_rest',
] as const;
export type Situation = (typeof SITUATIONS)[number];

/** In days from one game to the next: a back-to-back is 1, and three days off is 4. */
const REST: Record<Sport, { short: number; long: number }> = {
  nba: { short: 1, long: 4 },
  nfl: { short: 5, long: 9 },
};

export interface Occasion {
  game: Game;
  previous: Game | undefined;
  homeSpread: number | null;
}

/** Which situations describe a team's game. `nextOpponentId` is whom "this opponent" means. */
export function situationsOf(
  { game, previous, homeSpread }: Occasion,
  { teamId, nextOpponentId, at }: { teamId: string; nextOpponentId: string; at: number },
): Record<Situation, boolean> {
  const venue = venueOf(game, teamId);
  const opponentId = opponentOf(game, teamId);
  const spread = spreadFor(game, teamId, homeSpread) ?? 0;
  const decided = previous && gameState(previous, at) === 'final';
  const lastMargin = decided ? (marketValue('moneyline', logEntry(previous, teamId)) ?? 0) : 0;
  const rest = previous && daysBetween(previous.day, game.day);
  return {
    all: true,
    home: venue === 'home',
    road: venue === 'away',
    favorite: spread < 0,
    underdog: spread > 0,
    home_favorite: venue === 'home' && spread < 0,
    road_underdog: venue === 'away' && spread > 0,
    after_win: lastMargin > 0,
    after_loss: lastMargin < 0,
    division: teamById(teamId).division === teamById(opponentId).division,
    opponent: opponentId === nextOpponentId,
    short_rest: rest !== undefined && rest <= REST[game.sport].short,
    long_rest: rest !== undefined && rest >= REST[game.sport].long,
  };
}
