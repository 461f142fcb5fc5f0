import { gameState, type Game } from '../league/game.ts';
import type { Appearance } from '../league/player.ts';
import { isTeamMarket, type Outcome } from '../markets.ts';
import { judge } from '../samples/hit-rate.ts';
import { logEntry, marketValue, statValue } from '../samples/log.ts';
import { HOUR } from '../time.ts';

export const PICK_STATES = ['pending', 'hit', 'miss', 'void'] as const;
export type PickState = (typeof PICK_STATES)[number];

export const VOID_REASONS = ['push', 'did_not_play', 'postponed', 'no_data'] as const;
export type VoidReason = (typeof VOID_REASONS)[number];

export interface Grade {
  state: PickState;
  /** The player's figure, the team's margin or the game's total. */
  actual: number | null;
  voidReason: VoidReason | null;
}

export interface Evidence {
  game: Game;
  /** The player's box-score row, if he has one. */
  row?: Pick<Appearance, 'played' | 'stats'>;
  /** Whether he was listed out for this game. */
  listedOut: boolean;
}

/** Counted from the game's start. */
export const WAIT_FOR_DATA = 72 * HOUR;

const PENDING: Grade = { state: 'pending', actual: null, voidReason: null };

function voided(voidReason: VoidReason, actual: number | null = null): Grade {
  return { state: 'void', actual, voidReason };
}

export function grade(outcome: Outcome, { game, row, listedOut }: Evidence, at: number): Grade {
  const state = gameState(game, at);
  if (state === 'postponed') return voided('postponed');
  const unknown = at >= game.startAt + WAIT_FOR_DATA ? voided('no_data') : PENDING;
  if (state !== 'final') return unknown;

  const { market, subjectId } = outcome;
  const onTeam = isTeamMarket(market);
  if (!onTeam && (row ? !row.played : listedOut || game.fullBox)) return voided('did_not_play');
  const actual = onTeam
    ? marketValue(market, logEntry(game, subjectId))
    : statValue(market, row?.stats ?? {});
  if (actual === null) return unknown;

  const verdict = judge(actual, outcome);
  return verdict === 'push' ? voided('push', actual) : { state: verdict, actual, voidReason: null };
}
