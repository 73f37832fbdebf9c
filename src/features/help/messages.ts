import type { AttachmentFile } from '@/native/attachments/AttachmentFiles';
import type { RequestDraft, SentRequest, UnsentReply } from './store/records';

/** One bubble of a conversation. */
export interface Message {
  id: string;
  isOwn: boolean;
  text: string;
  attachments: AttachmentFile[];
  at: string;
  /** Present until the server has the reply. */
  unsentReply?: UnsentReply;
}

/** Returns the request's own text, its delivered replies, then `unsentReplies`. */
export function listMessages(
  request: SentRequest | RequestDraft,
  unsentReplies: UnsentReply[],
): Message[] {
  const { id, text } = request;
  const isSent = 'number' in request;
  const at = isSent ? request.createdAt : request.updatedAt;
  const replies = isSent ? request.replies : [];
  return [
    ...(text === '' ? [] : [{ id, isOwn: true, text, attachments: [], at }]),
    ...replies.map(({ author, ...reply }) => ({ ...reply, isOwn: author === 'user' })),
    ...unsentReplies.map((reply) => ({
      id: reply.id,
      isOwn: true,
      text: reply.text,
      attachments: reply.attachments,
      at: reply.createdAt,
      unsentReply: reply,
    })),
  ];
}
