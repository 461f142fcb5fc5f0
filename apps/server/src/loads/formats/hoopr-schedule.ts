import { sum } from '@overline/core/numbers';
import { filled, optional, present } from '../cells/columns.ts';
import { dayAndTime } from '../cells/dates.ts';
import { count } from '../cells/numbers.ts';
import { flag, pairing, text } from '../cells/words.ts';
import type { GameFacts } from '../records.ts';
import { defineFormat } from './format.ts';
import { counts, espnKey, leagueTeam, REGULAR_SEASON, SEASON } from './hoopr.ts';
import { SKIPS } from './skips.ts';

const CUP_FINAL = 'CC';

function state(status: string): GameFacts['state'] {
  if (/final/i.test(status)) return 'final';
  return /postponed|cancel/i.test(status) ? 'postponed' : 'open';
}

/** Quarter scores come as Python text: "[{'period': 1, 'value': 22.0} ...]". */
function halves(cell: string): number[] {
  const periods = [...cell.matchAll(/['"]value['"]:\s*(\d+)/g)].map(([, points]) => Number(points));
  return periods.length < 4 ? [] : [sum(periods.slice(0, 2)), sum(periods.slice(2, 4))];
}

export const hooprSchedule = defineFormat({
  kind: 'hoopR schedule',
  columns: {
    ...SEASON,
    id: filled(espnKey, 'game_id'),
    date: filled(dayAndTime, 'start_date'),
    neutral_site: present(flag),
    status_type_name: filled(state),
    home_display_name: present(leagueTeam, 'home_abbreviation'),
    away_display_name: present(leagueTeam, 'away_abbreviation'),
    home_score: present(count),
    away_score: present(count),
    time_valid: optional(flag),
    type_abbreviation: optional(text),
    home_linescores: optional(halves),
    away_linescores: optional(halves),
  },
  read(row, found) {
    const { home_display_name: homeId, away_display_name: awayId, type_abbreviation: type } = row;
    if (!counts(row.season_type) || type === 'ALLSTAR') return found.skip(SKIPS.exhibition);
    if (!homeId || !awayId) return found.skip(SKIPS.otherTeams);
    const facts: GameFacts = {
      sport: 'nba',
      day: row.date.day,
      ...pairing(homeId, awayId),
      startAt: row.time_valid === false ? undefined : row.date.at,
      season: row.season,
      regularSeason: row.season_type === REGULAR_SEASON && type !== CUP_FINAL,
      neutral: row.neutral_site,
      state: row.status_type_name,
    };
    const result = {
      homeScore: row.home_score,
      awayScore: row.away_score,
      homeFirstHalf: row.home_linescores?.[0],
      homeSecondHalf: row.home_linescores?.[1],
      awayFirstHalf: row.away_linescores?.[0],
      awaySecondHalf: row.away_linescores?.[1],
    };
    const keys = { publisherId: row.id };
    found.game('schedule', facts.state === 'final' ? { ...facts, ...result } : facts, keys);
  },
});
