import { Module } from '@nestjs/common';
import { AccountsModule } from '@overline/server/accounts/accounts.module';
import { EntitlementsModule } from '@overline/server/entitlements/entitlements.module';
import { LoadsModule } from '@overline/server/loads/loads.module';
import { PicksModule } from '@overline/server/picks/picks.module';
import { SavedModule } from '@overline/server/saved/saved.module';
import { createServer } from '@overline/server/server';
import { readSettings } from '@overline/server/settings';
import { DevClock } from '../stand-ins/dev-clock.ts';
import { PrintedMail, UNUSED_MAIL_SETTINGS } from '../stand-ins/printed-mail.ts';
import { RecordedPush } from '../stand-ins/recorded-push.ts';
import { standIns } from '../stand-ins/stand-ins.ts';
import { DevData } from './dev-data.ts';
import { DevStore } from './dev-store.ts';
import { DevController } from './dev.controller.ts';
import { Feed } from './feed.ts';
import type { Progress } from './progress.ts';
import { TestLogins } from './test-logins.ts';
import { Timeline } from './timeline.ts';

@Module({
  imports: [AccountsModule, EntitlementsModule, LoadsModule, PicksModule, SavedModule],
  controllers: [DevController],
  providers: [DevStore, Feed, Timeline, TestLogins],
})
class DevModule {}

interface Options {
  environment: NodeJS.ProcessEnv;
  data: DevData;
  /** Where the clock stands still. Without it, the clock runs. */
  at: number | undefined;
  progress: Progress;
}

/** The real server with the stand-ins handed in and its data up to date, not yet listening. */
export async function createDevServer({ environment, data, at, progress }: Options) {
  const services = standIns(at);
  const providers = [
    { provide: DevData, useValue: data },
    { provide: DevClock, useValue: services.clock },
    { provide: PrintedMail, useValue: services.mail },
    { provide: RecordedPush, useValue: services.push },
  ];
  const settings = readSettings({ ...UNUSED_MAIL_SETTINGS, ...environment });
  const modules = [{ module: DevModule, providers }];
  const app = await createServer({ settings, services, modules, logger: false });
  await app.get(Timeline).start(progress);
  await app.get(TestLogins).prepare();
  return app;
}
