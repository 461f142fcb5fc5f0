import { judge } from '@overline/core/samples/hit-rate';
import type { LogEntry } from '@overline/core/samples/log';
import type { Translate } from '../locales/translate';
import { numberFormats } from './numbers';

export type Score = Pick<LogEntry, 'teamScore' | 'opponentScore'>;

const RESULTS = { hit: 'win', miss: 'loss', push: 'tie' } as const;

export function resultOf({ teamScore, opponentScore }: Score) {
  const margin = (teamScore ?? 0) - (opponentScore ?? 0);
  return RESULTS[judge(margin, { market: 'moneyline', side: 'yes', line: 0 })];
}

/** "118–109", the team's own points first. */
export function scoreOf({ teamScore, opponentScore }: Score): string {
  return [teamScore, opponentScore].map(numberFormats.line).join('–');
}

/** "W 118–109", or nothing for a game without a score. */
export function resultText(t: Translate, game: Score): string | null {
  if (game.teamScore === null || game.opponentScore === null) return null;
  return `${t(`results.${resultOf(game)}.short`)} ${scoreOf(game)}`;
}
