import type { Schemas } from '@/api';

export type RequestType = Schemas['HelpRequestType'];
type RequestState = Schemas['HelpRequestState'];

/** The server's states, the three states of a draft, and a state that only a newer release knows. */
export type DisplayState = RequestState | 'draft' | 'queued' | 'refused' | 'unknown';

export const REQUEST_TYPES = ['mortgage', 'repeat', 'lawyer'] as const satisfies RequestType[];

/** The states of a request that needs no documents, in order. */
export const MAIN_STATES = [
  'sent',
  'in_review',
  'in_progress',
  'completed',
] as const satisfies RequestState[];

const REQUEST_STATES = [
  ...MAIN_STATES,
  'documents_needed',
  'closed',
] as const satisfies RequestState[];

export const MAX_FILES_PER_REPLY = 10;
export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

// These functions take strings, because a newer server can send a value that this release lacks.

export function parseRequestType(type: string | undefined): RequestType | undefined {
  return REQUEST_TYPES.find((knownType) => knownType === type);
}

export function parseRequestState(state: string): RequestState | 'unknown' {
  return REQUEST_STATES.find((knownState) => knownState === state) ?? 'unknown';
}

/** An ended request takes no replies. */
export function isEnded(state: string): boolean {
  return state === 'completed' || state === 'closed';
}

export function isClosable(state: string): boolean {
  return state === 'sent' || state === 'in_review';
}

export function isDeletable(state: string): boolean {
  return state === 'closed';
}
