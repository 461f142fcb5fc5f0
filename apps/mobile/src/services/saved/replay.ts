import { addFavorite, deleteSavedPick, removeFavorite, savePick } from '@overline/core/api/saved';
import { onlineManager } from '@tanstack/react-query';
import { editQueue, ownQueue, useSaveQueue } from '../../store/save-queue';
import { request } from '../api';
import { ApiError, isUnanswered, toApiError } from '../api-error';
import { onTick, stopAll } from '../ticks';
import { isFavorite, kindOf, type Item } from './items';
import { loadList, recordChange, refreshList } from './lists';
import { explainRefusal } from './messages';
import { finish, nextToSend, release, removes, type Change } from './queue';

const RETRY_SECONDS = 5;

let replaying: Promise<void> | undefined;
let retryAt = 0;

/** Gives the item as the server holds it, or held it. */
async function send({ action, item }: Change): Promise<Item> {
  if (isFavorite(item)) {
    const { playerId } = item;
    if (action === 'add') return request(addFavorite, { body: { playerId } });
    await request(removeFavorite, { params: { playerId } });
    return item;
  }
  const { id, gameId, subjectId, market, side, line } = item;
  if (action === 'add')
    return request(savePick, { body: { id, gameId, subjectId, market, side, line } });
  await request(deleteSavedPick, { params: { id } });
  return item;
}

/** Whether the queue can move on, as against having to try this change again later. */
async function deliver(change: Change): Promise<boolean> {
  const kind = kindOf(change.item);
  const [answer] = await Promise.all([send(change).catch(toApiError), loadList(kind)]);
  // Its account signed out meanwhile.
  if (!ownQueue().some(({ id }) => id === change.id)) return true;

  if (!(answer instanceof ApiError)) {
    recordChange({ ...change, item: answer });
    editQueue((queue) => finish(queue, change, change.action === 'add' ? answer : undefined));
  } else if (isUnanswered(answer)) {
    retryAt = Date.now() + (answer.retryAfterSeconds ?? RETRY_SECONDS) * 1000;
    return false;
  } else {
    editQueue((queue) => finish(queue, change));
    if (!ownQueue().some((later) => removes(later, change.item))) explainRefusal(change, answer);
  }
  if (!ownQueue().some(({ item }) => kindOf(item) === kind)) refreshList(kind);
  return true;
}

function sendable(): Change | undefined {
  return onlineManager.isOnline() ? nextToSend(ownQueue()) : undefined;
}

function replay(): Promise<void> | undefined {
  const change = sendable();
  if (change && !replaying) {
    replaying = deliver(change)
      .finally(() => (replaying = undefined))
      .then((delivered) => (delivered ? replay() : undefined));
  }
  return replaying;
}

/** Sends all that can be sent now, held removals too, and counts the changes that are left. */
export async function flushQueue(): Promise<number> {
  editQueue(release);
  await replay();
  return ownQueue().length;
}

/** Sends queued changes, one at a time, whenever they can go. Returns the way to stop. */
export function followQueue(): () => void {
  const stop = stopAll(
    useSaveQueue.subscribe(() => void replay()),
    onlineManager.subscribe(() => void replay()),
    onTick(() => Date.now() >= retryAt && void replay()),
  );
  // No offer to undo outlives the app, and the cache may have been stored before its last change.
  editQueue(release);
  refreshList('savedPicks');
  refreshList('favorites');
  return stop;
}
