import {
  createJsonResponse,
  createProblemResponse,
  enterText,
  faults,
  launchWithFakeServer,
  pressButton,
  screen,
  waitFor,
} from '../../support';
import { submitQuestion } from '../../support/help';

const WAITING_TEXT = 'Отправим, когда появится связь';

async function openQuestionForm() {
  const context = await launchWithFakeServer('/help');
  await pressButton('Вопрос юристу');
  return context;
}

/** Leaves a request that the server has stored and that the offline phone still has queued. */
async function submitUnconfirmedQuestion() {
  const { server, phone } = await openQuestionForm();
  server.setFault('/help-requests', faults.stall);
  await submitQuestion('Исходный вопрос');
  await waitFor(() => expect(server.data.helpRequests).toHaveLength(1));
  phone.goOffline();
  server.clearFaults();
  return { server, phone };
}

test.each([
  ['a reset connection', faults.offline],
  ['a 500', faults.serverError],
  ['a 429', faults.rateLimited],
  ['a 408', { response: createProblemResponse(408, 'request_timeout') }],
  ["a proxy's 404", faults.proxyNotFound],
  ["a captive portal's page", faults.captivePortal],
  ["another server's JSON", { response: createJsonResponse({ status: 'ok' }) }],
])('a request stays queued after %s and is retried by the timer', async (_name, fault) => {
  const { server } = await openQuestionForm();
  server.setFault('/help-requests', fault);
  await submitQuestion();
  await screen.findByText(WAITING_TEXT);

  server.clearFaults();

  expect(await screen.findByText('Обращение отправлено')).toBeVisible();
});

test.each([
  [
    'returning to the foreground',
    (phone) => phone.setAppState('background'),
    (phone) => phone.setAppState('active'),
  ],
  ['a reconnect', (phone) => phone.goOffline(), (phone) => phone.goOnline()],
])(
  '%s starts an attempt without waiting for the timer',
  async (_name, suspendPhone, resumePhone) => {
    const { server, phone } = await openQuestionForm();
    server.setFault('/help-requests', faults.serverError);
    await submitQuestion();
    suspendPhone(phone);
    await screen.findByText(WAITING_TEXT);

    resumePhone(phone);

    expect(screen.getByText('Отправляем обращение…')).toBeVisible();
  },
);

test('deleting an unconfirmed request deletes it on the server after a reconnect', async () => {
  const { server, phone } = await submitUnconfirmedQuestion();

  await pressButton('Удалить обращение');
  await pressButton('Удалить');
  phone.goOnline();

  await waitFor(() => expect(server.data.helpRequests).toEqual([]));
  expect(screen.getByText('Обращений пока нет')).toBeVisible();
});

test('a deleted unconfirmed request returns when a specialist has already started on it', async () => {
  const { server, phone } = await submitUnconfirmedQuestion();
  server.data.helpRequests[0].state = 'in_progress';

  await pressButton('Удалить обращение');
  await pressButton('Удалить');
  phone.goOnline();

  expect(await screen.findByRole('button', { name: /В работе/ })).toBeVisible();
});

test('editing an unconfirmed request leaves only the edited one on the server', async () => {
  const { server, phone } = await submitUnconfirmedQuestion();

  await pressButton('Изменить');
  await pressButton('Отменить отправку');
  await enterText('Ваш вопрос', 'Исправленный вопрос');
  await pressButton('Отправить');
  phone.goOnline();

  await waitFor(() =>
    expect(server.data.helpRequests).toMatchObject([{ text: 'Исправленный вопрос' }]),
  );
});
