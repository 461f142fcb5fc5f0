import type { Designation } from '@overline/core/league/player';
import { isoMoment } from '@overline/core/time';
import { filled, present } from '../cells/columns.ts';
import { day, moment, monthFirst } from '../cells/dates.ts';
import { personName, teamId } from '../cells/words.ts';
import { defineFormat } from './format.ts';
import { designation, injuryNote } from './injury-words.ts';
import { SKIPS } from './skips.ts';

/** Time in the G League is no injury: he is either away or available. */
function inGLeague(status: Designation): Designation {
  return status === 'out' || status === 'doubtful' ? 'assigned' : 'active';
}

export const nbaInjuries = defineFormat({
  kind: 'basketball injury report',
  columns: {
    'Game Date': filled(monthFirst(day)),
    Team: filled((name) => teamId('nba', name)),
    'Player Name': present(personName),
    'Current Status': present(designation),
    Reason: present(injuryNote),
    report_date: filled((cell, style) => isoMoment(monthFirst(moment)(cell, style))),
  },
  read(row, found) {
    const { 'Game Date': slot, 'Player Name': name, 'Current Status': status, Reason: note } = row;
    if (!name || !status) return found.skip(SKIPS.noReport);
    found.entry(
      { sport: 'nba', kind: 'report', teamId: row.Team, slot, edition: row.report_date },
      /^g[ -]?league/i.test(note ?? '')
        ? { name, designation: inGLeague(status) }
        : { name, designation: status, note },
    );
  },
});
