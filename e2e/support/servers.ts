import { randomBytes } from 'node:crypto';
import { startDevServer } from '@overline/dev-server/harness/dev-server-process';
import { serveWebApp } from '@overline/dev-server/harness/web-app';
import { findCluster } from '@overline/dev-server/launch/cluster';
import { OwnDatabase } from '@overline/dev-server/launch/own-database';

/** Where the clock stands in every journey: 11:00 Eastern on a Sunday, before any game. */
const MOMENT = '2025-11-16T16:00:00.000Z';

export interface Site {
  apiUrl: string;
  appUrl: string;
}

const startOn = ({ name }: OwnDatabase) => startDevServer(['--database', name, '--at', MOMENT]);

async function database(name = `overline_e2e_${randomBytes(6).toString('hex')}`) {
  return new OwnDatabase(await findCluster(), name);
}

/** Fills a database with the sample league, for servers to copy. */
export async function makeTemplate() {
  const template = await database();
  try {
    await (await startOn(template)).stop();
    return template;
  } catch (error) {
    await template.drop({ force: true });
    throw error;
  }
}

/** A dev server on its own copy of the template, with the app in front of it. */
export async function startSite(): Promise<Site & { stop(): Promise<void> }> {
  const { E2E_TEMPLATE, E2E_EXPORT, E2E_APP_URL } = process.env;
  const copy = await database();
  if (E2E_TEMPLATE) await copy.copyFrom(await database(E2E_TEMPLATE));
  const server = await startOn(copy).catch(async (error) => {
    await copy.drop({ force: true });
    throw error;
  });
  const app = E2E_EXPORT ? await serveWebApp(E2E_EXPORT, server.url) : undefined;
  return {
    apiUrl: server.url,
    appUrl: app?.url ?? E2E_APP_URL!,
    async stop() {
      app?.stop();
      await server.stop();
      await copy.drop({ force: true });
    },
  };
}
