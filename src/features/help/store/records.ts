import { z } from 'zod/v3';
import type { RecordDefinition } from '@/storage';
import { REQUEST_TYPES } from '../requestRules';

const attachmentsSchema = z.array(
  z.object({
    id: z.string(),
    fileName: z.string(),
    contentType: z.string(),
    sizeBytes: z.number(),
  }),
);

/** The server's reason for refusing a queued item. */
const refusalSchema = z.object({ code: z.string(), fieldErrors: z.record(z.string(), z.string()) });

/** `type`, `state` and `author` are strings, because a newer server can add values. */
export const sentRequestSchema = z.object({
  id: z.string(),
  number: z.number(),
  type: z.string(),
  name: z.string(),
  phone: z.string(),
  text: z.string(),
  propertyId: z.nullable(z.string()),
  propertyName: z.nullable(z.string()),
  state: z.string(),
  stateHistory: z.array(z.object({ state: z.string(), at: z.string() })),
  replies: z.array(
    z.object({
      id: z.string(),
      author: z.string(),
      text: z.string(),
      at: z.string(),
      attachments: attachmentsSchema,
    }),
  ),
  createdAt: z.string(),
  updatedAt: z.string(),
  filesExpireAt: z.nullable(z.string()),
  fileRetentionDays: z.number(),
});

const requestDraftSchema = z.object({
  /** Becomes the request's ID, which makes a repeated send idempotent. */
  id: z.string(),
  type: z.enum(REQUEST_TYPES),
  name: z.string(),
  phone: z.string(),
  text: z.string(),
  propertyId: z.nullable(z.string()),
  updatedAt: z.string(),
  /** True from Submit until the server answers. The server may already have a queued draft. */
  isQueued: z.boolean(),
  refusal: z.nullable(refusalSchema),
});

const unsentReplySchema = z.object({
  id: z.string(),
  requestId: z.string(),
  text: z.string(),
  attachments: attachmentsSchema,
  /** A retry skips these files. */
  uploadedFileIds: z.array(z.string()),
  createdAt: z.string(),
  /** The reply is queued while this is null. */
  refusal: z.nullable(refusalSchema),
});

/** The content of a request's composer; `id` is the request's. */
const replyDraftSchema = z.object({
  id: z.string(),
  text: z.string(),
  attachments: attachmentsSchema,
  /** The reply that the user last returned to the composer. The server may already have it. */
  canceledReply: unsentReplySchema.optional(),
});

/** The time of the newest specialist activity that the user has seen; `id` is the request's. */
const readMarkSchema = z.object({ id: z.string(), seenActivityMs: z.number() });

export type Refusal = z.infer<typeof refusalSchema>;
export type SentRequest = z.infer<typeof sentRequestSchema>;
export type RequestDraft = z.infer<typeof requestDraftSchema>;
export type UnsentReply = z.infer<typeof unsentReplySchema>;
export type ReplyDraft = z.infer<typeof replyDraftSchema>;
export type ReadMark = z.infer<typeof readMarkSchema>;

function defineListRecord<Item>(
  key: string,
  itemSchema: z.ZodType<Item>,
): RecordDefinition<Item[]> {
  return { key, schema: z.array(itemSchema), defaultValue: [] };
}

/** The offline copy of the requests that the server has. */
export const sentRequestsRecord = defineListRecord('helpSentRequests', sentRequestSchema);
export const requestDraftsRecord = defineListRecord('helpRequestDrafts', requestDraftSchema);
export const unsentRepliesRecord = defineListRecord('helpUnsentReplies', unsentReplySchema);
export const replyDraftsRecord = defineListRecord('helpReplyDrafts', replyDraftSchema);
export const readMarksRecord = defineListRecord('helpReadMarks', readMarkSchema);

/** The requests to close and delete on the server. */
export const queuedDeletionsRecord = defineListRecord(
  'helpQueuedDeletions',
  z.object({ id: z.string() }),
);

/** The checked documents of the guides, each as `<guide>.<document>`. */
export const checkedDocumentsRecord = defineListRecord('helpCheckedDocuments', z.string());

/** When the offline copy was last refreshed, in epoch milliseconds. */
export const refreshedAtRecord: RecordDefinition<number> = {
  key: 'helpRefreshedAt',
  schema: z.number(),
  defaultValue: 0,
};

/** When the user consented to the processing of personal data. */
export const consentedAtRecord: RecordDefinition<string | null> = {
  key: 'helpConsentedAt',
  schema: z.nullable(z.string()),
  defaultValue: null,
};
