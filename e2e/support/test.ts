import { test as base, expect } from '@playwright/test';
import { Api, PrivateApi, type User } from './api.ts';
import { prepareDevice, type Device } from './device.ts';
import { startSite, type Site } from './servers.ts';

export { expect };
export { expectAccessible } from './accessibility.ts';

/** Chromium logs each refused or offline request itself, however well the app handles it. */
const NETWORK_NOTE = /^Failed to load resource/;

interface Fixtures {
  site: Site;
  api: Api;
  /** Opens an address past the age gate, and returns the account that is signed in. */
  open: (path: string, device?: Device) => Promise<User | undefined>;
  /** Must be empty when the journey ends. */
  consoleErrors: string[];
}

/** For journeys that change only their own accounts. They share one server. */
export const test = base.extend<Fixtures>({
  site: [{ apiUrl: process.env.E2E_API_URL!, appUrl: process.env.E2E_APP_URL! }, { option: true }],
  baseURL: ({ site }, use) => use(site.appUrl),
  api: ({ site }, use) => use(new Api(site.apiUrl)),
  open: ({ page, api }, use) =>
    use(async (path, device = {}) => {
      const user = await prepareDevice(page, api, device);
      await page.goto(path);
      return user;
    }),
  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
      context.on('console', (message) => {
        const text = message.text();
        if (message.type() === 'error' && !NETWORK_NOTE.test(text)) errors.push(text);
      });
      await use(errors);
      expect(errors, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],
});

/** For journeys that load data or move the clock. Each costs a few seconds for its own server. */
export const privateTest = test.extend<{ api: PrivateApi }>({
  site: async ({}, use) => {
    const site = await startSite();
    await use(site);
    await site.stop();
  },
  api: ({ site }, use) => use(new PrivateApi(site.apiUrl)),
  context: async ({ context, site }, use) => {
    // An app that `npm run dev` serves has that server's address built in.
    if (!process.env.E2E_EXPORT) {
      const builtIn = new URL(process.env.E2E_API_URL!).port;
      await context.route(
        ({ port }) => port === builtIn,
        (route, request) => route.continue({ url: request.url().replace(/^.*?:\d+/, site.apiUrl) }),
      );
    }
    await use(context);
  },
});
