import { Module } from '@nestjs/common';

/** The operator's commands, with the services that they call. */
@Module({
  providers: [],
})
export class OpsModule {}
