import { sum } from '@overline/core/numbers';
import type { Sport } from '@overline/core/sports';
import { sql } from 'drizzle-orm';
import type { Db } from './database.ts';
import { dataVersions } from './schema/platform.ts';

type Row = typeof dataVersions.$inferSelect;
type Topic = Row['topic'];

export interface Version {
  version: number;
  changedAt: number | null;
}

/** The version of some topics of a sport, or with no arguments, of everything. */
export type Versions = (sport?: Sport, ...topics: Topic[]) => Version;

/** Call it in each transaction that changes what readers see. Every server's caches follow it. */
export async function raiseVersion(tx: Db, sport: Sport, topic: Topic): Promise<void> {
  const changedAt = Date.now();
  await tx
    .insert(dataVersions)
    .values({ sport, topic, version: 1, changedAt })
    .onConflictDoUpdate({
      target: [dataVersions.sport, dataVersions.topic],
      set: { version: sql`${dataVersions.version} + 1`, changedAt },
    });
}

export async function readVersions(db: Db): Promise<Versions> {
  const all = await db.select().from(dataVersions);
  return (sport, ...topics) => {
    const rows = all.filter(
      (row) => (!sport || row.sport === sport) && (!topics.length || topics.includes(row.topic)),
    );
    return {
      version: sum(rows.map(({ version }) => version)),
      changedAt: rows.length ? Math.max(...rows.map(({ changedAt }) => changedAt)) : null,
    };
  };
}
