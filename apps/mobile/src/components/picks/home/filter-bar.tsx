import type { RankedPick } from '@overline/core/api/picks';
import { marketGroups, type PickFilters } from '@overline/core/picks/filters';
import type { Sport } from '@overline/core/sports';
import { useState } from 'react';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { Chip, ChipRow } from '../../ui/chip';
import { FilterSheet } from './filter-sheet';

interface Props {
  sport: Sport;
  /** The whole list, before any filter. */
  picks: readonly RankedPick[];
  filters: PickFilters;
  onChange: (filters: PickFilters) => void;
}

/** Markets are one tap away. Side and game are in a sheet, and show here while they are on. */
export function FilterBar({ sport, picks, filters, onChange }: Props) {
  const t = useT();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const change = (changes: PickFilters) => onChange({ ...filters, ...changes });
  const game = picks.find(({ gameId }) => gameId === filters.gameId)?.game;
  return (
    <>
      <ChipRow key={sport}>
        <Chip
          kind="menu"
          icon="options-outline"
          label={t('picks.filters.title')}
          onPress={() => setChoosing(true)}
        />
        {filters.side && (
          <Chip
            kind="clear"
            label={t(`sides.${filters.side}`)}
            onPress={() => change({ side: undefined })}
          />
        )}
        {filters.gameId && (
          <Chip
            kind="clear"
            label={game ? format.matchup(game) : t('picks.filters.game')}
            onPress={() => change({ gameId: undefined })}
          />
        )}
        {[undefined, ...marketGroups(sport)].map((group) => (
          <Chip
            key={group ?? 'all'}
            label={t(group ? `marketGroups.${group}` : 'common.all')}
            selected={group === filters.group}
            onPress={() => change({ group: group === filters.group ? undefined : group })}
          />
        ))}
      </ChipRow>
      {choosing && (
        <FilterSheet
          picks={picks}
          filters={filters}
          onChange={change}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
