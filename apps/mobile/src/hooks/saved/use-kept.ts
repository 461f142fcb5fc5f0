import type { KeptKind } from '@overline/core/accounts/gating';
import { useMemo } from 'react';
import { keyOf, type ItemOf } from '../../services/saved/items';
import { LIST_CALLS, type ListAnswer } from '../../services/saved/lists';
import { withChanges } from '../../services/saved/queue';
import { ownQueue, useSaveQueue } from '../../store/save-queue';
import { useCall } from '../use-call';

/** The account's saved picks or favorites in both sports, with its queued changes made. */
export function useKept<Kind extends KeptKind>(kind: Kind, refetchInterval?: number) {
  const query = useCall<(typeof LIST_CALLS)[KeptKind]>(LIST_CALLS[kind], {}, { refetchInterval });
  const answer: ListAnswer | undefined = query.data;
  const queue = useSaveQueue(ownQueue);
  const kept = useMemo(() => {
    const stored: readonly ItemOf[Kind][] = answer?.[kind] ?? [];
    const items = withChanges(kind, stored, queue);
    return {
      items,
      byKey: new Map(items.map((item) => [keyOf(item), item])),
      isUnsent: (item: ItemOf[Kind]) => queue.some((change) => change.item === item),
    };
  }, [kind, answer, queue]);
  return { query, ...kept };
}
