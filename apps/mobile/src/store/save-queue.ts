import type { Queue } from '../services/saved/queue';
import { persistedStore } from './persisted-store';
import { onAccountLeft, useSession } from './session';

interface SaveQueue {
  accountId: string | null;
  changes: Queue;
}

const EMPTY: SaveQueue = { accountId: null, changes: [] };

export const useSaveQueue = persistedStore('queue', EMPTY);

/** The signed-in account's changes, and never another's. */
export function ownQueue({ accountId, changes } = useSaveQueue.getState()): Queue {
  return accountId === useSession.getState().account?.id ? changes : EMPTY.changes;
}

export function editQueue(edit: (queue: Queue) => Queue): void {
  const { account } = useSession.getState();
  if (account) useSaveQueue.setState({ accountId: account.id, changes: edit(ownQueue()) });
}

onAccountLeft(() => useSaveQueue.setState(EMPTY));
