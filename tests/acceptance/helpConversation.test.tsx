import { pressButton, screen, waitFor } from '../support';
import { attachPdf, cancelReply, sendMessage } from '../support/help';
import { launchWithSentRequest, signInSpecialist } from '../support/helpServer';

const DELIVERED_FILES_SQL = `
  SELECT number::integer, file_name FROM attachments
  JOIN help_requests ON help_requests.id = help_request_id WHERE reply_id IS NOT NULL`;

test("a specialist's reply appears on the open screen", async () => {
  const { server } = await launchWithSentRequest();
  const specialist = await signInSpecialist(server);

  await specialist.sendReply('Нужно согласие банка.');

  expect(await screen.findByText('Нужно согласие банка.')).toBeVisible();
});

test('a reply that was written while the phone was offline appears after a reconnect', async () => {
  const { server, phone } = await launchWithSentRequest();
  const specialist = await signInSpecialist(server);
  phone.goOffline();
  await specialist.sendReply('Нужно согласие банка.');

  phone.goOnline();

  expect(await screen.findByText('Нужно согласие банка.')).toBeVisible();
});

test('a reply marks the Help tab while another tab is open', async () => {
  const { server, phone } = await launchWithSentRequest();
  await phone.launchApp('/more');
  const specialist = await signInSpecialist(server);

  await specialist.sendReply('Нужно согласие банка.');

  expect(
    await screen.findByRole('tab', { name: 'Помощь', value: { text: 'Непрочитанных: 1' } }),
  ).toBeVisible();
});

test('a reply whose response is lost is stored once', async () => {
  const { phone, queryRows } = await launchWithSentRequest();
  const [{ id }] = await queryRows('SELECT id FROM help_requests');
  phone.loseNextResponse(`POST /help-requests/${id}/replies`);

  await sendMessage('Дополнение');

  await waitFor(() => expect(screen.queryByText(/Отправляем|Ждёт отправки/)).toBeNull());
  expect(await queryRows('SELECT text FROM replies')).toEqual([{ text: 'Дополнение' }]);
  expect(screen.getAllByText('Дополнение')).toHaveLength(1);
});

test('a reply that is canceled and edited after a lost response delivers its file once', async () => {
  const { phone, queryRows } = await launchWithSentRequest();
  const [{ id }] = await queryRows('SELECT id FROM help_requests');
  // The background closes the live socket, which would confirm the reply.
  phone.setAppState('background');
  const responseLoss = phone.loseNextResponse(`POST /help-requests/${id}/replies`);
  await attachPdf(phone);
  await Promise.all([sendMessage('Паспорт'), responseLoss.then(phone.goOffline)]);

  await cancelReply();
  await sendMessage('Паспорт жены');
  phone.goOnline();

  await waitFor(async () =>
    expect(await queryRows('SELECT text FROM replies ORDER BY text')).toEqual([
      { text: 'Паспорт' },
      { text: 'Паспорт жены' },
    ]),
  );
  expect(await queryRows(DELIVERED_FILES_SQL)).toEqual([{ number: 1001, file_name: 'Скан.pdf' }]);
});

test('a file that is not a PDF or a photo is refused with the cause', async () => {
  const { phone } = await launchWithSentRequest();
  await attachPdf(phone, 'Скан.pdf', Buffer.from('Plain text'));

  await pressButton('Отправить сообщение');

  expect(await screen.findByText(/файл не открывается/)).toBeVisible();
});

test('a file that the server purged before its reply is uploaded again', async () => {
  const { phone, queryRows } = await launchWithSentRequest();
  jest
    .spyOn(phone.services.attachmentFiles, 'uploadFile')
    .mockResolvedValueOnce({ status: 204, body: '' });
  await attachPdf(phone);

  await pressButton('Отправить сообщение');

  await waitFor(async () =>
    expect(await queryRows(DELIVERED_FILES_SQL)).toEqual([{ number: 1001, file_name: 'Скан.pdf' }]),
  );
});

test('a queued reply to a completed request is sent as a new request with its file', async () => {
  const { server, phone, queryRows } = await launchWithSentRequest();
  const specialist = await signInSpecialist(server);
  phone.goOffline();
  await attachPdf(phone);
  await sendMessage('Появился ещё один вопрос');
  await specialist.changeState('sent', 'in_review', 'in_progress', 'completed');
  phone.goOnline();

  await pressButton('Отправить как новое обращение');
  await pressButton('Отправить');

  await waitFor(async () =>
    expect(await queryRows(DELIVERED_FILES_SQL)).toEqual([{ number: 1002, file_name: 'Скан.pdf' }]),
  );
  expect(await queryRows('SELECT text FROM help_requests WHERE number = 1002')).toEqual([
    { text: 'Появился ещё один вопрос' },
  ]);
});

test('an erased request disappears from the open screen', async () => {
  const { server } = await launchWithSentRequest();
  const specialist = await signInSpecialist(server);

  await specialist.eraseRequest();

  expect(await screen.findByText('Обращение не найдено')).toBeVisible();
});
