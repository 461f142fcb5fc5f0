import { ConsoleLogger } from '@nestjs/common';
import { smtpMail } from './accounts/smtp-mail.ts';
import { exitWith, logFailure } from './failures.ts';
import { createServer, serve } from './server.ts';
import { readSettings } from './settings.ts';

const SIGNALS = ['SIGTERM', 'SIGINT'];

// pg-boss records a job's end without awaiting it. A database outage there must not end the process.
process.on('unhandledRejection', (error) => logFailure('Unhandled', error));

try {
  const settings = readSettings(process.env);
  const app = await createServer({
    settings,
    logger: false,
    services: {
      clock: { now: Date.now },
      mail: smtpMail(settings),
      // With no store, no receipt is genuine. With no push vendor, the app collects its notices.
      receipts: { verify: () => Promise.resolve(null) },
      push: { send: () => Promise.resolve() },
    },
  });
  app.enableShutdownHooks(SIGNALS, { useProcessExit: true });
  await serve(app);
  // Logging begins here, so that a failed start prints one plain line.
  const logger = new ConsoleLogger({ json: true });
  app.useLogger(logger);
  for (const signal of SIGNALS) process.once(signal, () => logger.log('Stopping', 'Server'));
  logger.log(`Listening on ${await app.getUrl()}`, 'Server');
} catch (error) {
  exitWith(error);
}
