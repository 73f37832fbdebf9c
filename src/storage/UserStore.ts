import type { MMKV } from 'react-native-mmkv';
import { v4 as generateUuid } from 'uuid';
import { parseRecord, serializeRecord, type RecordDefinition } from './recordDefinition';

const DEVICE_ID_KEY = 'deviceId';

export type RecordUpdate<Value> = (current: Value) => Value;

/** The records that belong to one device ID. Reads and writes are synchronous. */
export class UserStore {
  readonly deviceId: string;
  private readonly storage: MMKV;
  private readonly valuesByKey = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();
  private isErased = false;

  constructor(storage: MMKV) {
    this.storage = storage;
    this.deviceId = storage.getString(DEVICE_ID_KEY) ?? generateUuid();
    if (!storage.contains(DEVICE_ID_KEY)) storage.set(DEVICE_ID_KEY, this.deviceId);
  }

  /** Returns the same reference until the record changes. */
  readRecord<Value>(definition: RecordDefinition<Value>): Value {
    if (!this.valuesByKey.has(definition.key)) {
      this.valuesByKey.set(definition.key, this.loadRecord(definition));
    }
    return this.valuesByKey.get(definition.key) as Value;
  }

  /** Does nothing after `eraseRecords`, so a late response cannot restore deleted data. */
  updateRecord<Value>(definition: RecordDefinition<Value>, update: RecordUpdate<Value>): void {
    if (this.isErased) return;
    const value = update(this.readRecord(definition));
    this.storage.set(definition.key, serializeRecord(definition, value));
    this.valuesByKey.set(definition.key, value);
    this.listeners.forEach((listener) => listener());
  }

  /** Calls `listener` after every update, and returns a function that unsubscribes it. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Deletes every record and the device ID. This store then reads only default values. */
  eraseRecords(): void {
    this.isErased = true;
    this.valuesByKey.clear();
    this.storage.clearAll();
  }

  private loadRecord<Value>(definition: RecordDefinition<Value>): Value {
    const json = this.isErased ? undefined : this.storage.getString(definition.key);
    if (json === undefined) return definition.defaultValue;
    const value = parseRecord(definition, json);
    if (value !== undefined) return value;
    // The next update overwrites the record, so keep a copy that a later release can recover.
    this.storage.set(`${definition.key}.unreadable`, json);
    return definition.defaultValue;
  }
}
