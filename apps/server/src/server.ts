import { Module, type LoggerService, type ModuleMetadata } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AccountsModule } from './accounts/accounts.module.ts';
import { Database } from './database/database.ts';
import { EntitlementsModule } from './entitlements/entitlements.module.ts';
import { describeFailure } from './failures.ts';
import { HealthController } from './http/health.controller.ts';
import { createAdapter, setUpHttp } from './http/set-up.ts';
import { JobQueue } from './jobs/job-queue.ts';
import { LoadsModule } from './loads/loads.module.ts';
import { NoticesModule } from './notices/notices.module.ts';
import { PicksModule } from './picks/picks.module.ts';
import { PlatformModule } from './platform.module.ts';
import { ResearchModule } from './research.module.ts';
import { SavedModule } from './saved/saved.module.ts';
import { Clock, Mail, Push, Receipts, type Services } from './services.ts';
import { SETTINGS, type Settings } from './settings.ts';

@Module({
  imports: [
    LoadsModule,
    PicksModule,
    ResearchModule,
    AccountsModule,
    EntitlementsModule,
    SavedModule,
    NoticesModule,
  ],
  controllers: [HealthController],
})
class ServerModule {}

export interface ServerOptions {
  settings: Settings;
  services: Services;
  logger: LoggerService | false;
  modules?: ModuleMetadata['imports'];
}

/** The whole server on a migrated database, not yet listening or running jobs. */
export async function createServer(options: ServerOptions): Promise<NestFastifyApplication> {
  const { settings, services, logger, modules = [] } = options;
  const platform = PlatformModule.with({
    database: await Database.open(settings.DATABASE_URL),
    working: true,
    handedIn: [
      { provide: SETTINGS, useValue: settings },
      { provide: Clock, useValue: services.clock },
      { provide: Mail, useValue: services.mail },
      { provide: Receipts, useValue: services.receipts },
      { provide: Push, useValue: services.push },
    ],
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: ServerModule, imports: [platform, ...modules] },
    createAdapter(settings),
    { logger, abortOnError: false, bodyParser: false },
  );
  setUpHttp(app, settings);
  return app.init();
}

/** Starts the jobs and listens. */
export async function serve(app: NestFastifyApplication): Promise<void> {
  const { PORT, HOST } = app.get<Settings>(SETTINGS);
  await app.get(JobQueue).work();
  await app.listen(PORT, HOST).catch((error: unknown) => {
    throw new Error(`HOST and PORT can't be used: ${describeFailure(error)}`);
  });
}
