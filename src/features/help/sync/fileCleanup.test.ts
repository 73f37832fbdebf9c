import { createMMKV } from 'react-native-mmkv';
import { UserStore } from '@/storage/UserStore';
import {
  buildAttachment,
  buildHelpRequest,
  buildReply,
} from '../../../../dev/fakeServer/helpBuilders';
import { unsentRepliesRecord } from '../store/records';
import { moveUnsentContentsToDraft } from '../store/requestDrafts';
import { replaceSentRequests } from '../store/sentRequests';
import { moveReplyToComposer, submitReplyDraft, updateReplyDraft } from '../store/unsentReplies';
import { startFileCleanup } from './fileCleanup';

const FILE = buildAttachment({ id: 'file' });

function recordDeletedIds(store, storedIds) {
  const deletedIds = [];
  const attachmentFiles = {
    listFileIds: () => storedIds,
    moveFileToCache: jest.fn(),
    deleteFile: (id) => deletedIds.push(id),
  };
  startFileCleanup({ store, attachmentFiles });
  return deletedIds;
}

test('a copy that no message references is deleted at launch', () => {
  const store = new UserStore(createMMKV());
  updateReplyDraft(store, 'request', { attachments: [FILE] });

  expect(recordDeletedIds(store, ['file', 'unreferenced'])).toEqual(['unreferenced']);
});

test('a copy survives moves between the composer, the queue and a new request', () => {
  const store = new UserStore(createMMKV());
  const request = buildHelpRequest();
  updateReplyDraft(store, request.id, { attachments: [FILE] });
  const deletedIds = recordDeletedIds(store, ['file']);

  submitReplyDraft(store, request.id);
  moveReplyToComposer(store, store.readRecord(unsentRepliesRecord)[0].id);
  moveUnsentContentsToDraft(store, request);

  expect(deletedIds).toEqual([]);
});

test('a copy moves to the cache when a refresh shows that its reply was delivered', () => {
  const store = new UserStore(createMMKV());
  updateReplyDraft(store, 'request', { attachments: [FILE] });
  submitReplyDraft(store, 'request');
  const [{ id }] = store.readRecord(unsentRepliesRecord);
  const moveFileToCache = jest.fn();
  startFileCleanup({ store, attachmentFiles: { listFileIds: () => ['file'], moveFileToCache } });

  replaceSentRequests(store, [
    buildHelpRequest({ replies: [buildReply({ id, attachments: [FILE] })] }),
  ]);

  expect(moveFileToCache).toHaveBeenCalledWith('file');
});

test('the copies of a request that the server has erased are deleted', () => {
  const store = new UserStore(createMMKV());
  replaceSentRequests(store, [
    buildHelpRequest({ replies: [buildReply({ attachments: [FILE] })] }),
  ]);
  const deletedIds = recordDeletedIds(store, ['file']);

  replaceSentRequests(store, []);

  expect(deletedIds).toEqual(['file']);
});

test('a file system error does not interrupt a store update', () => {
  const store = new UserStore(createMMKV());
  updateReplyDraft(store, 'request', { attachments: [FILE] });
  const deleteFile = () => {
    throw new Error('The file is locked');
  };
  startFileCleanup({ store, attachmentFiles: { listFileIds: () => ['file'], deleteFile } });

  expect(() => updateReplyDraft(store, 'request', { attachments: [] })).not.toThrow();
});
