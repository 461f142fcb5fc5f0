import { groupBy } from '@overline/core/collections';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { CACHE_LIFE, isForPresentUser } from './query-client';

/** In characters. At three bytes each, the worst case, it still fits Android's 2 MB row. */
const BUDGET = 600_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

const LAST_GOOD = {
  status: 'success',
  fetchStatus: 'idle',
  error: null,
  fetchFailureCount: 0,
  fetchFailureReason: null,
};

// An answer is turned into text once, so a write costs little however much is cached.
const answerTexts = new WeakMap<object, string>();

function queryText({ queryKey, queryHash, state: { data, ...state } }: StoredQuery): string {
  const answer = data as object;
  const text = answerTexts.get(answer) ?? JSON.stringify(answer);
  answerTexts.set(answer, text);
  return `[${JSON.stringify({ queryKey, queryHash, state: { ...state, ...LAST_GOOD } })},${text}]`;
}

/** A call with the names of its parameters, so that today's list is not one among past days'. */
function kindOf({ queryKey: [path, , input] }: StoredQuery): string {
  const { query = {} } = Object(input) as { query?: object };
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return [path, ...given.map(([name]) => name)].join();
}

/** Each kind's newest answer, then each one's second newest: many players never push Home out. */
function byWorth(queries: readonly StoredQuery[]): StoredQuery[] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return [...groupBy(newestFirst, kindOf).values()]
    .flatMap((answers) => answers.map((query, place) => ({ query, place })))
    .sort((a, b) => a.place - b.place)
    .map(({ query }) => query);
}

function serialize({ clientState, ...stamp }: PersistedClient): string {
  const kept = [JSON.stringify(stamp)];
  let room = BUDGET;
  for (const text of byWorth(clientState.queries).map(queryText)) {
    if (text.length > room) continue;
    kept.push(text);
    room -= text.length;
  }
  return `[${kept.join()}]`;
}

type Stored = [stamp: Omit<PersistedClient, 'clientState'>, ...answers: [StoredQuery, unknown][]];

function deserialize(text: string): PersistedClient {
  const [stamp, ...answers] = JSON.parse(text) as Stored;
  const queries = answers.map(([query, data]) => ({ ...query, state: { ...query.state, data } }));
  return { ...stamp, clientState: { queries, mutations: [] } };
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'overline.cache.v1',
    throttleTime: 500,
    serialize,
    deserialize,
  }),
  maxAge: CACHE_LIFE,
  // Another release may expect other shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // Unlike the default, this keeps the last good answer of a query that has since failed.
    shouldDehydrateQuery: (query) =>
      query.state.data instanceof Object &&
      query.meta?.persist !== false &&
      isForPresentUser(query),
  },
};
