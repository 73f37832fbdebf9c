import { listMessages, type Message } from './messages';
import { parseRequestState, type DisplayState } from './requestRules';
import { isUnread } from './store/readMarks';
import type { ReadMark, RequestDraft, SentRequest, UnsentReply } from './store/records';
import { filterByRequest } from './store/unsentReplies';

/** One card of the request list. */
export interface RequestSummary {
  id: string;
  type: string;
  state: DisplayState;
  /** Null until the server has the request. */
  number: number | null;
  lastMessage: Message | undefined;
  updatedAtMs: number;
  isUnread: boolean;
  unsentReplyState: 'queued' | 'refused' | null;
}

interface RequestRecords {
  drafts: RequestDraft[];
  sentRequests: SentRequest[];
  unsentReplies: UnsentReply[];
  readMarks: ReadMark[];
}

/** Returns drafts and sent requests together, newest activity first. */
export function listRequestSummaries({
  drafts,
  sentRequests,
  unsentReplies,
  readMarks,
}: RequestRecords): RequestSummary[] {
  return [
    ...drafts.map(summarizeDraft),
    ...sentRequests.map((request) =>
      summarizeSentRequest(request, filterByRequest(unsentReplies, request.id), readMarks),
    ),
  ].sort((left, right) => right.updatedAtMs - left.updatedAtMs);
}

function summarizeDraft(draft: RequestDraft): RequestSummary {
  const editableState = draft.refusal === null ? 'draft' : 'refused';
  return {
    id: draft.id,
    type: draft.type,
    state: draft.isQueued ? 'queued' : editableState,
    number: null,
    lastMessage: listMessages(draft, []).at(-1),
    updatedAtMs: Date.parse(draft.updatedAt),
    isUnread: false,
    unsentReplyState: null,
  };
}

function summarizeSentRequest(
  request: SentRequest,
  unsentReplies: UnsentReply[],
  readMarks: ReadMark[],
): RequestSummary {
  const times = [request.updatedAt, ...unsentReplies.map((reply) => reply.createdAt)];
  const replyState = unsentReplies.some((reply) => reply.refusal !== null) ? 'refused' : 'queued';
  return {
    id: request.id,
    type: request.type,
    state: parseRequestState(request.state),
    number: request.number,
    lastMessage: listMessages(request, unsentReplies).at(-1),
    updatedAtMs: Math.max(...times.map((time) => Date.parse(time))),
    isUnread: isUnread(request, readMarks),
    unsentReplyState: unsentReplies.length === 0 ? null : replyState,
  };
}
