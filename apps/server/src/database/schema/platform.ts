import type { Sport } from '@overline/core/sports';
import { bigint, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';

export const dataVersions = pgTable(
  'data_versions',
  {
    sport: text().$type<Sport>().notNull(),
    /** `league` covers games, players, appearances and listings. */
    topic: text().$type<'league' | 'odds' | 'picks'>().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    changedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sport, table.topic] })],
);

/** The last run of each job. */
export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  finishedAt: moment().notNull(),
  failure: text(),
});
