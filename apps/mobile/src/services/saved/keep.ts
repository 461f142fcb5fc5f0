import { hasRoom } from '@overline/core/accounts/gating';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { editQueue, ownQueue } from '../../store/save-queue';
import { sportsUnlockedNow, useSession } from '../../store/session';
import { signInThen } from '../account/sign-in-errand';
import { playHaptic } from '../haptics';
import { keyOf, kindOf, withSport, type Item } from './items';
import { openLimitPaywall } from './limit';
import { cachedItems, loadList } from './lists';
import { confirmAdded, offerUndo } from './messages';
import { enqueue, withChanges, type Change } from './queue';

function add(item: Item): void {
  const kind = kindOf(item);
  const kept = withChanges(kind, cachedItems(kind), ownQueue());
  const others = kept.filter((other) => keyOf(other) !== keyOf(item));
  if (!hasRoom(kind, withSport(item).sport, others.map(withSport), sportsUnlockedNow()))
    return openLimitPaywall(item);
  editQueue((queue) => enqueue(queue, { id: randomUUID(), action: 'add', item, held: false }));
  confirmAdded(item, onlineManager.isOnline());
  playHaptic('save');
}

/** An account that has just signed in may have no place left, which its list will tell. */
async function addOnceKnown(item: Item): Promise<void> {
  const { token } = useSession.getState();
  await loadList(kindOf(item));
  if (token === useSession.getState().token) add(item);
}

/** Saves a pick or stars a player, by way of Sign-in or the Paywall where one is needed. */
export function keepItem(item: Item): void {
  if (useSession.getState().account) add(item);
  else signInThen(kindOf(item), () => void addOnceKnown(item));
}

export function removeItem(item: Item): void {
  const change: Change = { id: randomUUID(), action: 'remove', item, held: true };
  editQueue((queue) => enqueue(queue, change));
  offerUndo(change);
}
