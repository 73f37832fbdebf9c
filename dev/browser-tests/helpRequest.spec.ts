import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openPreview } from '../preview/browser';
import { servePreview } from '../preview/previewBuild';
import { pressButton, signInToBackOffice, submitWithButton } from '../server/backOffice';
import { createDemoSpecialist } from '../server/demoDatabase';
import { startTemporaryServer } from '../server/temporaryServer';

function createPdf(name) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(`%PDF-1.4\n% ${name}\n%%EOF\n`) };
}

let server;
let preview;

test.beforeEach(async () => {
  preview = await servePreview();
  server = await startTemporaryServer({ settings: { CORS_ALLOWED_ORIGINS: preview.url } });
  await createDemoSpecialist(server.settings);
});

test.afterEach(() => Promise.all([server.stop(), preview.stop()]));

test('a request passes through every specialist state, with a file each way', async ({
  page: app,
  context,
}) => {
  const backOffice = await context.newPage();
  await signInToBackOffice(backOffice, server.url);
  await openPreview(app, `${preview.url}/help`, { apiUrl: server.url });
  const certificate = createPdf('Свидетельство.pdf');
  const sampleReport = createPdf('Образец рапорта.pdf');

  await test.step('the user sends a question', async () => {
    await pressButton(app, 'Вопрос юристу');
    await app.getByLabel('Как к вам обращаться').fill('Алексей');
    await app.getByRole('textbox', { name: 'Телефон' }).fill('8 900 000-00-00');
    await app.getByLabel('Ваш вопрос').fill('Как исправить дату включения в реестр?');
    await app.getByRole('checkbox').click();
    // Without this check, polling would hide a live socket that never connects.
    const firstFrame = app
      .waitForEvent('websocket')
      .then((socket) => socket.waitForEvent('framereceived'));
    await pressButton(app, 'Отправить');
    expect((await firstFrame).payload).toBe('{"type":"refetch"}');
    await expect(app.getByLabel('Отправлено, текущий этап')).toBeVisible();
  });

  await test.step('the specialist takes it and asks for documents', async () => {
    await backOffice.reload();
    await backOffice.getByRole('link', { name: '№ 1001' }).click();
    await submitWithButton(backOffice, 'Принять на рассмотрение');
    await expect(app.getByLabel('На рассмотрении, текущий этап')).toBeVisible();
    await submitWithButton(backOffice, 'Взять в работу');
    await expect(app.getByLabel('В работе, текущий этап')).toBeVisible();
    await submitWithButton(backOffice, 'Запросить документы');
    await expect(app.getByLabel('Нужны документы, требует вашего внимания')).toBeVisible();
  });

  await test.step("the specialist receives the user's file", async () => {
    await pressButton(app, 'Приложить файл');
    const [chooser] = await Promise.all([app.waitForEvent('filechooser'), pressButton(app, 'PDF')]);
    await chooser.setFiles(certificate);
    await pressButton(app, 'Отправить сообщение');
    await expect(app.getByText('Файлы удаляются через 180 дней')).toBeVisible();

    await backOffice.reload();
    const link = backOffice.getByRole('link', { name: certificate.name });
    const content = await link.evaluate(async ({ href }) => (await fetch(href)).text());
    expect(content).toBe(certificate.buffer.toString());
  });

  await test.step("the user receives the specialist's file", async () => {
    await submitWithButton(backOffice, 'Взять в работу');
    await expect(app.getByLabel('В работе, текущий этап')).toBeVisible();
    await backOffice.getByLabel('Ответ', { exact: true }).fill('Подайте рапорт по образцу.');
    await backOffice.getByLabel('Файлы').setInputFiles(sampleReport);
    await submitWithButton(backOffice, 'Отправить');

    const [download] = await Promise.all([
      app.waitForEvent('download'),
      pressButton(app, `Открыть файл ${sampleReport.name}`),
    ]);
    expect(await readFile(await download.path())).toEqual(sampleReport.buffer);
  });

  await test.step('the specialist completes it', async () => {
    await pressButton(backOffice, 'Завершить');
    await submitWithButton(backOffice, 'Да, завершить');
    await expect(app.getByLabel('Завершено, пройдено')).toBeVisible();
    await expect(app.getByRole('textbox', { name: 'Сообщение' })).toBeHidden();
  });
});
