import {
  buildHelpRequest,
  buildReply,
  launchWithFakeServer,
  pressButton,
  screen,
  waitFor,
} from '../../support';

const UNREAD_CARD = /есть обновления/;

test('a fresh install has no requests', async () => {
  await launchWithFakeServer('/help');

  expect(await screen.findByText('Обращений пока нет')).toBeVisible();
});

test('the lawyer entry opens the form directly', async () => {
  await launchWithFakeServer('/help');

  await pressButton('Вопрос юристу');

  expect(await screen.findByLabelText('Ваш вопрос')).toBeVisible();
});

test('a card shows the state, the number and the last message', async () => {
  const request = buildHelpRequest({
    state: 'documents_needed',
    replies: [buildReply({ text: 'Пришлите паспорт' })],
  });
  await launchWithFakeServer('/help', { helpRequests: [request] });

  const card = await screen.findByRole('button', { name: /Нужны документы/ });

  expect(card).toHaveTextContent(/Пришлите паспорт№ 1042/);
});

test('the tab badge counts the requests with unread activity', async () => {
  const helpRequests = [
    buildHelpRequest({ replies: [buildReply()] }),
    buildHelpRequest({ state: 'in_review' }),
    buildHelpRequest(),
  ];
  await launchWithFakeServer('/help', { helpRequests });

  expect(
    await screen.findByRole('tab', { name: 'Помощь', value: { text: 'Непрочитанных: 2' } }),
  ).toBeVisible();
});

test('opening a request removes its unread mark', async () => {
  await launchWithFakeServer('/help', {
    helpRequests: [buildHelpRequest({ replies: [buildReply()] })],
  });

  await pressButton(UNREAD_CARD);
  await pressButton('Назад');

  expect(await screen.findByRole('button', { name: /№\s1042/ })).not.toHaveAccessibleName(
    UNREAD_CARD,
  );
});

test('a reply after the last visit marks the request as unread again', async () => {
  const request = buildHelpRequest({ replies: [buildReply({ at: '2027-01-06T06:00:00Z' })] });
  const { phone } = await launchWithFakeServer('/help', { helpRequests: [request] });
  await pressButton(UNREAD_CARD);
  await pressButton('Назад');

  phone.setAppState('background');
  request.replies.push(buildReply({ at: '2027-01-06T07:00:00Z' }));
  phone.setAppState('active');

  expect(await screen.findByRole('button', { name: UNREAD_CARD })).toBeVisible();
});

test('sent requests are listed with the offline banner after a launch with no network', async () => {
  const { phone } = await launchWithFakeServer('/help', { helpRequests: [buildHelpRequest()] });
  await screen.findByText(/№ 1042/);

  phone.goOffline();
  await phone.launchApp('/help');

  expect(await screen.findByText(/Нет связи. Данные от/)).toBeVisible();
  expect(screen.getByText(/№ 1042/)).toBeVisible();
});

test('requests are not written to the public cache', async () => {
  const { phone } = await launchWithFakeServer('/help', {
    helpRequests: [buildHelpRequest({ text: 'Личный вопрос' })],
  });
  await screen.findByText('Личный вопрос');

  await phone.launchApp('/');
  await phone.waitUntilCached('/properties');

  expect(phone.services.cacheStorage.getString('queries')).not.toContain('Личный вопрос');
});

test('no live socket is opened when every request has ended', async () => {
  const { server } = await launchWithFakeServer('/help', {
    helpRequests: [buildHelpRequest({ state: 'completed' })],
  });

  await pressButton(/Завершено/);
  await waitFor(() =>
    expect(server.requests.filter(({ path }) => path === '/help-requests').length).toBeGreaterThan(
      1,
    ),
  );

  expect(server.requests.map(({ path }) => path)).not.toContain('/live');
});
