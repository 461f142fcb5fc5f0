import type { SavedPick } from '@overline/core/api/saved';
import { compareKeys } from '@overline/core/collections';
import { PICK_STATES, type PickState } from '@overline/core/settlement/grade';
import { keyOf } from './items';

export type PickRow = { key: string } & (
  { type: 'heading'; state: PickState; count: number } | { type: 'pick'; pick: SavedPick }
);

/** Picks under the heading of their state: the next to start first, or else the latest played. */
export function pickRows(picks: readonly SavedPick[]): PickRow[] {
  return PICK_STATES.flatMap((state): PickRow[] => {
    const order = state === 'pending' ? 1 : -1;
    const rows = picks
      .filter((pick) => pick.state === state)
      .map((pick) => ({ key: keyOf(pick), type: 'pick' as const, pick }))
      .sort(
        (a, b) =>
          order * compareKeys(a.pick.game.startAt, b.pick.game.startAt) ||
          compareKeys(a.key, b.key),
      );
    return rows.length ? [{ key: state, type: 'heading', state, count: rows.length }, ...rows] : [];
  });
}
