import { endsAt, gameState, type Game } from '../league/game.ts';

/** A listed pick freezes when its game starts, and leaves if the game is called off before that. */
export function pickStage(game: Game, at: number): 'open' | 'frozen' | 'left' {
  const state = gameState(game, at);
  if (state === 'scheduled') return 'open';
  return state === 'postponed' && endsAt(game) < game.startAt ? 'left' : 'frozen';
}
