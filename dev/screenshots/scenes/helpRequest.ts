import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';
import type { Schemas } from '@/api';
import type { Refusal, UnsentReply } from '@/features/help/store/records';
import { faults } from '../../fakeServer';
import { buildHelpRequest } from '../../fakeServer/helpBuilders';
import { DEV_DIRECTORY } from '../../paths';
import {
  buildDraft,
  certificateFile,
  completedRequest,
  getPastTime,
  requestAwaitingDocuments,
  requestWithFile,
} from '../helpFixtures';
import { pressButton } from '../interactions';
import type { Scene } from '../scene';

const PHOTO_PATH = path.join(DEV_DIRECTORY, 'demo', 'renders', 'complex-01-1.webp');

const queuedDraft = buildDraft({ isQueued: true });
const sentRequest = buildHelpRequest({
  type: 'mortgage',
  text: 'Свидетельство получил, хочу посмотреть двухкомнатные.',
  propertyId: 'lipovy-park',
  createdAt: getPastTime(0),
});

function createRequestScene(
  name: string,
  request: Schemas['HelpRequest'],
  scene: Partial<Scene> = {},
): Scene {
  return {
    name: `help-request-${name}`,
    path: `/help-requests/${request.id}`,
    data: { helpRequests: [request] },
    expectedText: 'Отправлено',
    ...scene,
    records: { helpSentRequests: [request], helpRefreshedAt: Date.now(), ...scene.records },
  };
}

function buildUnsentReply(requestId: string, refusal: Refusal | null): UnsentReply {
  return {
    id: 'unsent-reply',
    requestId,
    text: 'Отправляю скан.',
    attachments: [certificateFile],
    uploadedFileIds: [certificateFile.id],
    createdAt: getPastTime(0),
    refusal,
  };
}

async function attachFiles(
  page: Page,
  sourceLabel: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  await pressButton(page, 'Приложить файл');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, sourceLabel),
  ]);
  await chooser.setFiles(files);
}

async function attachPhotoAndPdf(page: Page, pdfSizeBytes: number): Promise<void> {
  await attachFiles(page, 'Галерея', PHOTO_PATH);
  await attachFiles(page, 'PDF', {
    name: 'Свидетельство.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(pdfSizeBytes),
  });
}

const stateScenes: Scene[] = [
  createRequestScene('conversation', requestWithFile),
  createRequestScene('sent', sentRequest),
  createRequestScene('close', sentRequest, {
    interact: (page) => pressButton(page, 'Закрыть обращение'),
  }),
  createRequestScene('closed', buildHelpRequest({ state: 'closed' })),
  createRequestScene('completed', completedRequest),
  createRequestScene('files-expired', { ...completedRequest, filesExpireAt: getPastTime(48) }),
  createRequestScene(
    'unknown-state',
    buildHelpRequest({ state: 'escalated' as Schemas['HelpRequestState'] }),
  ),
  {
    name: 'help-request-queued',
    path: `/help-requests/${queuedDraft.id}`,
    faults: { '/': faults.offline },
    records: { helpRequestDrafts: [queuedDraft] },
    expectedText: 'Отправим, когда появится связь',
  },
  {
    name: 'help-request-loading',
    path: '/help-requests/unknown',
    faults: { '/help-requests': faults.stall },
  },
  {
    name: 'help-request-error',
    path: '/help-requests/unknown',
    faults: { '/help-requests': faults.serverError },
    expectedText: 'Повторить',
  },
  {
    name: 'help-request-not-found',
    path: '/help-requests/unknown',
    expectedText: 'Обращение не найдено',
  },
];

const replyScenes: Scene[] = [
  createRequestScene('sources', requestAwaitingDocuments, {
    interact: (page) => pressButton(page, 'Приложить файл'),
  }),
  createRequestScene('large-file', requestAwaitingDocuments, {
    interact: (page) => attachPhotoAndPdf(page, 11_000_000),
    expectedText: 'не приложен',
  }),
  createRequestScene('uploading', requestAwaitingDocuments, {
    interact: async (page, server) => {
      await attachPhotoAndPdf(page, 160_000);
      server.setFault('/help-requests/', { delayMs: 8_000 });
      await pressButton(page, 'Отправить сообщение');
    },
    expectedText: /Загружаем: [1-9]/,
  }),
  createRequestScene('offline', requestAwaitingDocuments, {
    faults: { '/': faults.offline },
    records: { helpUnsentReplies: [buildUnsentReply(requestAwaitingDocuments.id, null)] },
    expectedText: 'Ждёт отправки',
  }),
  createRequestScene('refused-file', requestAwaitingDocuments, {
    records: {
      helpUnsentReplies: [
        buildUnsentReply(requestAwaitingDocuments.id, {
          code: 'unsupported_media_type',
          fieldErrors: {},
        }),
      ],
    },
  }),
  createRequestScene('ended-with-unsent-reply', completedRequest, {
    records: { helpUnsentReplies: [buildUnsentReply(completedRequest.id, null)] },
    expectedText: 'Не отправлено',
  }),
];

export const scenes: Scene[] = [...stateScenes, ...replyScenes];
