import { compareNames } from '@overline/core/names';
import { TEAMS } from '@overline/core/teams/teams';
import { useState } from 'react';
import { LISTED_STATUSES, type Injuries } from '../../hooks/injuries/use-injuries';
import { useT } from '../../hooks/use-t';
import { Chip, ChipRow } from '../ui/chip';
import { Disc } from '../ui/disc';
import { OptionSheet } from '../ui/option-sheet';

function TeamSheet({ injuries, onClose }: { injuries: Injuries; onClose: () => void }) {
  const t = useT();
  const teams = [...TEAMS[injuries.sport]]
    .sort((a, b) => compareNames(a.name, b.name))
    .map(({ id, name }) => ({
      value: id,
      label: name,
      note: injuries.query.data && t('injuries.players', { count: injuries.countOf(id) }),
      left: <Disc teamId={id} size={30} />,
    }));
  return (
    <OptionSheet<string | undefined>
      title={t('injuries.team')}
      options={[{ value: undefined, label: t('injuries.allTeams') }, ...teams]}
      value={injuries.team?.id}
      onChange={(team) => injuries.setFilters({ team })}
      onClose={onClose}
    />
  );
}

export function InjuryFilters({ injuries }: { injuries: Injuries }) {
  const { team, status, setFilters } = injuries;
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip
          kind="menu"
          label={team?.abbr ?? t('injuries.team')}
          selected={!!team}
          onPress={() => setChoosing(true)}
        />
        {LISTED_STATUSES.map((one) => (
          <Chip
            key={one}
            label={t(`statuses.${one}.${one === 'IR' ? 'short' : 'long'}`)}
            selected={one === status}
            onPress={() => setFilters({ status: one === status ? undefined : one })}
          />
        ))}
      </ChipRow>
      {choosing && <TeamSheet injuries={injuries} onClose={() => setChoosing(false)} />}
    </>
  );
}
