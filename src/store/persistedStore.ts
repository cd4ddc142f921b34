import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** Resolves once the stored state has been read. */
export async function createPersistedStore<State>(
  storage: StateStorage,
  key: string,
  initialState: State
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    })
  );
  await store.persist.rehydrate();
  return store;
}
