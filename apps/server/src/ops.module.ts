import { Module } from '@nestjs/common';
import { PicksCommand } from './picks/picks.command.ts';
import { PicksModule } from './picks/picks.module.ts';

/** The operator's commands, with the services that they call. */
@Module({
  imports: [PicksModule],
  providers: [PicksCommand],
})
export class OpsModule {}
