import { easternMoment } from '@overline/core/time';
import { filled, present } from '../cells/columns.ts';
import { clockTime, day } from '../cells/dates.ts';
import { count, line, week, year } from '../cells/numbers.ts';
import { footballTeam, oneOf, pairing, text } from '../cells/words.ts';
import { weekSlot, type GameFacts } from '../records.ts';
import { defineFormat } from './format.ts';
import { isPreseason } from './nflverse.ts';
import { SKIPS } from './skips.ts';

export const nflverseGames = defineFormat({
  kind: 'nflverse games',
  columns: {
    game_id: filled(text),
    season: filled(year),
    game_type: filled(
      oneOf({ REG: ['reg'], POST: ['post', 'wc', 'div', 'con', 'sb'], PRE: ['pre'] }),
    ),
    week: filled(week),
    gameday: filled(day),
    gametime: present(clockTime),
    away_team: filled(footballTeam),
    home_team: filled(footballTeam),
    away_score: present(count),
    home_score: present(count),
    location: present(text),
    spread_line: present(line),
    total_line: present(line),
  },
  read(row, found) {
    if (isPreseason(row.game_type)) return found.skip(SKIPS.exhibition);
    const facts: GameFacts = {
      sport: 'nfl',
      day: row.gameday,
      ...pairing(row.home_team, row.away_team),
      startAt: row.gametime ? easternMoment(row.gameday, row.gametime) : undefined,
      season: row.season,
      regularSeason: row.game_type === 'REG',
      neutral: row.location ? row.location.toLowerCase() === 'neutral' : undefined,
      homeScore: row.home_score,
      awayScore: row.away_score,
      // nflverse counts a home favorite as positive, and the books as negative.
      homeSpread: row.spread_line === undefined ? undefined : 0 - row.spread_line,
      total: row.total_line,
    };
    const keys = { publisherId: `nflverse:${row.game_id}`, week: weekSlot(row.season, row.week) };
    found.game('schedule', facts, keys);
  },
});
