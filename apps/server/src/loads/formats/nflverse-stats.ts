import { sum } from '@overline/core/numbers';
import { isPosition } from '@overline/core/sports';
import { optional, present } from '../cells/columns.ts';
import { count, yards } from '../cells/numbers.ts';
import { footballTeam, personName, position } from '../cells/words.ts';
import { defineFormat } from './format.ts';
import { gsisKey, isPreseason, TEAM_WEEK, teamWeek } from './nflverse.ts';
import { SKIPS } from './skips.ts';

export const nflverseStats = defineFormat({
  kind: 'nflverse player stats',
  columns: {
    ...TEAM_WEEK,
    team: present(footballTeam, 'recent_team'),
    player_id: present(gsisKey),
    player_display_name: present(personName),
    position: present(position('nfl')),
    position_group: optional(position('nfl')),
    passing_yards: present(yards),
    passing_tds: present(count),
    rushing_yards: present(yards),
    rushing_tds: present(count),
    receptions: present(count),
    receiving_yards: present(yards),
    receiving_tds: present(count),
    special_teams_tds: optional(count),
    def_tds: optional(count),
    fumble_recovery_tds: optional(count),
    fg_made: optional(count),
  },
  read(row, found) {
    const { player_id: key, player_display_name: name, team, position_group: group = null } = row;
    if (!key || !name || !team) return found.skip(SKIPS.noPlayer);
    if (isPreseason(row.game_type)) return found.skip(SKIPS.exhibition);
    const returns = [row.special_teams_tds, row.def_tds, row.fumble_recovery_tds];
    found.playerEntry('stats', teamWeek('stats', { ...row, team }), {
      key,
      name,
      position: isPosition('nfl', group) ? group : row.position,
      played: true,
      stats: {
        pass_yds: row.passing_yards ?? 0,
        pass_td: row.passing_tds ?? 0,
        rush_yds: row.rushing_yards ?? 0,
        rush_td: row.rushing_tds ?? 0,
        rec: row.receptions ?? 0,
        rec_yds: row.receiving_yards ?? 0,
        td: sum([row.rushing_tds, row.receiving_tds, ...returns].map((scored) => scored ?? 0)),
        fg_made: row.fg_made ?? 0,
      },
    });
  },
});
