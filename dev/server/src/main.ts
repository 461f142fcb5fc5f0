import { ConsoleLogger } from '@nestjs/common';
import { exitWith } from '@overline/server/failures';
import { serve } from '@overline/server/server';
import { findCluster } from './launch/cluster.ts';
import { startApp } from './launch/expo.ts';
import { networkAddress, requireFreePort } from './launch/network.ts';
import { readOptions, type Options } from './launch/options.ts';
import { OwnDatabase } from './launch/own-database.ts';
import { exitWhenAsked } from './launch/stopping.ts';
import { createDevServer } from './server/create-dev-server.ts';
import { printedProgress } from './server/progress.ts';
import { TEST_LOGINS } from './server/test-logins.ts';

/** The operator's files go into an empty database each time, so that no earlier file shows. */
async function openDatabase({ database, data, at, reset, seed, scale }: Options): Promise<string> {
  const usualName = `overline_dev${data ? '_data' : at === undefined ? '' : '_at'}`;
  const own = new OwnDatabase(await findCluster(), database ?? usualName);
  if (reset || data) await own.drop();
  await own.ensure(data ? 'files' : JSON.stringify({ seed, scale, at }));
  return own.url;
}

function welcome({ app, appPort }: Options, port: string, network: string | undefined): string {
  const lines = [
    app && `In a browser  http://localhost:${appPort}`,
    app &&
      network &&
      `On a phone    exp://${network}:${appPort} in Expo Go, or http://${network}:${appPort}`,
    `API           http://127.0.0.1:${port}`,
    `Test logins   ${TEST_LOGINS.map(({ email }) => email).join(', ')}`,
  ];
  const table = lines.filter(Boolean).join('\n  ');
  return `\nOverline is running.\n  ${table}\nSign-in codes are printed here. Ctrl-C stops everything.\n`;
}

async function start(options: Options): Promise<void> {
  const { port, appPort, app, at, seed, scale } = options;
  if (app && (port === 0 || port === appPort)) {
    throw new Error('The app needs the server on a fixed port of its own: change --port.');
  }
  await requireFreePort(port, '--port');
  if (app) await requireFreePort(appPort, '--app-port');
  const network = app ? networkAddress() : undefined;
  const environment = {
    DATABASE_URL: await openDatabase(options),
    PORT: String(port),
    HOST: app ? '0.0.0.0' : '127.0.0.1',
    ALLOWED_ORIGINS: network && `http://${network}:${appPort}`,
  };
  const data = { paths: options.data ?? [], seed, scale };
  const host = network ?? 'localhost';
  const [server, appLog] = await Promise.all([
    createDevServer({ environment, data, at, progress: printedProgress() }),
    app && startApp(appPort, `http://${host}:${port}`, host),
  ]);
  await serve(server);
  server.useLogger(new ConsoleLogger({ logLevels: ['warn', 'error'] }));
  console.log(welcome(options, new URL(await server.getUrl()).port, network));
  if (appLog) appLog.pipe(process.stdout);
}

exitWhenAsked();
try {
  await start(readOptions());
} catch (error) {
  exitWith(error);
}
