import type { Designation } from '@overline/core/league/player';
import { optional, present } from '../cells/columns.ts';
import { personName, position } from '../cells/words.ts';
import { defineFormat } from './format.ts';
import { gsisKey, isPreseason, otherNames, pfrKey, teamWeek } from './nflverse.ts';
import { NAME_PARTS, TEAM_WEEK } from './nflverse.ts';
import { SKIPS } from './skips.ts';

/** Cut, retired, traded away or a free agent. */
const OFF_THE_TEAM = ['CUT', 'RET', 'TRC', 'TRD', 'TRT', 'UFA', 'RFA', 'NWT'];

function rosterStatus(cell: string): Designation {
  const code = cell.toUpperCase();
  if (code === 'RES') return 'reserve';
  return OFF_THE_TEAM.includes(code) ? 'released' : 'active';
}

export const nflverseRosters = defineFormat({
  kind: 'nflverse weekly rosters',
  columns: {
    ...TEAM_WEEK,
    gsis_id: present(gsisKey),
    full_name: present(personName),
    status: present(rosterStatus),
    position: optional(position('nfl')),
    pfr_id: optional(pfrKey),
    ...NAME_PARTS,
  },
  read(row, found) {
    const { gsis_id: key, full_name: name } = row;
    if (!key || !name) return found.skip(SKIPS.noPlayer);
    if (isPreseason(row.game_type)) return found.skip(SKIPS.exhibition);
    found.playerEntry(
      'roster',
      teamWeek('roster', row),
      { key, name, position: row.position, designation: row.status ?? 'active' },
      { snapKey: row.pfr_id, otherNames: otherNames(name, row) },
    );
  },
});
