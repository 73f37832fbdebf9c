import type { UserStore } from '@/storage';
import { findById, upsertItem } from './listRecords';
import { readMarksRecord, type ReadMark, type SentRequest } from './records';

const USER_STATES = ['sent', 'closed'];

/** Returns the server's time of the newest reply or transition by a specialist, or 0. */
function getSpecialistActivityMs({ replies, stateHistory }: SentRequest): number {
  const events = [
    ...replies.filter((reply) => reply.author !== 'user'),
    ...stateHistory.filter((change) => !USER_STATES.includes(change.state)),
  ];
  return Math.max(0, ...events.map((event) => Date.parse(event.at)));
}

export function isUnread(request: SentRequest, readMarks: ReadMark[]): boolean {
  return getSpecialistActivityMs(request) > (findById(readMarks, request.id)?.seenActivityMs ?? 0);
}

export function markAsRead(store: UserStore, request: SentRequest): void {
  if (!isUnread(request, store.readRecord(readMarksRecord))) return;
  upsertItem(store, readMarksRecord, {
    id: request.id,
    seenActivityMs: getSpecialistActivityMs(request),
  });
}
