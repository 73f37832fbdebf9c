import { createPhoneWithFakeServer, pressButton, screen } from '../../support';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

async function callHotlineOffline(path) {
  const { phone } = await createPhoneWithFakeServer();
  phone.goOffline();
  await phone.launchApp(path);
  await pressButton('Позвонить на горячую линию');
}

beforeEach(() => jest.mocked(Linking.openURL).mockClear());

test.each(['/more', '/help'])(
  '%s dials the built-in number on a first launch offline',
  async (path) => {
    await callHotlineOffline(path);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:88000000000');
  },
);

test('a device that cannot call shows the number to copy', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity handles tel:'));
  await callHotlineOffline('/more');

  await pressButton('Скопировать номер');

  expect(setStringAsync).toHaveBeenCalledWith('8 800 000-00-00');
  expect(await screen.findByText('Номер скопирован')).toBeOnTheScreen();
});
