import { getPicks } from '@overline/core/api/picks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { callQuery, queryClient } from '../src/services/query-client';
import { restoreStores } from './support/device';
import { aList, aPick } from './support/picks';
import { launchApp, renderApp } from './support/render-app';
import { server } from './support/server';
import firstRelease from './support/stored-by-1.0.0.json';

const responses = { 'GET /picks': aList([aPick('Ada Marsh')]) };
const sent = (call: string) => server.received.find((request) => request.call === call);

/** Starts on the first release's storage, with these texts in place of some of it. */
async function launchWith(texts: Record<string, string> = {}) {
  for (const [key, value] of Object.entries(firstRelease))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  await AsyncStorage.multiSet(Object.entries(texts));
  await restoreStores();
  await launchApp('/', { responses });
}

function expectLoggedErrors() {
  for (const level of ['error', 'warn'] as const)
    spies.push(jest.spyOn(console, level).mockImplementation());
}
const spies: jest.SpyInstance[] = [];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

test('all that the first release stored is read, and what it left unsent is sent', async () => {
  await launchWith();
  await waitFor(() => {
    expect(sent('PUT /saved-picks')).toMatchObject({ token: 'kept', body: { line: 24.5 } });
    expect(sent('PATCH /me')?.body).toEqual({ theme: 'dark', language: 'en' });
  });
  expect(sent('POST /entitlements/verify')?.body).toEqual({ receipt: 'paid' });
  expect(sent('GET /picks')?.query).toEqual({ sport: 'nba' });
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  await screen.findByRole('button', { name: 'Ivo Brandt' });
});

test('stores that are cut off or hold nonsense start afresh, and spare the others', async () => {
  expectLoggedErrors();
  const holding = (state: unknown) => JSON.stringify({ state, version: 1 });
  const { accountId } = firstRelease['overline.queue'].state;
  await launchWith({
    'overline.preferences': holding({ sport: 'mlb', theme: 7 }),
    'overline.queue': holding({ accountId, changes: [{}] }),
    'overline.receipts': holding({ unverified: null }),
    'overline.unsent-settings': '{"state":{"the',
    'overline.cache.v1': '[{"buster":"1.0.0","timest',
  });
  await screen.findByText('Ada Marsh');
  expect(sent('GET /picks')).toMatchObject({ token: 'kept', query: { sport: 'nfl' } });
});

test('a cached answer that crashes its screen gives way on trying again', async () => {
  expectLoggedErrors();
  const { queryKey } = callQuery(getPicks, { query: { sport: 'nfl' } });
  queryClient.setQueryData(queryKey, { picks: 'of another shape' } as any);
  await renderApp('/', { responses });
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Ada Marsh')).toBeOnTheScreen();
});
