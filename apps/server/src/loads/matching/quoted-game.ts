import { compareKeys } from '@overline/core/collections';
import { gameId } from '@overline/core/league/game';
import type { Sport } from '@overline/core/sports';
import { addDays, HOUR } from '@overline/core/time';
import type { GameRecord } from '../records.ts';
import { gameInId } from './game-in-id.ts';

const NEAR_DAYS: Record<Sport, number[]> = { nfl: [-3, -2, -1, 0, 1, 2, 3], nba: [-1, 0, 1] };
const NEAR_START = 6 * HOUR;

/** The ids that the same two teams' game would have on this day and those around it. */
export function idsAround(sport: Sport, id: string): string[] {
  const { day, teamIds } = gameInId(id);
  return NEAR_DAYS[sport].map((days) => gameId(sport, addDays(day, days), teamIds));
}

/**
 * The game that an odds file means, given what other sources say of the games around it.
 * It is the one on the file's own day, unless no other source has that one and the start has
 * only slipped over midnight, or a football schedule has that week's game on another day.
 */
export function meantGame(quoted: GameRecord, around: readonly GameRecord[]): string {
  if (around.some((other) => other.gameId === quoted.gameId)) return quoted.gameId;
  const isOff = (id: string) =>
    around.some((own) => own.gameId === id && own.facts.state === 'postponed');
  const startsNear = ({ facts }: GameRecord) =>
    Math.abs((facts.startAt ?? NaN) - (quoted.facts.startAt ?? NaN)) <= NEAR_START;
  const [meant] = around
    .filter((other) => !isOff(other.gameId) && (other.week !== null || startsNear(other)))
    .map((other) => other.gameId)
    .sort(compareKeys);
  return meant ?? quoted.gameId;
}
