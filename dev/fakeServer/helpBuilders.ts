import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/api';

type State = Schemas['HelpRequestState'];

/** The content of every attachment on the fake server. */
export const PDF_CONTENT = '%PDF-1.4\n%%EOF\n';

const PREVIOUS_STATES: Partial<Record<State, State[]>> = {
  sent: [],
  in_progress: ['sent', 'in_review'],
  documents_needed: ['sent', 'in_review', 'in_progress'],
  completed: ['sent', 'in_review', 'in_progress'],
};

/** The default `stateHistory` is the shortest one that leads to `state`. */
export function buildHelpRequest(
  overrides: Partial<Schemas['HelpRequest']> = {},
): Schemas['HelpRequest'] {
  const { state = 'sent', createdAt = '2027-01-05T15:04:00Z' } = overrides;
  const states = [...(PREVIOUS_STATES[state] ?? ['sent']), state];
  return {
    id: randomUUID(),
    number: 1042,
    deviceId: randomUUID(),
    type: 'lawyer',
    name: 'Алексей',
    phone: '79000000000',
    text: 'Меня включили в реестр на год позже. Что можно сделать?',
    propertyId: null,
    propertyName: null,
    state,
    stateHistory: states.map((pastState) => ({ state: pastState, at: createdAt })),
    replies: [],
    consentedAt: createdAt,
    createdAt,
    updatedAt: createdAt,
    filesExpireAt: null,
    fileRetentionDays: 180,
    ...overrides,
  };
}

export function buildReply(overrides: Partial<Schemas['Reply']> = {}): Schemas['Reply'] {
  return {
    id: randomUUID(),
    author: 'specialist',
    text: 'Пришлите, пожалуйста, свидетельство участника НИС. Подойдёт фото.',
    at: '2027-01-06T06:20:00Z',
    attachments: [],
    ...overrides,
  };
}

export function buildAttachment(
  overrides: Partial<Schemas['Attachment']> = {},
): Schemas['Attachment'] {
  return {
    id: randomUUID(),
    fileName: 'Свидетельство.pdf',
    contentType: 'application/pdf',
    sizeBytes: PDF_CONTENT.length,
    ...overrides,
  };
}
