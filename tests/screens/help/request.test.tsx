import { router } from 'expo-router';
import {
  buildHelpRequest,
  buildReply,
  createPhoneWithFakeServer,
  faults,
  fireEvent,
  launchWithFakeServer,
  pressButton,
  screen,
  waitFor,
} from '../../support';
import { openRequest } from '../../support/help';

const ACTION_NAMES = ['Закрыть обращение', 'Удалить обращение', 'Отправить сообщение'];

async function closeRequest() {
  await pressButton('Закрыть обращение');
  await pressButton('Да, закрыть');
}

test.each([
  ['sent', ['Закрыть обращение', 'Отправить сообщение']],
  ['in_review', ['Закрыть обращение', 'Отправить сообщение']],
  ['in_progress', ['Отправить сообщение']],
  ['documents_needed', ['Отправить сообщение']],
  ['completed', []],
  ['closed', ['Удалить обращение']],
  ['escalated', ['Отправить сообщение']],
])('the state %s allows %j', async (state, expectedNames) => {
  await openRequest(buildHelpRequest({ state }));

  expect(ACTION_NAMES.filter((name) => screen.queryByRole('button', { name }))).toEqual(
    expectedNames,
  );
});

test('a state and a type from a newer server get neutral labels', async () => {
  await openRequest(buildHelpRequest({ type: 'refinancing', state: 'escalated' }));

  expect(screen.getByLabelText(/^Статус изменился, текущий этап/)).toBeVisible();
  expect(screen.getByRole('header', { name: 'Обращение' })).toBeVisible();
});

test('a withdrawn property is shown by its name', async () => {
  await openRequest(buildHelpRequest({ propertyId: 'withdrawn', propertyName: 'ЖК «Старый сад»' }));

  expect(screen.getByText('ЖК «Старый сад»')).toBeVisible();
});

test('the conversation is readable after a launch with no network', async () => {
  const { phone, url } = await openRequest(
    buildHelpRequest({ replies: [buildReply({ text: 'Подайте рапорт' })] }),
  );

  phone.goOffline();
  await phone.launchApp(url);

  expect(await screen.findByText(/Нет связи. Данные от/)).toBeVisible();
  expect(screen.getByText('Подайте рапорт')).toBeVisible();
});

test('closing adds the state to the timeline', async () => {
  await openRequest(buildHelpRequest());

  await closeRequest();

  expect(await screen.findByLabelText(/^Закрыто, пройдено, сегодня/)).toBeVisible();
});

test('a refused close shows the current state', async () => {
  const request = buildHelpRequest();
  const { server } = await openRequest(request);
  await pressButton('Закрыть обращение');

  server.data.helpRequests = [buildHelpRequest({ id: request.id, state: 'in_progress' })];
  fireEvent.press(screen.getByRole('button', { name: 'Да, закрыть' }));

  expect(await screen.findByText(/закрыть его уже нельзя/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^В работе, текущий этап/)).toBeVisible();
});

test('closing with no network reports the failure', async () => {
  const { phone } = await openRequest(buildHelpRequest());
  phone.goOffline();

  await closeRequest();

  expect(await screen.findByText(/Не удалось закрыть обращение/)).toBeOnTheScreen();
});

test('deleting a closed request deletes it on the server', async () => {
  const { server } = await openRequest(buildHelpRequest({ state: 'closed' }));

  await pressButton('Удалить обращение');
  await pressButton('Удалить');

  await waitFor(() => expect(server.data.helpRequests).toEqual([]));
});

test('a request that is being deleted is not reported as missing', async () => {
  const request = buildHelpRequest({ state: 'closed' });
  const { server } = await openRequest(request);
  server.setFault('/help-requests/', faults.stall);
  // The screen stays open, as it does during the back transition.
  jest.spyOn(router, 'back').mockImplementationOnce(() => {});

  await pressButton('Удалить обращение');
  await pressButton('Удалить');

  expect(screen).toHavePathname(`/help-requests/${request.id}`);
  expect(screen.queryByText('Обращение не найдено')).toBeNull();
});

test('a request that does not exist leads back to the list', async () => {
  await launchWithFakeServer('/help-requests/unknown');
  await screen.findByText('Обращение не найдено');

  await pressButton('К моим обращениям');

  expect(await screen.findByText('Обращений пока нет')).toBeVisible();
});

test('a request that is not on the phone offers Retry while the server fails', async () => {
  const request = buildHelpRequest();
  const { server, phone } = await createPhoneWithFakeServer({ helpRequests: [request] });
  server.setFault('/help-requests', faults.serverError);
  await phone.launchApp(`/help-requests/${request.id}`);
  await screen.findByText('Сервис временно недоступен');

  server.clearFaults();
  await pressButton('Повторить');

  expect(await screen.findByText('Обращение № 1042')).toBeVisible();
});
