import { createPhoneWithFakeServer, pressButton, screen } from '../../support';
import { Linking } from 'react-native';

/** Launches the app as the system does: iOS and Android report `url` through different calls. */
async function openLink(url) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const { phone } = await createPhoneWithFakeServer();
  return phone.launchApp(null);
}

test.each([
  ['domvstroyu://property/one', ['property', '[id]']],
  ['domvstroyu://news/one', ['news', '[id]']],
  ['domvstroyu://help-requests/one', ['help-requests', '[id]']],
])('%s opens its screen, and Back leads to the tabs', async (url, expectedSegments) => {
  const app = await openLink(url);
  await screen.findByRole('button', { name: 'Назад' });
  expect(app.getSegments()).toEqual(expectedSegments);

  await pressButton('Назад');

  expect(await screen.findByRole('tab', { name: 'Каталог' })).toBeOnTheScreen();
});

test.each(['domvstroyu://unknown/link', 'domvstroyu://lookups/unknown'])(
  '%s opens the not-found screen, which leads to the catalog',
  async (url) => {
    await openLink(url);
    await screen.findByText('Такой страницы нет');

    await pressButton('Открыть каталог');

    expect(await screen.findByRole('header', { name: 'Каталог' })).toBeOnTheScreen();
  },
);
