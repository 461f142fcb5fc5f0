import { present } from '../cells/columns.ts';
import { count } from '../cells/numbers.ts';
import { personName, position } from '../cells/words.ts';
import { defineFormat } from './format.ts';
import { isPreseason, pfrKey, TEAM_WEEK, teamWeek } from './nflverse.ts';
import { SKIPS } from './skips.ts';

export const nflverseSnaps = defineFormat({
  kind: 'nflverse snap counts',
  columns: {
    ...TEAM_WEEK,
    player: present(personName),
    pfr_player_id: present(pfrKey),
    position: present(position('nfl')),
    offense_snaps: present(count),
    defense_snaps: present(count),
    st_snaps: present(count),
  },
  read(row, found) {
    if (!row.player) return found.skip(SKIPS.noPlayer);
    if (isPreseason(row.game_type)) return found.skip(SKIPS.exhibition);
    const usage = (row.offense_snaps ?? 0) + (row.defense_snaps ?? 0);
    found.entry(teamWeek('snaps', row), {
      key: row.pfr_player_id,
      name: row.player,
      position: row.position,
      played: usage + (row.st_snaps ?? 0) > 0,
      usage,
    });
  },
});
