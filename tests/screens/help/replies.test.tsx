import { buildHelpRequest, enterText, faults, pressButton, screen, waitFor } from '../../support';
import { cancelReply, openRequest, sendMessage } from '../../support/help';

test('half-written text survives a restart', async () => {
  const { phone, url } = await openRequest(buildHelpRequest());
  await enterText('Сообщение', 'Начало ответа');

  await phone.launchApp(url);

  expect(await screen.findByLabelText('Сообщение')).toHaveDisplayValue('Начало ответа');
});

test('blank text cannot be sent', async () => {
  await openRequest(buildHelpRequest());

  await enterText('Сообщение', ' \n ');

  expect(screen.getByRole('button', { name: 'Отправить сообщение' })).toBeDisabled();
});

test('text past the limit cannot be sent, and the composer says why', async () => {
  await openRequest(buildHelpRequest());

  await enterText('Сообщение', 'я'.repeat(2001));

  expect(screen.getByText('Сократите сообщение: 2001 из 2000 символов')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Отправить сообщение' })).toBeDisabled();
});

test('replies written offline arrive in order after a restart', async () => {
  const { server, phone } = await openRequest(buildHelpRequest());
  phone.goOffline();
  await sendMessage('Первое');
  await sendMessage('Второе');
  phone.killApp();

  phone.goOnline();
  await phone.launchApp();

  await waitFor(() =>
    expect(server.data.helpRequests[0].replies).toMatchObject([
      { text: 'Первое' },
      { text: 'Второе' },
    ]),
  );
});

test('the list says that a reply waits to be sent', async () => {
  const { phone } = await openRequest(buildHelpRequest());
  phone.goOffline();
  await sendMessage('Первое');

  await phone.launchApp('/help');

  expect(await screen.findByText('Сообщение ждёт отправки')).toBeVisible();
});

test('canceling a queued reply returns it to the composer', async () => {
  const { phone } = await openRequest(buildHelpRequest());
  phone.goOffline();
  await sendMessage('С опечаткой');

  await cancelReply();

  expect(screen.getByLabelText('Сообщение')).toHaveDisplayValue('С опечаткой');
  expect(screen.queryByText('Ждёт отправки')).toBeNull();
});

test('a reply that is canceled after a lost response and sent again is stored once', async () => {
  const { server, phone } = await openRequest(buildHelpRequest());
  server.setFault('/help-requests', faults.stall);
  await sendMessage('Дополнение');
  await waitFor(() => expect(server.data.helpRequests[0].replies).toHaveLength(1));
  phone.goOffline();
  server.clearFaults();

  await cancelReply();
  await pressButton('Отправить сообщение');
  phone.goOnline();

  await waitFor(() => expect(screen.queryByText(/Отправляем|Ждёт отправки/)).not.toBeOnTheScreen());
  expect(server.data.helpRequests[0].replies).toMatchObject([{ text: 'Дополнение' }]);
});

test('half-written text can become a new request after the request ends', async () => {
  const request = buildHelpRequest();
  const { server, phone, url } = await openRequest(request);
  await enterText('Сообщение', 'Ещё один вопрос');
  server.data.helpRequests = [buildHelpRequest({ id: request.id, state: 'completed' })];
  await phone.launchApp(url);

  await pressButton('Отправить как новое обращение');

  expect(await screen.findByLabelText('Ваш вопрос')).toHaveDisplayValue('Ещё один вопрос');
});
