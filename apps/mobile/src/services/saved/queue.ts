import type { KeptKind } from '@overline/core/accounts/gating';
import { favoriteSchema, savedPickSchema } from '@overline/core/api/saved';
import { z } from 'zod';
import { keyOf, kindOf, type Item, type ItemOf } from './items';

export const changeSchema = z.object({
  id: z.string(),
  action: z.enum(['add', 'remove']),
  item: z.union([savedPickSchema, favoriteSchema]),
  /** Kept back while it can be undone, since a started game's pick could not be saved again. */
  held: z.boolean(),
});
export type Change = z.infer<typeof changeSchema>;

/** What the user has done and the server has yet to answer, oldest first. */
export type Queue = readonly Change[];

/** The server's list as it will be once these changes have reached it. */
export function withChanges<Kind extends KeptKind>(
  kind: Kind,
  items: readonly ItemOf[Kind][],
  queue: Queue,
): readonly ItemOf[Kind][] {
  const isOfKind = (item: Item): item is ItemOf[Kind] => kindOf(item) === kind;
  return queue.reduce((list, { action, item }) => {
    if (!isOfKind(item)) return list;
    const others = list.filter((kept) => keyOf(kept) !== keyOf(item));
    if (action === 'remove') return others;
    return others.length < list.length ? list : [...list, item];
  }, items);
}

/** Lets one held change go, or all of them. */
export function release(queue: Queue, id?: string): Queue {
  return queue.map((change) => (!id || change.id === id ? { ...change, held: false } : change));
}

/** An addition may need the place that a held removal frees, so it makes those final. */
export function enqueue(queue: Queue, change: Change): Queue {
  return [...(change.action === 'add' ? release(queue) : queue), change];
}

export function undo(queue: Queue, id: string): Queue {
  return queue.filter((change) => !(change.id === id && change.held));
}

export function nextToSend([oldest]: Queue): Change | undefined {
  return oldest?.held ? undefined : oldest;
}

/** Drops an answered change. Later removals take the id that the server `stored` the item under. */
export function finish(queue: Queue, { id, item }: Change, stored?: Item): Queue {
  return queue
    .filter((change) => change.id !== id)
    .map((change) => (stored && removes(change, item) ? { ...change, item: stored } : change));
}

export function removes(change: Change, item: Item): boolean {
  return change.action === 'remove' && keyOf(change.item) === keyOf(item);
}
