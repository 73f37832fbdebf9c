import type { Schemas } from '@/api';
import type { RequestDraft } from '@/features/help/store/records';
import { buildAttachment, buildHelpRequest, buildReply } from '../fakeServer/helpBuilders';

export function getPastTime(hoursAgo: number): string {
  return new Date(Date.now() - hoursAgo * 3_600_000).toISOString();
}

export function buildDraft(overrides: Partial<RequestDraft> = {}): RequestDraft {
  const { id, type, name, phone, text, propertyId } = buildHelpRequest();
  const updatedAt = getPastTime(2);
  return {
    id,
    type,
    name,
    phone,
    text,
    propertyId,
    updatedAt,
    isQueued: false,
    refusal: null,
    ...overrides,
  };
}

export const requestAwaitingDocuments = buildHelpRequest({
  type: 'mortgage',
  text: '',
  state: 'documents_needed',
  createdAt: getPastTime(71.3),
  updatedAt: getPastTime(1),
  stateHistory: [
    { state: 'sent', at: getPastTime(71.3) },
    { state: 'in_review', at: getPastTime(54.1) },
    { state: 'in_progress', at: getPastTime(51.6) },
    { state: 'documents_needed', at: getPastTime(1) },
  ],
  replies: [buildReply({ at: getPastTime(1) })],
});

export const certificateFile = buildAttachment({ sizeBytes: 421_500 });

export const requestWithFile: Schemas['HelpRequest'] = {
  ...requestAwaitingDocuments,
  replies: [
    ...requestAwaitingDocuments.replies,
    buildReply({
      author: 'user',
      text: 'Отправляю скан.',
      at: getPastTime(0.7),
      attachments: [certificateFile],
    }),
  ],
};

export const completedRequest = buildHelpRequest({
  number: 1017,
  state: 'completed',
  createdAt: getPastTime(400),
  filesExpireAt: getPastTime(-4000),
  replies: [
    buildReply({
      text: 'Подготовили для вас образец рапорта. Подайте его командиру и сохраните копию с отметкой о приёме.',
      at: getPastTime(398),
      attachments: [
        buildAttachment({
          fileName: 'Рапорт об исправлении даты включения в реестр участников НИС.pdf',
          sizeBytes: 1_530_000,
        }),
      ],
    }),
  ],
});
