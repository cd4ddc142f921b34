import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../types/storage';

/** A set of items with one storage key each, so that no value grows with the set. */
export interface CollectionStore<Item> {
  /** Saving an item moves it to the end. */
  store: StoreApi<{ items: Item[] }>;
  listItems(): Item[];
  findItem(id: string): Item | undefined;
  /** Updates memory at once. Resolves when the item is stored, and undoes the update if that fails. */
  saveItem(item: Item): Promise<void>;
  removeItem(id: string): Promise<void>;
}

export async function createCollectionStore<Item extends { id: string }>(
  storage: KeyValueStorage,
  keyPrefix: string
): Promise<CollectionStore<Item>> {
  const keys = await storage.listKeys(keyPrefix);
  const values = await Promise.all(keys.map(key => storage.getItem(key)));
  const store = createStore<{ items: Item[] }>(() => ({
    items: values.flatMap(value => (value ? [JSON.parse(value)] : [])),
  }));

  const listItems = (): Item[] => store.getState().items;
  const findItem = (id: string): Item | undefined => listItems().find(item => item.id === id);

  function replaceItem(id: string, item: Item | undefined): void {
    const otherItems = listItems().filter(other => other.id !== id);
    store.setState({ items: item ? [...otherItems, item] : otherItems });
  }

  async function saveItem(item: Item): Promise<void> {
    const previousItem = findItem(item.id);
    replaceItem(item.id, item);
    try {
      await storage.setItem(keyPrefix + item.id, JSON.stringify(item));
    } catch (error) {
      if (findItem(item.id) === item) replaceItem(item.id, previousItem);
      throw error;
    }
  }

  async function removeItem(id: string): Promise<void> {
    replaceItem(id, undefined);
    await storage.removeItem(keyPrefix + id);
  }

  return { store, listItems, findItem, saveItem, removeItem };
}
