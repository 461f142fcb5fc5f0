import { teamsNamed } from '@overline/core/teams/teams';
import { optional, present } from '../cells/columns.ts';
import { personName, position } from '../cells/words.ts';
import { defineFormat } from './format.ts';
import { gsisKey, NAME_PARTS, otherNames, pfrKey } from './nflverse.ts';
import { SKIPS } from './skips.ts';

export const nflversePlayers = defineFormat({
  kind: 'nflverse players',
  columns: {
    gsis_id: present(gsisKey),
    display_name: present(personName),
    pfr_id: present(pfrKey),
    position: present(position('nfl')),
    // The full list reaches back to teams that no longer exist.
    latest_team: optional((name) => teamsNamed('nfl', name)[0]?.id, 'team_abbr'),
    ...NAME_PARTS,
  },
  read(row, found) {
    if (!row.gsis_id || !row.display_name) return found.skip(SKIPS.noPlayer);
    const facts = {
      name: row.display_name,
      otherNames: otherNames(row.display_name, row),
      position: row.position,
      snapKey: row.pfr_id,
      listedTeamId: row.latest_team,
      seasons: {},
    };
    found.player({ sport: 'nfl', key: row.gsis_id, source: 'list', facts });
  },
});
