import {
  buildNewsItem,
  createPhoneWithFakeServer,
  faults,
  launchWithFakeServer,
  screen,
} from '../../support';

const TITLE = 'Свидетельство действует полгода';
const OFFLINE_BANNER = /^Нет связи\. Данные от/;

async function launchWithCachedNews() {
  const { server, phone } = await launchWithFakeServer('/news', {
    news: [buildNewsItem({ title: TITLE })],
  });
  await phone.waitUntilCached('/news');
  return { server, phone };
}

test("a captive portal's page with status 200 does not replace cached data", async () => {
  const { server, phone } = await launchWithCachedNews();
  server.setFault('/', faults.captivePortal);

  await phone.launchApp('/news');

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('the banner disappears and new content shows when the connection returns', async () => {
  const { server, phone } = await launchWithCachedNews();
  phone.goOffline();
  await screen.findByText(OFFLINE_BANNER);
  server.data.news = [buildNewsItem({ title: 'Взнос проиндексирован' })];

  phone.goOnline();

  expect(await screen.findByText('Взнос проиндексирован')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('returning to the foreground repeats a failed refresh', async () => {
  const { server, phone } = await launchWithCachedNews();
  server.setFault('/', faults.serverError);
  await phone.launchApp('/news');
  await screen.findByText(OFFLINE_BANNER);
  server.clearFaults();
  server.data.news = [buildNewsItem({ title: 'Взнос проиндексирован' })];

  phone.setAppState('background');
  phone.setAppState('active');

  expect(await screen.findByText('Взнос проиндексирован')).toBeOnTheScreen();
});

test('a corrupt cache costs no user record', async () => {
  // The persistence library logs the cache that it discards.
  const logSpies = ['error', 'warn'].map((level) =>
    jest.spyOn(console, level).mockImplementation(),
  );
  const { phone } = await createPhoneWithFakeServer({ profile: { name: 'Алексей' } });
  phone.services.cacheStorage.set('queries', '{"buster":"1","clientSt');

  await phone.launchApp('/more');
  await phone.waitUntilCached('/association');

  expect(screen.getByText('Алексей')).toBeOnTheScreen();
  logSpies.forEach((spy) => spy.mockRestore());
});

test('one launch online caches what every tab needs offline', async () => {
  const { phone } = await createPhoneWithFakeServer({ news: [buildNewsItem({ title: TITLE })] });
  await phone.launchApp('/more');
  await phone.waitUntilCached('/news', '/properties', '/regions', '/bank-offers', '/scheme-params');
  phone.goOffline();

  await phone.launchApp('/news');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
