import fc from 'fast-check';
import { keyOf, type Item } from '../src/services/saved/items';
import {
  enqueue,
  finish,
  nextToSend,
  release,
  undo,
  withChanges,
  type Queue,
} from '../src/services/saved/queue';
import { aFavorite, anId, aSavedPick } from './support/saved';

const KINDS = ['savedPicks', 'favorites'] as const;
const SETTINGS = { seed: 5, numRuns: 500 };

const itemAt = (slot: number, id: string): Item =>
  slot < 3 ? aSavedPick({ id, line: slot }) : aFavorite(`nba-${slot}`);
const idOf = (item: Item) => ('id' in item ? item.id : item.playerId);
const keys = (items: readonly Item[]) => items.map(keyOf).sort();
const apply = (items: readonly Item[], queue: Queue) =>
  KINDS.reduce<any>((list, kind) => withChanges(kind, list, queue), items) as Item[];

/** A user, their phone and a server that holds at most `limit` items and deletes by id. */
function world(stored: Item[], limit: number) {
  let queue: Queue = [];
  let cached: Item[] = [];
  let made = 0;
  const wanted = new Set<string>();
  const log = {
    answered: [] as string[],
    sent: [] as string[],
    undone: [] as string[],
    refused: 0,
  };
  const shown = () => apply(cached, queue);
  const heldAt = (slot: number) => queue.filter(({ held }) => held).at(slot % 2);

  function reachServer() {
    const change = nextToSend(queue);
    if (!change) return;
    log.sent.push(change.id);
    const { action, item } = change;
    const same = () => stored.find((kept) => keyOf(kept) === keyOf(item));
    if (action === 'remove') stored = stored.filter((kept) => idOf(kept) !== idOf(item));
    else if (!same() && stored.length >= limit) log.refused++;
    else if (!same()) stored = [...stored, item];
    return { change, answer: action === 'add' ? same() : undefined };
  }

  const steps = {
    toggle(slot: number) {
      const id = anId(made + 1);
      const item = itemAt(slot, id);
      const kept = shown().find((other) => keyOf(other) === keyOf(item));
      if (!kept && shown().length >= limit) return;
      made++;
      queue = enqueue(queue, {
        id,
        action: kept ? 'remove' : 'add',
        item: kept ?? item,
        held: !!kept,
      });
      if (!wanted.delete(keyOf(item))) wanted.add(keyOf(item));
    },
    undo(slot: number) {
      const change = heldAt(slot);
      if (!change) return;
      queue = undo(queue, change.id);
      log.undone.push(change.id);
      wanted.add(keyOf(change.item));
    },
    letGo: (slot: number) => void (queue = release(queue, heldAt(slot)?.id)),
    restart: () => void (queue = release(JSON.parse(JSON.stringify(queue)))),
    loseAnswer: () => void reachServer(),
    deliver() {
      const { change, answer } = reachServer() ?? {};
      if (!change) return;
      log.answered.push(change.id);
      cached = apply(cached, [{ ...change, item: answer ?? change.item }]);
      queue = finish(queue, change, answer);
    },
  };

  function play(script: [keyof typeof steps, number][]) {
    for (const [step, slot] of script) {
      steps[step](slot);
      expect(keys(shown())).toEqual([...wanted].sort());
    }
    steps.restart();
    while (queue.length) steps.deliver();
    return { ...log, made, stored, cached, wanted: [...wanted].sort() };
  }
  return play;
}

const slots = [0, 1, 2, 3, 4];
const step = fc.constantFrom(
  'toggle',
  'toggle',
  'toggle',
  'undo',
  'letGo',
  'restart',
  'loseAnswer',
  'deliver',
);
const scripts = fc.array(fc.tuple(step, fc.constantFrom(...slots)), { maxLength: 40, size: 'max' });

test('each change that was not undone is answered once and in order, within any limit', () => {
  const property = fc.property(scripts, fc.constantFrom(1, 3, Infinity), (script, limit) => {
    const { answered, sent, undone, made, refused, stored, cached, wanted } = world(
      [],
      limit,
    )(script);
    const ids = Array.from({ length: made }, (_, place) => anId(place + 1));
    expect(answered).toEqual(ids.filter((id) => !undone.includes(id)));
    expect(sent.filter((id) => undone.includes(id))).toEqual([]);
    expect(refused).toBe(0);
    expect([keys(stored), keys(cached)]).toEqual([wanted, wanted]);
  });
  fc.assert(property, SETTINGS);
});

test('the server ends as the user left it, though it held items under other ids', () => {
  const property = fc.property(scripts, fc.subarray(slots), (script, heldSlots) => {
    const touched = (slot: number) => script.some((one) => one[0] === 'toggle' && one[1] === slot);
    const before = heldSlots.filter(touched).map((slot) => itemAt(slot, anId(900 + slot)));
    const { stored, cached, wanted } = world(before, Infinity)(script);
    expect(keys(stored)).toEqual(wanted);
    expect(cached.map(idOf).sort()).toEqual(stored.map(idOf).sort());
  });
  fc.assert(property, SETTINGS);
});

test('a removal that has been let go can no longer be undone', () => {
  const queue = release([{ id: 'gone', action: 'remove', item: aSavedPick(), held: true }]);
  expect(undo(queue, 'gone')).toEqual(queue);
});
