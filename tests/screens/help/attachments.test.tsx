import {
  act,
  buildAttachment,
  buildHelpRequest,
  buildReply,
  faults,
  pressButton,
  screen,
  waitFor,
} from '../../support';
import { CameraPermissionError } from '@/native/attachments/AttachmentFiles';
import { attachPdf, openRequest, sendMessage } from '../../support/help';

function buildRequestWithFile(file = buildAttachment(), overrides = {}) {
  return buildHelpRequest({ replies: [buildReply({ attachments: [file] })], ...overrides });
}

/** Sends a 1,000-byte file whose upload stays pending, and returns that upload's options. */
async function startPendingUpload() {
  const { phone } = await openRequest(buildHelpRequest());
  const uploadFile = jest
    .spyOn(phone.services.attachmentFiles, 'uploadFile')
    .mockImplementation(
      (_file, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await attachPdf(phone, 'Скан.pdf', Buffer.alloc(1000));
  await pressButton('Отправить сообщение');
  return uploadFile.mock.calls[0][1];
}

describe('picking', () => {
  test('a file over 10 MB is rejected by name', async () => {
    const { phone } = await openRequest(buildHelpRequest());

    await attachPdf(phone, 'Договор.pdf', Buffer.alloc(10_485_761));

    expect(await screen.findByText('«Договор.pdf» не приложен: файл больше 10 МБ.')).toBeVisible();
  });

  test("removing a file deletes the app's copy", async () => {
    const { phone } = await openRequest(buildHelpRequest());
    await attachPdf(phone);

    await pressButton('Убрать файл Скан.pdf');

    expect(phone.services.attachmentFiles.listFileIds()).toEqual([]);
  });

  test('a denied camera permission offers the system settings', async () => {
    const { phone } = await openRequest(buildHelpRequest());
    phone.services.attachmentFiles.host.selectFiles.mockRejectedValue(new CameraPermissionError());

    await pressButton('Приложить файл');
    await pressButton('Камера');

    expect(await screen.findByRole('button', { name: 'Открыть настройки' })).toBeVisible();
  });
});

describe('uploading', () => {
  test('shows its progress', async () => {
    const upload = await startPendingUpload();

    act(() => upload.onProgress(400));

    expect(screen.getByText('Загружаем: 40%')).toBeVisible();
  });

  test('is aborted by Cancel', async () => {
    const upload = await startPendingUpload();

    await pressButton('Отменить');

    expect(upload.signal.aborted).toBe(true);
  });

  test('resumes after the files that have already arrived', async () => {
    const request = buildHelpRequest();
    const { server, phone } = await openRequest(request);
    await attachPdf(phone, 'Первый.pdf');
    await attachPdf(phone, 'Второй.pdf');
    const [firstId, secondId] = phone.services.attachmentFiles.listFileIds();
    server.setFault(`/help-requests/${request.id}/attachments/${secondId}`, faults.serverError);
    await pressButton('Отправить сообщение');
    await screen.findByText('Ждёт отправки');

    server.clearFaults();

    await waitFor(() => expect(server.data.helpRequests[0].replies).toHaveLength(1));
    expect(server.requests.filter(({ path }) => path.endsWith(firstId))).toHaveLength(1);
  });

  test('does not block a later text reply while it fails', async () => {
    const request = buildHelpRequest();
    const { server, phone } = await openRequest(request);
    server.setFault(`/help-requests/${request.id}/attachments`, faults.serverError);
    await attachPdf(phone);
    await pressButton('Отправить сообщение');

    await sendMessage('Файл не уходит');

    await waitFor(() =>
      expect(server.data.helpRequests[0].replies).toMatchObject([{ text: 'Файл не уходит' }]),
    );
  });

  test('asks for the file again when its copy is gone', async () => {
    const { phone } = await openRequest(buildHelpRequest());
    await attachPdf(phone);
    phone.services.attachmentFiles.deleteAllFiles();

    await pressButton('Отправить сообщение');

    expect(await screen.findByText(/файла больше нет на телефоне/)).toBeVisible();
  });
});

describe('opening', () => {
  test('a photo shows in the viewer', async () => {
    await openRequest(
      buildRequestWithFile(buildAttachment({ fileName: 'Образец.png', contentType: 'image/png' })),
    );

    await pressButton('Открыть файл Образец.png');

    expect(await screen.findByRole('button', { name: 'Закрыть' })).toBeVisible();
  });

  test('a failed download is reported', async () => {
    const { phone } = await openRequest(buildRequestWithFile());
    phone.goOffline();

    await pressButton(/Открыть файл/);

    expect(await screen.findByText(/Не удалось загрузить файл/)).toBeOnTheScreen();
  });

  test('a downloaded file opens again with no network', async () => {
    const { phone } = await openRequest(buildRequestWithFile());
    const { openFile } = phone.services.attachmentFiles.host;
    await pressButton(/Открыть файл/);
    await waitFor(() => expect(openFile).toHaveBeenCalledTimes(1));
    await screen.findByRole('button', { name: /Открыть файл/, busy: false });

    phone.goOffline();
    await pressButton(/Открыть файл/);

    await waitFor(() => expect(openFile).toHaveBeenCalledTimes(2));
  });

  test('an expired file cannot be pressed', async () => {
    await openRequest(
      buildRequestWithFile(buildAttachment(), {
        state: 'completed',
        filesExpireAt: '2020-07-01T12:00:00Z',
      }),
    );

    expect(screen.getByRole('button', { name: /Открыть файл/ })).toBeDisabled();
  });
});

test.each([
  [null, 'Файлы удаляются через 180 дней после завершения обращения'],
  ['2099-07-01T09:00:00Z', 'Файлы хранятся до 1 июля 2099. Сохраните нужные заранее.'],
  ['2020-07-01T09:00:00Z', 'Срок хранения файлов истёк 1 июля 2020'],
])('with filesExpireAt=%s the screen says «%s»', async (filesExpireAt, expectedText) => {
  await openRequest(buildRequestWithFile(buildAttachment(), { filesExpireAt }));

  expect(screen.getByText(expectedText)).toBeVisible();
});
