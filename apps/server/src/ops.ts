import { CommandFactory } from 'nest-commander';
import { Database } from './database/database.ts';
import { exitWith } from './failures.ts';
import { OpsModule } from './ops.module.ts';
import { PlatformModule } from './platform.module.ts';
import { Clock } from './services.ts';
import { readOpsSettings } from './settings.ts';

try {
  const platform = PlatformModule.with({
    database: await Database.open(readOpsSettings(process.env).DATABASE_URL),
    working: false,
    handedIn: [{ provide: Clock, useValue: { now: Date.now } }],
  });
  await CommandFactory.run(
    { module: OpsModule, imports: [platform] },
    { cliName: 'ops', abortOnError: false, serviceErrorHandler: exitWith },
  );
} catch (error) {
  exitWith(error);
}
