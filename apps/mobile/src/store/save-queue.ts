import { z } from 'zod';
import { changeSchema, type Queue } from '../services/saved/queue';
import { persistedStore } from './persisted-store';
import { useSession } from './session';

const queueSchema = z.object({
  accountId: z.string().nullable(),
  changes: z.array(changeSchema).readonly(),
});
const EMPTY = { accountId: null, changes: [] };

/** It outlasts a session that the server ends, until the next sign-in sends or replaces it. */
export const useSaveQueue = persistedStore('queue', queueSchema, EMPTY);

/** The signed-in account's changes, and never another's. */
export function ownQueue({ accountId, changes } = useSaveQueue.getState()): Queue {
  return accountId === useSession.getState().account?.id ? changes : EMPTY.changes;
}

export function editQueue(edit: (queue: Queue) => Queue): void {
  const { account } = useSession.getState();
  if (account) useSaveQueue.setState({ accountId: account.id, changes: edit(ownQueue()) });
}

export function discardQueue(): void {
  useSaveQueue.setState(EMPTY);
}
