import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { Database } from '../database/database.ts';
import { JobQueue } from '../jobs/job-queue.ts';
import { Clock } from '../services.ts';
import { AccessGuard } from './access.guard.ts';
import { AccountsController } from './accounts.controller.ts';
import { Accounts } from './accounts.ts';
import { Limits } from './limits.ts';
import { pruneAccounts } from './prune-accounts.ts';
import { Sessions } from './sessions.ts';
import { SignInController } from './sign-in.controller.ts';
import { SignIn } from './sign-in.ts';

@Module({
  controllers: [SignInController, AccountsController],
  providers: [Accounts, Limits, Sessions, SignIn, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [Accounts, Sessions],
})
export class AccountsModule {
  constructor(jobs: JobQueue, database: Database, clock: Clock) {
    jobs.handle('prune-accounts', () => pruneAccounts(database.db, clock.now()));
  }
}
