import { optional, present } from '../cells/columns.ts';
import { personName, position } from '../cells/words.ts';
import { defineFormat } from './format.ts';
import { designation, injuryNote } from './injury-words.ts';
import { gsisKey, isPreseason, TEAM_WEEK, teamWeek } from './nflverse.ts';
import { SKIPS } from './skips.ts';

export const nflverseInjuries = defineFormat({
  kind: 'nflverse injuries',
  columns: {
    ...TEAM_WEEK,
    gsis_id: present(gsisKey),
    full_name: present(personName),
    // Some seasons mark a remark that carries no status as "Note".
    report_status: present((cell, style) =>
      /^note$/i.test(cell) ? undefined : designation(cell, style),
    ),
    position: optional(position('nfl')),
    report_primary_injury: optional(injuryNote),
    practice_primary_injury: optional(injuryNote),
  },
  read(row, found) {
    if (!row.gsis_id || !row.full_name) return found.skip(SKIPS.noPlayer);
    if (isPreseason(row.game_type)) return found.skip(SKIPS.exhibition);
    found.playerEntry('report', teamWeek('report', row), {
      key: row.gsis_id,
      name: row.full_name,
      position: row.position,
      designation: row.report_status ?? 'active',
      note: row.report_status && (row.report_primary_injury ?? row.practice_primary_injury),
    });
  },
});
