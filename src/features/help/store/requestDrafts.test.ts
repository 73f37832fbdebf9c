import { createMMKV } from 'react-native-mmkv';
import { UserStore } from '@/storage/UserStore';
import { queuedDeletionsRecord, requestDraftsRecord } from './records';
import { deleteRequest, saveDraft, submitDraft } from './requestDrafts';

const FIELDS = {
  type: 'mortgage',
  name: 'Алексей',
  phone: '79000000000',
  text: 'Исходный',
  propertyId: null,
};

let store;

beforeEach(() => {
  store = new UserStore(createMMKV());
});

test('an edit does not replace a queued draft', () => {
  submitDraft(store, 'draft', FIELDS);

  saveDraft(store, 'draft', { ...FIELDS, text: 'Изменённый' });

  expect(store.readRecord(requestDraftsRecord)).toMatchObject([
    { text: 'Исходный', isQueued: true },
  ]);
});

test('deleting a queued draft queues its deletion on the server', () => {
  submitDraft(store, 'draft', FIELDS);

  deleteRequest(store, 'draft');

  expect(store.readRecord(queuedDeletionsRecord)).toEqual([{ id: 'draft' }]);
});

test('deleting an unsubmitted draft queues nothing', () => {
  saveDraft(store, 'draft', FIELDS);

  deleteRequest(store, 'draft');

  expect(store.readRecord(queuedDeletionsRecord)).toEqual([]);
});
