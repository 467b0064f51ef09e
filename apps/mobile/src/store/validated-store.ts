import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage';

/** `setState` returns the promise of the write. Await `persist.rehydrate()` before the first read. */
export type ValidatedStore<T> = Mutate<StoreApi<T>, [['zustand/persist', T]]>;

/** A small store saved under one key. Stored state that fails `schema` is replaced by its defaults. */
export function createValidatedStore<T>(
  storage: KeyValueStorage,
  storageKey: string,
  schema: z.ZodType<T>,
): ValidatedStore<T> {
  return createStore<T>()(
    persist(() => schema.parse({}), {
      name: storageKey,
      version: 1,
      storage: createJSONStorage<T>(() => storage),
      skipHydration: true,
      merge: (storedState, defaultState) => schema.safeParse(storedState).data ?? defaultState,
    }),
  );
}
