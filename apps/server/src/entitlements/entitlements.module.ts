import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { EntitlementsController } from './entitlements.controller.ts';
import { Grants } from './grants.ts';
import { Purchases } from './purchases.ts';

@Module({
  imports: [AccountsModule],
  controllers: [EntitlementsController],
  providers: [Grants, Purchases],
  exports: [Grants],
})
export class EntitlementsModule {}
