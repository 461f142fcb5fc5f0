import { Controller } from '@nestjs/common';
import type { Call, ResponseOf } from '@overline/core/api/call';
import { doneSchema } from '@overline/core/api/common';
import { Database } from '../database/database.ts';
import { Route } from './route.ts';

const getHealth = {
  method: 'GET',
  path: '/health',
  summary: 'Succeeds while the server can reach its database',
  access: 'public',
  response: doneSchema,
} as const satisfies Call;

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Route(getHealth)
  async health(): Promise<ResponseOf<typeof getHealth>> {
    await this.database.pool.query('select 1');
    return { ok: true };
  }
}
