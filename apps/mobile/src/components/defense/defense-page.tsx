import { useState } from 'react';
import type { Defense } from '../../hooks/defense/use-defense';
import { useT } from '../../hooks/use-t';
import { EmptyState } from '../ui/empty-state';
import { ListScreen } from '../ui/list-screen';
import { RowsSkeleton } from '../ui/rows-skeleton';
import { DefenseControls } from './defense-controls';
import { DefenseHeading } from './defense-heading';
import { DefenseSheet } from './defense-sheet';
import { RankRow } from './rank-row';

export function DefensePage({ defense }: { defense: Defense }) {
  const { query, table, league, position, stat } = defense;
  const t = useT();
  const [openId, setOpenId] = useState<string>();
  const opened = table.find(({ teamId }) => teamId === openId)?.row;
  return (
    <>
      <ListScreen
        flush
        title={t('defense.title')}
        pinned={<DefenseControls defense={defense} />}
        above={
          query.data &&
          table.length > 0 && <DefenseHeading defense={defense} averages={query.data} />
        }
        query={query}
        data={table}
        keyExtractor={({ teamId }) => teamId}
        renderItem={({ item }) => (
          <RankRow {...item} league={league} onPress={() => setOpenId(item.teamId)} />
        )}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon="shield-outline"
            title={t('defense.noneTitle')}
            text={t('defense.none')}
          />
        }
        resetKey={`${position} ${stat}`}
      />
      {opened && (
        <DefenseSheet row={opened} defense={defense} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
