import { Injectable } from '@nestjs/common';
import { Database } from '@overline/server/database/database';
import { z } from 'zod';

const keptSchema = z.object({
  clockOffset: z.number().default(0),
  /** The day of the first start, and the moment up to which the sample league is loaded. */
  firstDay: z.string().optional(),
  loadedUntil: z.number().optional(),
  hasHistories: z.boolean().default(false),
});
type Kept = z.infer<typeof keptSchema>;

/** What the dev server remembers across restarts, beside the data that it describes. */
@Injectable()
export class DevStore {
  constructor(private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    await this.database.pool.query(`
      create schema if not exists dev;
      create table if not exists dev.state as select '{}'::jsonb as kept`);
  }

  async read(): Promise<Kept> {
    const { rows } = await this.database.pool.query<{ kept: unknown }>(
      'select kept from dev.state',
    );
    return keptSchema.parse(rows[0]?.kept);
  }

  async keep(changes: Partial<Kept>): Promise<void> {
    await this.database.pool.query('update dev.state set kept = kept || $1', [changes]);
  }
}
