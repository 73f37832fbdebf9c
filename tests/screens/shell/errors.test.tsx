import {
  buildNewsItem,
  createFakeServer,
  createPhone,
  launchWithFakeServer,
  pressButton,
  pressControl,
  screen,
} from '../../support';
import { render } from '@testing-library/react-native';
import { AppRoot } from '@/shell/AppRoot';
import { Text } from '@/ui';

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

async function launchWithUnrenderableNews() {
  const { server } = await launchWithFakeServer('/news', {
    news: [buildNewsItem({ title: { ru: 'Заголовок' } })],
  });
  await screen.findByText('Не удалось открыть экран');
  return server;
}

test('a render error leaves the other tabs usable', async () => {
  await launchWithUnrenderableNews();

  await pressControl('tab', 'Ещё');

  expect(await screen.findByText('О приложении')).toBeOnTheScreen();
});

test('Retry after a render error downloads the content again', async () => {
  const server = await launchWithUnrenderableNews();
  server.data.news = [buildNewsItem({ title: 'Взнос проиндексирован' })];

  await pressButton('Повторить');

  expect(await screen.findByText('Взнос проиндексирован')).toBeOnTheScreen();
});

test('Retry starts the app after the key store could not be read', async () => {
  const { services } = await createPhone(await createFakeServer());
  const createServices = jest.fn(() => {
    throw new Error('The keychain is locked');
  });
  render(
    <AppRoot createServices={createServices}>
      <Text>Каталог</Text>
    </AppRoot>,
  );
  await screen.findByText('Не удалось запустить приложение');
  createServices.mockReturnValue(services);

  await pressButton('Повторить');

  expect(await screen.findByText('Каталог')).toBeOnTheScreen();
});
