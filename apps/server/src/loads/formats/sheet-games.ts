import { seasonOfDay, type Sport } from '@overline/core/sports';
import { easternMoment } from '@overline/core/time';
import { filled, optional, refuse } from '../cells/columns.ts';
import { clockTime, day } from '../cells/dates.ts';
import { count, decimal, line } from '../cells/numbers.ts';
import { flag, oneOf, pairing, sport, teamId, text } from '../cells/words.ts';
import { FileFault } from '../files/file-fault.ts';
import { defineFormat } from './format.ts';

const state = oneOf({
  open: ['scheduled', 'upcoming', 'live', 'in progress'],
  final: ['final', 'f', 'final ot', 'f ot', 'finished', 'completed'],
  postponed: ['postponed', 'ppd', 'cancelled', 'canceled'],
});

/** Nothing starts before nine in the morning, so "7:30" is more likely a slip than a 24-hour time. */
function startTime(cell: string): string | undefined {
  if (/^tb[ad]$/i.test(cell)) return undefined;
  if (!/^[1-8]:\d\d$/.test(cell)) return clockTime(cell);
  throw new FileFault(`"${cell}" is ambiguous; add AM or PM, or use the 24-hour clock`);
}

/** "2025-26", or one year: a basketball season goes by either of its two. */
function seasonNumber(league: Sport, date: string, written: string): number {
  const [, first, second] = /^(\d{4})(?:\.0|\s?[-–/]\s?(\d{2}|\d{4}))?$/.exec(written) ?? [];
  const [year, usual] = [Number(first), seasonOfDay(league, date)];
  const season = league === 'nba' && (second || year === usual - 1) ? year + 1 : year;
  return Math.abs(season - usual) <= 1 ? season : refuse(written, `a season that ${date} is in`);
}

export const sheetGames = defineFormat({
  kind: 'games sheet',
  typed: true,
  columns: {
    sport: filled(sport),
    date: filled(day),
    away: filled(text),
    home: filled(text),
    time: optional(startTime),
    season: optional(text),
    state: optional(state),
    neutral: optional(flag),
    away_score: optional(count),
    home_score: optional(count),
    home_spread: optional(line),
    total: optional(decimal(0, 999)),
    away_h1: optional(count),
    away_h2: optional(count),
    home_h1: optional(count),
    home_h2: optional(count),
  },
  read(row, found) {
    const hasScores = row.home_score !== undefined && row.away_score !== undefined;
    // The score of a game in play must not outrank the final one that a publisher brings.
    const isResult = !row.state || row.state === 'final';
    found.game('sheet', {
      sport: row.sport,
      day: row.date,
      ...pairing(teamId(row.sport, row.home), teamId(row.sport, row.away)),
      startAt: row.time ? easternMoment(row.date, row.time) : undefined,
      season: row.season ? seasonNumber(row.sport, row.date, row.season) : undefined,
      neutral: row.neutral,
      state: row.state ?? (hasScores ? 'final' : undefined),
      homeScore: isResult ? row.home_score : undefined,
      awayScore: isResult ? row.away_score : undefined,
      homeFirstHalf: row.home_h1,
      homeSecondHalf: row.home_h2,
      awayFirstHalf: row.away_h1,
      awaySecondHalf: row.away_h2,
      homeSpread: row.home_spread,
      total: row.total,
    });
  },
});
