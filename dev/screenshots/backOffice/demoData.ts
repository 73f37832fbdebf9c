import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { createDemoContent } from '../../demo';
import { SERVER_DIRECTORY } from '../../paths';
import { fillFields, pressButton, submitWithButton } from '../../server/backOffice';
import { importContent } from '../../server/serverBinary';
import type { TemporaryServer } from '../../server/temporaryServer';

type InputFiles = Parameters<Locator['setInputFiles']>[0];

const DEVICE_ID = randomUUID();
const ANSWERED_REQUEST_ID = randomUUID();
/** They get the numbers 1001 to 1004. */
const HELP_REQUESTS = [
  {
    id: ANSWERED_REQUEST_ID,
    type: 'mortgage',
    name: 'Алексей',
    propertyId: 'lipovy-park',
    text: 'Свидетельство получил в декабре. Какие документы нужны банку для двухкомнатной квартиры?',
  },
  {
    type: 'lawyer',
    name: 'Марина',
    text: 'Меня включили в реестр на год позже, чем положено. Можно ли вернуть взносы за этот год?',
  },
  { type: 'repeat', name: 'Константин', text: '' },
  { type: 'mortgage', name: 'Олег', text: 'Отправил по ошибке, удалите мои данные.' },
];

export function getFeedPath(fileName: string): string {
  return path.join(SERVER_DIRECTORY, 'tests', 'fixtures', 'imports', fileName);
}

export function createCsvFile(text: string): InputFiles {
  return { name: 'Таблица.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export async function previewImport(page: Page, file: InputFiles): Promise<void> {
  await page.locator('[type=file]').setInputFiles(file);
  await submitWithButton(page, 'Проверить файл');
}

/** Fills the database through the app's API and through `page`, which is signed in. */
export async function loadDemoData(page: Page, server: TemporaryServer): Promise<void> {
  await page.goto('imports');
  await submitWithButton(page, 'Обновить сейчас');
  await importContent(createDemoContent(new Date()), server.settings);
  await previewImport(page, getFeedPath('yandex.xml'));
  await submitWithButton(page, 'Применить');

  for (const [index, request] of HELP_REQUESTS.entries()) {
    await postFromApp(page, '/help-requests', {
      ...request,
      consentedAt: new Date(),
      phone: `7900000000${index}`,
    });
  }
  await answerRequest(page);
  await page.goto('requests/1004');
  await pressButton(page, 'Удалить персональные данные');
  await submitWithButton(page, 'Удалить навсегда');
}

async function answerRequest(page: Page): Promise<void> {
  await page.goto('requests/1001');
  for (const action of ['Принять на рассмотрение', 'Взять в работу', 'Запросить документы']) {
    await submitWithButton(page, action);
  }
  await fillFields(page, { Ответ: 'Список во вложении. Для начала пришлите фото свидетельства.' });
  await page.getByLabel('Файлы').setInputFiles({
    name: 'Список документов.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(180_000, '%PDF-1.4\n'),
  });
  await submitWithButton(page, 'Отправить');
  await postFromApp(page, `/help-requests/${ANSWERED_REQUEST_ID}/replies`, {
    text: 'Спасибо! Пришлю вечером.',
  });
}

async function postFromApp(page: Page, apiPath: string, data: object): Promise<void> {
  const headers = { 'X-Device-Id': DEVICE_ID };
  await page.request.post(apiPath, { data, headers, failOnStatusCode: true });
}
