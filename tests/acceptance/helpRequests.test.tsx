import { act, fireEvent, pressButton, screen, waitFor } from '../support';
import { fillQuestionForm, QUESTION, QUESTION_FORM_URL, submitQuestion } from '../support/help';
import { launchWithRealServer, launchWithSentRequest } from '../support/helpServer';

test('check 7: a question submitted offline is queued, and is sent after a reconnect', async () => {
  const { phone, queryRows } = await launchWithRealServer();
  phone.goOffline();

  await pressButton('Вопрос юристу');
  await submitQuestion();
  await pressButton('Назад');
  expect(await screen.findByText('В очереди на отправку')).toBeVisible();

  phone.goOnline();
  expect(await screen.findByText('Отправлено')).toBeVisible();
  expect(await queryRows('SELECT type, name, phone, text FROM help_requests')).toEqual([
    { type: 'lawyer', name: 'Алексей', phone: '79000000000', text: QUESTION },
  ]);
});

test('check 8: a 5-character question disables Submit and shows a length error', async () => {
  await launchWithRealServer();

  await pressButton('Вопрос юристу');
  await fillQuestionForm('Можно');

  expect(screen.getByRole('button', { name: 'Отправить' })).toBeDisabled();
  expect(screen.getByText('Напишите не меньше 10 символов')).toBeVisible();
});

describe('one request is stored and one mail is sent', () => {
  async function expectSingleDelivery({ queryRows, listMailSubjects }) {
    await screen.findByText(/№ 1001/);
    expect(await listMailSubjects()).toEqual(['Новое обращение № 1001']);
    expect(await queryRows('SELECT text FROM help_requests')).toEqual([{ text: QUESTION }]);
  }

  test('when the response is lost after the commit', async () => {
    const context = await launchWithRealServer();
    context.phone.loseNextResponse('POST /help-requests');

    await pressButton('Вопрос юристу');
    await submitQuestion();

    await expectSingleDelivery(context);
  });

  test('after repeated taps on Submit', async () => {
    const context = await launchWithRealServer();
    await pressButton('Вопрос юристу');
    await fillQuestionForm();

    const submitButton = screen.getByRole('button', { name: 'Отправить' });
    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(submitButton)));

    await expectSingleDelivery(context);
  });

  test('when the app is killed offline and reopened online', async () => {
    const context = await launchWithRealServer();
    context.phone.goOffline();
    await pressButton('Вопрос юристу');
    await submitQuestion();

    context.phone.killApp();
    context.phone.goOnline();
    await context.phone.launchApp('/help');

    await expectSingleDelivery(context);
  });
});

test('a refused draft does not block the next one', async () => {
  const { phone, queryRows } = await launchWithRealServer();
  phone.goOffline();
  await phone.launchApp(`${QUESTION_FORM_URL}&propertyId=unknown`);
  await submitQuestion('Вопрос о неизвестном доме');
  await phone.launchApp(QUESTION_FORM_URL);
  await submitQuestion('Вопрос без новостройки');
  await phone.launchApp('/help');

  phone.goOnline();

  expect(await screen.findByText('Не отправлено')).toBeVisible();
  expect(await screen.findByText('Отправлено')).toBeVisible();
  expect(await queryRows('SELECT text FROM help_requests')).toEqual([
    { text: 'Вопрос без новостройки' },
  ]);
});

test('a complete draft that was never submitted is never sent', async () => {
  const { phone, queryRows } = await launchWithRealServer();
  await pressButton('Вопрос юристу');
  await fillQuestionForm('Этот вопрос только черновик');

  await phone.launchApp(QUESTION_FORM_URL);
  await submitQuestion('Этот вопрос отправлен');
  await screen.findByText('Обращение отправлено');

  expect(await queryRows('SELECT text FROM help_requests')).toEqual([
    { text: 'Этот вопрос отправлен' },
  ]);
});

test('the time of the consent is stored with the request', async () => {
  const { queryRows } = await launchWithSentRequest();

  expect(
    await queryRows('SELECT consented_at <= created_at AS has_consent FROM help_requests'),
  ).toEqual([{ has_consent: true }]);
});

test('a request that is closed and deleted is removed from the server', async () => {
  const { queryRows } = await launchWithSentRequest();

  await pressButton('Закрыть обращение');
  await pressButton('Да, закрыть');
  await pressButton('Удалить обращение');
  await pressButton('Удалить');

  await waitFor(async () => expect(await queryRows('SELECT 1 FROM help_requests')).toEqual([]));
});
