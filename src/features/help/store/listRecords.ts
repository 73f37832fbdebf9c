import type { RecordDefinition, UserStore } from '@/storage';

interface Identified {
  id: string;
}

export function findById<Item extends Identified>(
  items: Item[],
  id: string | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function findItem<Item extends Identified>(
  store: UserStore,
  record: RecordDefinition<Item[]>,
  id: string | undefined,
): Item | undefined {
  return findById(store.readRecord(record), id);
}

/** Replaces the item that has the same `id`, or appends `item`. */
export function upsertItem<Item extends Identified>(
  store: UserStore,
  record: RecordDefinition<Item[]>,
  item: NoInfer<Item>,
): void {
  store.updateRecord(record, (items) =>
    findById(items, item.id)
      ? items.map((other) => (other.id === item.id ? item : other))
      : [...items, item],
  );
}

/** Does nothing when no item has `id`. */
export function updateItem<Item extends Identified>(
  store: UserStore,
  record: RecordDefinition<Item[]>,
  id: string,
  changes: Partial<NoInfer<Item>>,
): void {
  const item = findItem(store, record, id);
  if (item !== undefined) upsertItem(store, record, { ...item, ...changes });
}

export function removeItem<Item extends Identified>(
  store: UserStore,
  record: RecordDefinition<Item[]>,
  id: string,
): void {
  if (findItem(store, record, id) === undefined) return;
  store.updateRecord(record, (items) => items.filter((item) => item.id !== id));
}
