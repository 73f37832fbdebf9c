import { createMMKV } from 'react-native-mmkv';
import { UserStore } from '@/storage/UserStore';
import { buildHelpRequest } from '../../../../dev/fakeServer/helpBuilders';
import { refreshedAtRecord, requestDraftsRecord, sentRequestsRecord } from './records';
import { submitDraft } from './requestDrafts';
import { replaceSentRequests, saveSentRequest } from './sentRequests';
import { enqueueReply, updateReplyDraft } from './unsentReplies';

let store;

beforeEach(() => {
  store = new UserStore(createMMKV());
});

test('a queued draft that the list contains is no longer queued', () => {
  const request = buildHelpRequest();
  submitDraft(store, request.id, request);

  replaceSentRequests(store, [request]);

  expect(store.readRecord(requestDraftsRecord)).toEqual([]);
});

test('a late response does not replace a newer version of the request', () => {
  const request = buildHelpRequest({ updatedAt: '2027-01-05T15:04:00Z' });
  replaceSentRequests(store, [
    { ...request, state: 'in_review', updatedAt: '2027-01-05T15:04:00.5Z' },
  ]);

  saveSentRequest(store, request);

  expect(store.readRecord(sentRequestsRecord)).toMatchObject([{ state: 'in_review' }]);
});

test('the first sent request gives the offline copy its date', () => {
  const startMs = Date.now();

  saveSentRequest(store, buildHelpRequest());

  expect(store.readRecord(refreshedAtRecord)).toBeGreaterThanOrEqual(startMs);
});

test('JSON that is not a list of requests leaves the offline copy intact', () => {
  replaceSentRequests(store, [buildHelpRequest({ number: 1042 })]);

  expect(() => replaceSentRequests(store, [{ error: 'Blocked' }])).toThrow();
  expect(store.readRecord(sentRequestsRecord)).toMatchObject([{ number: 1042 }]);
});

test('the unsent messages of an erased request become an unsubmitted draft', () => {
  const request = buildHelpRequest();
  replaceSentRequests(store, [request]);
  enqueueReply(store, request.id, { text: 'Первое', attachments: [] });
  updateReplyDraft(store, request.id, { text: 'Второе' });

  replaceSentRequests(store, []);

  expect(store.readRecord(requestDraftsRecord)).toMatchObject([
    { text: 'Первое\n\nВторое', isQueued: false },
  ]);
});
