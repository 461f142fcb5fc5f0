import { randomUUID } from 'node:crypto';
import type { Player } from '@overline/core/league/player';
import type { Sport } from '@overline/core/sports';
import { eq } from 'drizzle-orm';
import { players } from '../../database/schema/league.ts';
import { aliases, nameRevisions, sourcePlayers } from '../../database/schema/loads.ts';
import { Directory } from '../matching/directory.ts';
import { spelling } from '../matching/name-forms.ts';
import type { PlayerRow } from '../matching/people.ts';
import { mergePlayer } from '../merge.ts';
import type { AliasRecord, PlayerRecord, Records } from '../records.ts';
import { replaceRows } from './bulk.ts';
import { differs, isSame } from './tally.ts';
import type { Write } from './write.ts';

/** A sport's players as one revision has them. Never changed once made: its load may roll back. */
interface Known {
  revision: string | undefined;
  rows: ReadonlyMap<string, PlayerRow>;
  aliases: ReadonlyMap<string, AliasRecord>;
  players: ReadonlyMap<string, Player>;
  directory: Directory;
}
export type KnownPlayers = Map<Sport, Known>;

const rowId = ({ key, source }: PlayerRecord) => `${key}|${source}`;
const aliasId = ({ alias, teamId }: AliasRecord) => `${spelling(alias)}|${teamId}`;
const playerId = ({ id }: Player) => id;

function withItems<T>(held: Iterable<[string, T]>, items: readonly T[], idOf: (item: T) => string) {
  const all = new Map(held);
  for (const item of items) all.set(idOf(item), item);
  return all;
}

async function readKnown({ tx, sport }: Write, cache: KnownPlayers): Promise<Known> {
  const [current] = await tx.select().from(nameRevisions).where(eq(nameRevisions.sport, sport));
  const cached = cache.get(sport);
  if (cached && current && cached.revision === current.revision) return cached;
  const rows = await tx.select().from(sourcePlayers).where(eq(sourcePlayers.sport, sport));
  const given = await tx.select().from(aliases).where(eq(aliases.sport, sport));
  const shown = await tx.select().from(players).where(eq(players.sport, sport));
  const known = {
    revision: current?.revision,
    rows: withItems<PlayerRow>([], rows, rowId),
    aliases: withItems([], given, aliasId),
    players: withItems([], shown, playerId),
    directory: new Directory(sport, rows, given, shown.map(playerId)),
  };
  cache.set(sport, known);
  return known;
}

function changesTo(known: Known, { tally }: Write, records: Records) {
  const rows = records.players.flatMap((record): PlayerRow[] => {
    const held = known.rows.get(rowId(record));
    const facts = held ? mergePlayer(held.facts, record.facts) : record.facts;
    return differs(tally, held?.facts, facts)
      ? [{ ...record, facts, playerId: held?.playerId ?? null }]
      : [];
  });
  const given = records.aliases.flatMap((record) => {
    const held = known.aliases.get(aliasId(record));
    return differs(tally, held?.player, record.player)
      ? [{ ...(held ?? record), player: record.player }]
      : [];
  });
  return { rows, aliases: given };
}

/** Each id whose rows now belong to another player leads to him, as do those that led to it. */
function mergedAway(known: Known, directory: Directory): Player[] {
  const living = new Set(directory.players.map(playerId));
  const heirs = new Map<string | null, string>();
  for (const { key, playerId: was } of known.rows.values()) {
    const heir = was && !living.has(was) ? directory.withKey(key) : undefined;
    if (heir) heirs.set(was, heir.id);
  }
  return [...known.players.values()].flatMap((player) => {
    const mergedInto = heirs.get(player.id) ?? heirs.get(player.mergedInto);
    return mergedInto ? [{ ...player, mergedInto }] : [];
  });
}

/** Works out who is who after these changes, and which rows that rewrites. */
function revise(sport: Sport, known: Known, changes: ReturnType<typeof changesTo>) {
  const rows = withItems(known.rows, changes.rows, rowId);
  const given = withItems(known.aliases, changes.aliases, aliasId);
  const directory = new Directory(
    sport,
    [...rows.values()],
    [...given.values()],
    known.players.keys(),
  );
  const newRows = [...rows.values()].flatMap((row) => {
    const id = directory.withKey(row.key)?.id;
    const isAsBefore =
      row === known.rows.get(rowId(row)) && id === known.directory.withKey(row.key)?.id;
    return isAsBefore ? [] : [{ ...row, playerId: id ?? row.playerId }];
  });
  const newPlayers = [...directory.players, ...mergedAway(known, directory)].filter(
    (player) => !isSame(known.players.get(player.id), player),
  );
  const next = {
    revision: randomUUID(),
    rows: withItems(rows, newRows, rowId),
    aliases: given,
    players: withItems(known.players, newPlayers, playerId),
    directory,
  };
  return { next, newRows, newPlayers };
}

/** Keeps a file's players and aliases. `lookups` finds whatever may now match differently. */
export async function storePlayers(write: Write, records: Records, cache: KnownPlayers) {
  const { tx, sport } = write;
  const known = await readKnown(write, cache);
  const changes = changesTo(known, write, records);
  if (!changes.rows.length && !changes.aliases.length) {
    return {
      directory: known.directory,
      lookups: new Set<string>(),
      changed: false,
      typedNewcomers: [],
    };
  }
  const { next, newRows, newPlayers } = revise(sport, known, changes);
  await replaceRows(tx, sourcePlayers, ['key', 'source'], newRows);
  await replaceRows(tx, aliases, ['sport', 'alias', 'teamId'], changes.aliases);
  await replaceRows(tx, players, ['id'], newPlayers);
  await replaceRows(tx, nameRevisions, ['sport'], [{ sport, revision: next.revision }]);
  cache.set(sport, next);

  const keys = new Set(newRows.map(({ key }) => key));
  const names = changes.aliases.map(({ alias }) => alias);
  const lookups = [
    ...known.directory.doubts(next.directory, keys, names),
    ...next.directory.doubts(known.directory, keys, names),
  ];
  const isTyped = records.players[0]?.source === 'sheet';
  return {
    directory: next.directory,
    lookups: new Set(lookups),
    changed: newPlayers.length > 0,
    typedNewcomers: newPlayers
      .filter(({ id }) => isTyped && !known.players.has(id))
      .map(({ name }) => name),
  };
}
