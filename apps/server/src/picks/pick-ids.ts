import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Outcome } from '@overline/core/markets';
import { Database } from '../database/database.ts';
import { pickSecret } from '../database/schema/picks.ts';

/** Gives each outcome the same unguessable id every time, whether or not it is ever published. */
@Injectable()
export class PickIds {
  private key = '';

  constructor(private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    const [secret] = await this.database.db
      .insert(pickSecret)
      .values({})
      .onConflictDoUpdate({ target: pickSecret.id, set: { id: 1 } })
      .returning();
    if (!secret) throw new Error('The key for pick ids could not be read.');
    this.key = secret.key;
  }

  of({ gameId, subjectId, market, side, line }: Outcome): string {
    return createHmac('sha256', this.key)
      .update([gameId, subjectId, market, side, line].join(' '))
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }
}
