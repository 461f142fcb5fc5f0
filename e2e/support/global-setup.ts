import { exportWebApp } from '@overline/dev-server/harness/web-app';
import { makeTemplate, startSite } from './servers.ts';

/** Makes whatever the environment does not name, and names it there for the workers. */
export default async function globalSetup() {
  const { env } = process;
  if (env.E2E_API_URL && env.E2E_APP_URL) return;

  const [exported, filled] = await Promise.allSettled([
    env.E2E_EXPORT ?? exportWebApp('dev/mobile'),
    env.E2E_TEMPLATE ? undefined : makeTemplate(),
  ]);
  if (filled.status === 'rejected') throw filled.reason;
  const dropTemplate = () => filled.value?.drop({ force: true });
  try {
    if (exported.status === 'rejected') throw exported.reason;
    env.E2E_EXPORT = exported.value;
    env.E2E_TEMPLATE ??= filled.value?.name;
    const shared = await startSite();
    env.E2E_API_URL = shared.apiUrl;
    env.E2E_APP_URL = shared.appUrl;
    return () => shared.stop().finally(dropTemplate);
  } catch (error) {
    await dropTemplate();
    throw error;
  }
}
