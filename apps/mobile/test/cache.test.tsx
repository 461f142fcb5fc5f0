import { HOUR } from '@overline/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { QueryView } from '../src/components/ui/query-view';
import { Text } from '../src/components/ui/text';
import { useCall } from '../src/hooks/use-call';
import { queryClient } from '../src/services/query-client';
import { persistOptions } from '../src/services/query-storage';
import { endSession } from '../src/store/session';
import { anAccount, anEntitlement } from './support/accounts';
import { setOnline } from './support/device';
import { NOW, renderApp } from './support/render-app';
import { failure, server } from './support/server';

const getWord = {
  method: 'GET',
  path: '/word',
  summary: 'A call of this test’s own',
  access: 'tiered',
  response: z.object({ updatedAt: z.string(), word: z.string() }),
} as const;

function Word() {
  return (
    <QueryView query={useCall(getWord, {})} skeleton={null}>
      {({ word }) => <Text>{word}</Text>}
    </QueryView>
  );
}

const stored = async () => (await AsyncStorage.getItem('overline.cache.v1')) ?? '';
const untilStored = (text: string) => waitFor(async () => expect(await stored()).toContain(text));
const saying = (word: string) => ({ updatedAt: NOW, word });
const launch = (answer: unknown, options = {}) =>
  renderApp('/blank', { responses: { 'GET /word': answer }, overlay: <Word />, ...options });

async function relaunch(answer: unknown) {
  screen.unmount();
  queryClient.clear();
  await launch(answer);
}

test('a second launch shows the cached answer without waiting for the server', async () => {
  await launch(saying('remembered'));
  await untilStored('remembered');
  await relaunch(() => new Promise(() => {}));
  expect(screen.getByText('remembered')).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();

  act(() => setOnline(false));
  expect(screen.getByText('Offline · Last updated 1:00 PM ET')).toBeOnTheScreen();

  setOnline(true, { announced: false });
  await waitFor(() => expect(screen.queryAllByText(/^Offline/).length).toBe(0));
});

test('the last good answer outlives a failure, and a restart after it', async () => {
  await launch(saying('sturdy'));
  await screen.findByText('sturdy');
  server.responses['GET /word'] = failure('timeout');
  await act(() => queryClient.refetchQueries());
  expect(await screen.findByText('Couldn’t refresh · Last updated 1:00 PM ET')).toBeOnTheScreen();

  await untilStored('"errorUpdateCount":1');
  await relaunch(failure('offline'));
  expect(screen.getByText('sturdy')).toBeOnTheScreen();
});

test('with nothing cached, a failure is explained and can be retried', async () => {
  await launch(failure('unavailable'));
  await screen.findByText(/unavailable right now/);
  server.responses['GET /word'] = saying('recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('recovered')).toBeOnTheScreen();
});

describe('a subscriber’s answer, while offline,', () => {
  const plan = anEntitlement('all_monthly', Date.now() + HOUR);

  beforeEach(async () => {
    await launch(saying('paid-for'), { account: anAccount({ entitlements: [plan] }) });
    await untilStored('paid-for');
    await screen.findByText('paid-for');
    act(() => setOnline(false));
  });

  test('leaves the screen and the phone on signing out', async () => {
    act(endSession);
    expect(screen.queryByText('paid-for')).toBeNull();
    await waitFor(async () => expect(await stored()).not.toContain('paid-for'));
  });

  test('is not brought back by a launch that follows sign-out too soon for a write', async () => {
    const text = await stored();
    screen.unmount();
    endSession();
    await AsyncStorage.setItem('overline.cache.v1', text);
    await launch(failure('offline'));
    await screen.findByText('You’re offline');
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('paid-for');
  });

  test('leaves the screen and the phone once the plan ends', async () => {
    // Never set back, since the cache would then put off its next write by an hour.
    const realNow = Date.now;
    Date.now = () => realNow() + HOUR;
    await screen.findByText('You’re offline');
    expect(screen.queryByText('paid-for')).toBeNull();
    await waitFor(async () => expect(await stored()).not.toContain('paid-for'));
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('paid-for');
  });
});

test('what is kept fits an Android row, and holds Home however much was opened since', async () => {
  const cache = (path: string, input: object, answer: object, updatedAt: number) =>
    queryClient.setQueryData([path, 'everyone', input], answer, { updatedAt });
  const bulk = '€'.repeat(25_000);
  cache('/picks', { query: { sport: 'nba' } }, { name: 'home', bulk }, 1);
  for (let id = 2; id <= 200; id += 1) {
    cache('/players', { params: { id } }, { name: `player-${id}.`, bulk }, id);
    cache('/picks', { query: { sport: 'nba', date: id } }, { bulk }, id);
  }
  await persistQueryClientSave({ queryClient, ...persistOptions });
  await untilStored('player-200.');

  const text = await stored();
  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  expect(text.includes('home')).toBe(true);
  expect(text).not.toContain('player-2.');
});
