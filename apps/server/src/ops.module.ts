import { Module } from '@nestjs/common';
import { Accounts } from './accounts/accounts.ts';
import { Limits } from './accounts/limits.ts';
import { GrantCommand } from './entitlements/grant.command.ts';
import { Grants } from './entitlements/grants.ts';
import { LoadCommand } from './loads/load.command.ts';
import { Loader } from './loads/loader.ts';
import { StatusCommand } from './loads/status/status.command.ts';
import { PickIds } from './picks/pick-ids.ts';
import { PickJob } from './picks/pick-job.ts';
import { PicksCommand } from './picks/picks.command.ts';
import { SettleCommand } from './saved/settle.command.ts';
import { Settlement } from './saved/settlement.ts';

/** The operator's commands, with the services that they call. No controller is loaded. */
@Module({
  providers: [
    Loader,
    LoadCommand,
    StatusCommand,
    PickIds,
    PickJob,
    PicksCommand,
    Accounts,
    Limits,
    Grants,
    GrantCommand,
    Settlement,
    SettleCommand,
  ],
})
export class OpsModule {}
