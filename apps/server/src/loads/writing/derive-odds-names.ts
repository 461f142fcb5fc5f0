import { isTeamMarket } from '@overline/core/markets';
import { seasonOfDay } from '@overline/core/sports';
import { and, like, or } from 'drizzle-orm';
import { oddsNames } from '../../database/schema/odds.ts';
import type { Directory } from '../matching/directory.ts';
import { nameForm } from '../matching/name-forms.ts';
import type { BoardRecord } from '../records.ts';
import { among, replaceRows } from './bulk.ts';
import { gameInId } from '../matching/game-in-id.ts';
import type { Write } from './write.ts';

interface Quoted {
  gameId: string;
  name: string;
}

const quotedId = ({ gameId, name }: Quoted) => `${gameId}|${name}`;

function namesOn(boards: readonly BoardRecord[]): Map<string, Quoted> {
  const quoted = new Map<string, Quoted>();
  for (const { gameId, market, lines } of boards) {
    if (isTeamMarket(market)) continue;
    for (const name in lines) quoted.set(quotedId({ gameId, name }), { gameId, name });
  }
  return quoted;
}

/**
 * Matches the names on new boards, and again those that these lookups lead to.
 * Returns whether any match changed.
 */
export async function deriveOddsNames(
  { tx, sport }: Write,
  boards: readonly BoardRecord[],
  { directory, lookups }: { directory: Directory; lookups: ReadonlySet<string> },
): Promise<boolean> {
  const inSport = like(oddsNames.gameId, `${sport}-%`);
  const all = lookups.size
    ? await tx.selectDistinct({ name: oddsNames.name }).from(oddsNames).where(inSport)
    : [];
  const doubted = new Set(
    all
      .map(({ name }) => name)
      .filter((name) => nameForm(name).lookups.some((own) => lookups.has(own))),
  );
  const wanted = namesOn(boards);
  if (!wanted.size && !doubted.size) return false;

  const gameIds = new Set(boards.map(({ gameId }) => gameId));
  const stored = await tx
    .select()
    .from(oddsNames)
    .where(
      or(
        among(oddsNames.gameId, gameIds),
        doubted.size ? and(inSport, among(oddsNames.name, doubted)) : undefined,
      ),
    );
  const held = new Map(stored.map((row) => [quotedId(row), row.playerId]));
  for (const row of stored) {
    if (doubted.has(row.name)) wanted.set(quotedId(row), row);
    else wanted.delete(quotedId(row));
  }
  const changed = [...wanted].flatMap(([id, { gameId, name }]) => {
    const { day, teamIds } = gameInId(gameId);
    const mention = { name, teamIds, season: seasonOfDay(sport, day), inProp: true };
    const playerId = directory.named(mention)?.id ?? null;
    return held.get(id) === playerId ? [] : [{ gameId, name, playerId }];
  });
  await replaceRows(tx, oddsNames, ['gameId', 'name'], changed);
  return changed.length > 0;
}
