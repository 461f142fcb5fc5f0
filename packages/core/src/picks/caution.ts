import { starters } from '../league/depth.ts';
import { involves } from '../league/game.ts';
import type { League } from '../league/league.ts';
import type { Player } from '../league/player.ts';
import { mean, median } from '../numbers.ts';
import { WINDOW_SIZES, windowValues } from '../samples/sample.ts';
import type { Candidate } from './candidates.ts';

/** Why a player's history may mislead this time. */
export type Caution =
  | { kind: 'starter_out'; name: string }
  | { kind: 'far_line'; usual: number }
  | { kind: 'new_team' }
  | { kind: 'questionable' }
  | { kind: 'few_games'; games: number };

const FAR_LINE = { leastGap: 1.5, leastShare: 0.35 };

/** A starter who is out, and was still playing when most of this history was made. */
function missingStarter(league: League, player: Player, { game }: Candidate): Player | undefined {
  const teamId = league.teamOf(player);
  const since = league.recentGames(player.id).at(-1)?.game.day ?? '';
  if (!teamId || !player.position) return undefined;
  return starters(league, teamId).find(
    ({ id, position }) =>
      position === player.position &&
      league.availability.isRuledOut(id, game) &&
      (league.lastPlayedOn(id) ?? '') >= since,
  );
}

/** Far is over a third away from his median, and further than his games usually stray. */
function isFar(line: number, usual: number, values: readonly number[]): boolean {
  const gap = Math.abs(line - usual);
  const stray = mean(values.map((value) => Math.abs(value - usual))) ?? 0;
  return gap >= Math.max(FAR_LINE.leastGap, FAR_LINE.leastShare * Math.max(line, usual), stray);
}

/** The one reason that matters most, if there is any. */
export function cautionFor(league: League, candidate: Candidate): Caution | null {
  const { game, line, history, subjectId } = candidate;
  const player = league.player(subjectId);
  if (!player) return null;

  const starter = missingStarter(league, player, candidate);
  if (starter) return { kind: 'starter_out', name: starter.name };

  const team = league.teamOf(player);
  const elsewhere = ({ teamId }: { teamId: string }) => teamId !== team || !involves(game, teamId);
  if (league.recentGames(player.id).some(elsewhere)) return { kind: 'new_team' };

  const values = windowValues(history, 'l10');
  const usual = median(values);
  if (usual !== null && isFar(line, usual, values)) return { kind: 'far_line', usual };

  if (league.availability.designationFor(player.id, game) === 'questionable') {
    return { kind: 'questionable' };
  }
  return values.length < WINDOW_SIZES.l10 ? { kind: 'few_games', games: values.length } : null;
}
