import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const restorations: Promise<void>[] = [];

/**
 * A zustand store of plain data, kept in AsyncStorage as `overline.<name>`. What fails its schema
 * is left unread, since it would otherwise crash every launch.
 */
export function persistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
) {
  const store = create<State>()(
    persist(() => initial, {
      name: `overline.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (kept, present) => schema.safeParse(Object.assign({}, present, kept)).data ?? present,
      // Started below, for a promise that also settles when what was stored cannot be read.
      skipHydration: true,
    }),
  );
  restorations.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

/** Settles once every store made so far holds what was kept. */
export async function storesRestored(): Promise<void> {
  await Promise.all(restorations);
}
