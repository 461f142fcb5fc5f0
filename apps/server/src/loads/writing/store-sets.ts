import { and, eq, sql } from 'drizzle-orm';
import { sourceSets } from '../../database/schema/loads.ts';
import { lookupsOf } from '../matching/directory.ts';
import { nameForm } from '../matching/name-forms.ts';
import { mergeEntry } from '../merge.ts';
import {
  entryId,
  isTyped,
  isWeek,
  setId,
  type Entry,
  type SetKey,
  type SetRecord,
} from '../records.ts';
import { among, copyRows, sameAs } from './bulk.ts';
import { differs, type Tally } from './tally.ts';
import type { Write } from './write.ts';

export const SET_KEY = ['teamId', 'slot', 'kind', 'edition'] as const;
const { teamId, slot, kind, edition } = sourceSets;
export const SET_KEY_COLUMNS = { teamId, slot, kind, edition };

/** Whether a held row that is not among these comes after one of them, and may be the same player's. */
function isOverruled(held: readonly Entry[], entries: readonly Entry[]): boolean {
  const loaded = new Set(entries.map(entryId));
  const passed = new Set<string>();
  return held.some((entry) => {
    const { lookups } = nameForm(entry.name);
    if (!loaded.has(entryId(entry))) return lookups.some((lookup) => passed.has(lookup));
    for (const lookup of lookups) passed.add(lookup);
    return false;
  });
}

/** A set's entries after this load, or nothing where they stay as they are. */
function nextEntries(tally: Tally, held: readonly Entry[], loaded: SetRecord): Entry[] | undefined {
  const typed = isTyped(loaded.kind);
  const others = new Map(held.map((entry) => [entryId(entry), entry]));
  let changes = 0;
  const entries = loaded.entries.map((entry) => {
    const before = others.get(entryId(entry));
    const next = before && typed ? mergeEntry(before, entry) : entry;
    others.delete(entryId(entry));
    if (differs(tally, before, next)) changes++;
    return next;
  });
  // A report is always whole. Elsewhere a correction drops a row or two, and an excerpt many.
  const isExcerpt = loaded.kind !== 'report' && others.size > Math.max(1, held.length / 4);
  if (typed || isExcerpt) {
    // The newest rows go last, where they beat another spelling of the same player.
    const all = [...others.values(), ...entries];
    return changes || (typed && isOverruled(held, entries)) ? all : undefined;
  }
  tally.removed += others.size;
  return changes || others.size ? entries : undefined;
}

/** A new copy of a weekly report may drop a team's only entry, and so the team, from a week. */
async function dropVanished({ tx, fileName, tally }: Write, loaded: readonly SetRecord[]) {
  const weekly = loaded.filter((set) => set.kind === 'report' && isWeek(set.slot));
  if (!weekly.length) return [];
  const vanished = await tx
    .delete(sourceSets)
    .where(
      and(
        eq(kind, 'report'),
        eq(sourceSets.fileName, fileName),
        among(slot, new Set(weekly.map((set) => set.slot))),
        sql`not ${sameAs(sourceSets, ['teamId', 'slot'], weekly)}`,
      ),
    )
    .returning();
  for (const { entries } of vanished) tally.removed += entries.length;
  return vanished;
}

/** Keeps a file's box scores, reports and rosters. Returns the sets that changed. */
export async function storeSets(write: Write, loaded: readonly SetRecord[]): Promise<SetRecord[]> {
  if (!loaded.length) return [];
  const { tx, tally, fileName } = write;
  const stored = await tx
    .select({ ...SET_KEY_COLUMNS, entries: sourceSets.entries })
    .from(sourceSets)
    .where(sameAs(sourceSets, SET_KEY, loaded));
  const held = new Map(stored.map((set) => [setId(set), set.entries]));
  const changed = loaded.flatMap((set) => {
    const entries = nextEntries(tally, held.get(setId(set)) ?? [], set);
    if (!entries) return [];
    const lookups = entries.flatMap(lookupsOf);
    return [{ ...set, entries, lookups, unmatched: [], waiting: false, fileName }];
  });
  const replaced = changed.filter((set) => held.has(setId(set)));
  if (replaced.length) await tx.delete(sourceSets).where(sameAs(sourceSets, SET_KEY, replaced));
  await copyRows(tx, sourceSets, changed);
  return [...changed, ...(await dropVanished(write, loaded))];
}

/** The sets with a row that is matched through one of these lookups. */
export async function setsLookingUp(
  { tx, sport }: Write,
  lookups: ReadonlySet<string>,
): Promise<SetKey[]> {
  if (!lookups.size) return [];
  const shared = sql`select from unnest(${sourceSets.lookups}) own where own = any(${sql.param([...lookups])})`;
  return tx
    .select(SET_KEY_COLUMNS)
    .from(sourceSets)
    .where(and(eq(sourceSets.sport, sport), sql`exists (${shared})`));
}
