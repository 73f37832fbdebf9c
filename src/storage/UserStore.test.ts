import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod/v3';
import { UserStore } from './UserStore';

const notesRecord = { key: 'notes', schema: z.array(z.string()), defaultValue: [] };

test('a record that was never written has its default value', () => {
  expect(new UserStore(createMMKV()).readRecord(notesRecord)).toEqual([]);
});

test('a record survives a relaunch', () => {
  const storage = createMMKV();
  new UserStore(storage).updateRecord(notesRecord, () => ['first']);

  expect(new UserStore(storage).readRecord(notesRecord)).toEqual(['first']);
});

test('the device ID survives a relaunch', () => {
  const storage = createMMKV();
  const { deviceId } = new UserStore(storage);

  expect(new UserStore(storage).deviceId).toBe(deviceId);
});

test('erasing the records gives the next store a new device ID', () => {
  const storage = createMMKV();
  const store = new UserStore(storage);

  store.eraseRecords();

  expect(new UserStore(storage).deviceId).not.toBe(store.deviceId);
});

test('a late update of an erased store writes nothing', () => {
  const storage = createMMKV();
  const store = new UserStore(storage);
  store.eraseRecords();

  store.updateRecord(notesRecord, () => ['late']);

  expect(storage.getAllKeys()).toEqual([]);
});

test('an older record passes through the migrations after its version', () => {
  const storage = createMMKV();
  storage.set('notes', '{"version":2,"data":"a,b"}');
  const migrations = [() => 'from version 1', (data) => data.split(',')];

  expect(new UserStore(storage).readRecord({ ...notesRecord, migrations })).toEqual(['a', 'b']);
});

test.each(['{"version":1,"da', '{"version":1,"data":[7]}'])(
  'the unreadable record %s is kept when an update replaces it',
  (json) => {
    const storage = createMMKV();
    storage.set('notes', json);

    new UserStore(storage).updateRecord(notesRecord, (notes) => [...notes, 'new']);

    expect(storage.getString('notes')).toBe('{"version":1,"data":["new"]}');
    expect(storage.getString('notes.unreadable')).toBe(json);
  },
);

test('an update that fails validation leaves the stored record intact', () => {
  const storage = createMMKV();
  const store = new UserStore(storage);
  store.updateRecord(notesRecord, () => ['first']);

  expect(() => store.updateRecord(notesRecord, (notes) => [...notes, 2])).toThrow();
  expect(new UserStore(storage).readRecord(notesRecord)).toEqual(['first']);
});
