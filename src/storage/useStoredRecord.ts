import { useCallback, useSyncExternalStore } from 'react';
import type { RecordDefinition } from './recordDefinition';
import type { RecordUpdate } from './UserStore';
import { useUserStore } from './UserStoreProvider';

/** Returns the record's value and a stable function that updates it. */
export function useStoredRecord<Value>(
  definition: RecordDefinition<Value>,
): [Value, (update: RecordUpdate<Value>) => void] {
  const store = useUserStore();
  const value = useRecordSelector(definition, (record) => record);
  const updateValue = useCallback(
    (update: RecordUpdate<Value>) => store.updateRecord(definition, update),
    [store, definition],
  );
  return [value, updateValue];
}

/** Re-renders only when the result of `select` changes. `select` must not create a new object. */
export function useRecordSelector<Value, Selection>(
  definition: RecordDefinition<Value>,
  select: (value: Value) => Selection,
): Selection {
  const store = useUserStore();
  return useSyncExternalStore(store.subscribe, () => select(store.readRecord(definition)));
}
