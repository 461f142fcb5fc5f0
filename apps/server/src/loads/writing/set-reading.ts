import { firstOfEach, groupBy } from '@overline/core/collections';
import type { Player } from '@overline/core/league/player';
import { and, sql } from 'drizzle-orm';
import { sourceSets } from '../../database/schema/loads.ts';
import { seasonOfSlot } from '../collector.ts';
import type { Directory } from '../matching/directory.ts';
import { mergeEntry } from '../merge.ts';
import { setId, type Entry, type SetKey, type SetKind, type SetRecord } from '../records.ts';
import { among, sameAs } from './bulk.ts';
import type { Calendar } from './calendar.ts';
import { SET_KEY, SET_KEY_COLUMNS } from './store-sets.ts';
import { isSame } from './tally.ts';
import { slotKey, type TeamSlot, type Write } from './write.ts';

/** A write, once its games and players are in place. */
export interface Derivation extends Write {
  directory: Directory;
  calendar: Calendar;
  /** The sets just written, which need no reading back. */
  written: readonly SetRecord[];
}

export interface StoredSet extends SetKey {
  entries: Entry[];
  unmatched: string[];
  waiting: boolean;
}

/** The sets of some teams and days. It notes which of them, and of their names, found a place. */
export class SetReading {
  private readonly bySlot: Map<string, StoredSet[]>;
  private readonly unmatched = new Map<StoredSet, string[]>();

  private constructor(
    private readonly derivation: Derivation,
    private readonly sets: readonly StoredSet[],
  ) {
    this.bySlot = groupBy(sets, slotKey);
  }

  static async open(derivation: Derivation, kinds: readonly SetKind[], slots: readonly TeamSlot[]) {
    const { tx, calendar, written } = derivation;
    const { unmatched, waiting, entries } = sourceSets;
    const wanted = firstOfEach(
      slots.flatMap((slot) => calendar.bothSlots(slot)),
      slotKey,
    );
    const heads = await tx
      .select({ ...SET_KEY_COLUMNS, unmatched, waiting })
      .from(sourceSets)
      .where(and(among(sourceSets.kind, kinds), sameAs(sourceSets, ['teamId', 'slot'], wanted)));
    const bodies = new Map(written.map((set) => [setId(set), set.entries]));
    const unread = heads.filter((head) => !bodies.has(setId(head)));
    const query = tx.select({ ...SET_KEY_COLUMNS, entries }).from(sourceSets);
    const read = unread.length ? await query.where(sameAs(sourceSets, SET_KEY, unread)) : [];
    for (const set of read) bodies.set(setId(set), set.entries);
    const sets = heads.map((head) => ({ ...head, entries: bodies.get(setId(head)) ?? [] }));
    return new SetReading(derivation, sets);
  }

  at(slot: TeamSlot): StoredSet[] {
    const slots = this.derivation.calendar.bothSlots(slot);
    return slots.flatMap((own) => this.bySlot.get(slotKey(own)) ?? []);
  }

  /** A set's entries by player. Two spellings of one player become one entry. */
  match(set: StoredSet): Map<Player, Entry> {
    const { directory, sport } = this.derivation;
    const season = seasonOfSlot(sport, set.slot);
    const matched = new Map<Player, Entry>();
    const unmatched: string[] = [];
    for (const entry of set.entries) {
      const player = directory.ofEntry(entry, set.teamId, season);
      const held = player && matched.get(player);
      if (player) matched.set(player, held ? mergeEntry(held, entry) : entry);
      else unmatched.push(entry.name);
    }
    this.unmatched.set(set, unmatched);
    return matched;
  }

  /** A teammate whom a matched set names. */
  teammate(set: StoredSet, name: string): Player | undefined {
    const { directory, sport } = this.derivation;
    const player = directory.ofEntry({ name }, set.teamId, seasonOfSlot(sport, set.slot));
    if (!player) this.unmatched.get(set)?.push(name);
    return player;
  }

  /** Records what was left over: a set that was never matched is waiting for its game. */
  async close(): Promise<void> {
    const changed = this.sets.flatMap((set) => {
      const { teamId, slot, kind, edition } = set;
      const [unmatched, waiting] = [this.unmatched.get(set) ?? [], !this.unmatched.has(set)];
      const isAsBefore = waiting === set.waiting && isSame(unmatched, set.unmatched);
      return isAsBefore ? [] : [{ teamId, slot, kind, edition, unmatched, waiting }];
    });
    if (!changed.length) return;
    await this.derivation.tx.execute(sql`
      update source_sets s set unmatched = n.unmatched, waiting = n.waiting
      from json_to_recordset(${JSON.stringify(changed)})
        n("teamId" text, slot text, kind text, edition text, unmatched text[], waiting boolean)
      where (s.team_id, s.slot, s.kind, s.edition) = (n."teamId", n.slot, n.kind, n.edition)`);
  }
}
