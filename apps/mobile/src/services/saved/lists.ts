import type { KeptKind } from '@overline/core/accounts/gating';
import { getFavorites, getSavedPicks } from '@overline/core/api/saved';
import { callQuery, queryClient } from '../query-client';
import { kindOf, type ItemOf } from './items';
import { withChanges, type Change } from './queue';

export const LIST_CALLS = { savedPicks: getSavedPicks, favorites: getFavorites };

/** Each list's answer holds its items under the name of their kind. */
export type ListAnswer = { [Kind in KeptKind]?: readonly ItemOf[Kind][] };

const listQuery = (kind: KeptKind) => callQuery(LIST_CALLS[kind], {});

export function cachedItems<Kind extends KeptKind>(kind: Kind): readonly ItemOf[Kind][] {
  const answer: ListAnswer | undefined = queryClient.getQueryData(listQuery(kind).queryKey);
  return answer?.[kind] ?? [];
}

/** Fetches a list that is not on the phone yet, if it can be had. */
export async function loadList(kind: KeptKind): Promise<void> {
  await queryClient.ensureQueryData(listQuery(kind)).catch(() => undefined);
}

export function refreshList(kind: KeptKind): void {
  void queryClient.invalidateQueries({ queryKey: listQuery(kind).queryKey });
}

/** Writes a change that the server has made into its cached list. */
export function recordChange(change: Change): void {
  const kind = kindOf(change.item);
  const { queryKey } = listQuery(kind);
  // A fetch that began before the change would bring back the list without it.
  void queryClient.cancelQueries({ queryKey });
  const items = withChanges(kind, cachedItems(kind), [change]);
  queryClient.setQueryData(queryKey, (answer) => answer && { ...answer, [kind]: items });
}
