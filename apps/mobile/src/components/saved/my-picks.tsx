import type { SavedPick } from '@overline/core/api/saved';
import { pickRecord } from '@overline/core/settlement/record';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import type { Shelf } from '../../hooks/saved/use-shelf';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import type { Item } from '../../services/saved/items';
import { pickRows, type PickRow } from '../../services/saved/pick-rows';
import { Card } from '../ui/card';
import { FigureRow } from '../ui/figure-row';
import { SectionHeading } from '../ui/section-heading';
import { SavedPickCard } from './saved-pick-card';
import { ShelfScreen } from './shelf-screen';

function OwnRecord({ picks }: { picks: readonly SavedPick[] }) {
  const t = useT();
  const format = useFormat();
  const { hits, misses, pending } = pickRecord(picks);
  const decided = hits + misses;
  return (
    <Card>
      <FigureRow
        figures={[
          { value: format.record(hits, misses), label: t('common.record') },
          { value: format.percent(decided ? hits / decided : null), label: t('common.hitRate') },
          { value: String(pending), label: t('saved.groups.pending') },
        ]}
      />
    </Card>
  );
}

interface Props {
  shelf: Shelf<'savedPicks'>;
  /** The id of a pick to scroll to and single out. */
  linkedId: string | undefined;
  onRemove: (item: Item) => void;
}

export function MyPicks({ shelf, linkedId, onRemove }: Props) {
  const t = useT();
  const listRef = useRef<FlashListRef<PickRow>>(null);
  const rows = useMemo(() => pickRows(shelf.items), [shelf.items]);
  const index = rows.findIndex((row) => row.type === 'pick' && row.pick.id === linkedId);
  useEffect(() => {
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.25 });
  }, [index]);

  return (
    <ShelfScreen
      shelf={shelf}
      listRef={listRef}
      above={rows.length > 0 && <OwnRecord picks={shelf.items} />}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <SectionHeading title={t(`saved.groups.${row.state}`)} note={String(row.count)} />
        ) : (
          <SavedPickCard
            item={row.pick}
            unsent={shelf.isUnsent(row.pick)}
            singledOut={row.pick.id === linkedId}
            onRemove={onRemove}
          />
        )
      }
    />
  );
}
