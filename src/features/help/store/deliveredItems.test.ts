import { createMMKV } from 'react-native-mmkv';
import { UserStore } from '@/storage/UserStore';
import {
  buildAttachment,
  buildHelpRequest,
  buildReply,
} from '../../../../dev/fakeServer/helpBuilders';
import { removeDeliveredItems } from './deliveredItems';
import { unsentRepliesRecord } from './records';
import {
  enqueueReply,
  getReplyDraft,
  moveReplyToComposer,
  submitReplyDraft,
  updateReplyDraft,
} from './unsentReplies';

const CONTENT = { text: 'Паспорт', attachments: [buildAttachment()] };
const REQUEST = buildHelpRequest({
  replies: [buildReply({ ...CONTENT, id: 'canceled', author: 'user' })],
});

let store;

beforeEach(() => {
  store = new UserStore(createMMKV());
  enqueueReply(store, REQUEST.id, CONTENT, 'canceled');
  moveReplyToComposer(store, 'canceled');
});

test('a canceled reply that the server has leaves the composer', () => {
  removeDeliveredItems(store, REQUEST);

  expect(getReplyDraft(store, REQUEST.id)).toEqual({ text: '', attachments: [] });
});

test('a canceled reply that the server lacks stays in the composer', () => {
  removeDeliveredItems(store, { ...REQUEST, replies: [] });

  expect(getReplyDraft(store, REQUEST.id)).toMatchObject(CONTENT);
});

test('an edited copy in the composer keeps its text without the delivered files', () => {
  updateReplyDraft(store, REQUEST.id, { text: 'Паспорт жены' });

  removeDeliveredItems(store, REQUEST);

  expect(getReplyDraft(store, REQUEST.id)).toMatchObject({ text: 'Паспорт жены', attachments: [] });
});

test('an edited copy in the queue keeps its text without the delivered files', () => {
  updateReplyDraft(store, REQUEST.id, { text: 'Паспорт жены' });
  submitReplyDraft(store, REQUEST.id);

  removeDeliveredItems(store, REQUEST);

  expect(store.readRecord(unsentRepliesRecord)).toMatchObject([
    { text: 'Паспорт жены', attachments: [] },
  ]);
});
