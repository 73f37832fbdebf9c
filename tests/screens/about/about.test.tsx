import { createPhoneWithFakeServer, pressButton, screen } from '../../support';
import { Linking } from 'react-native';

const association = {
  name: 'Ассоциация «Пример»',
  hotlinePhone: null,
  privacyText: '## Политика ассоциации',
  contactEmail: 'help@association.example',
};

async function openAbout({ isOffline = false } = {}) {
  const { phone } = await createPhoneWithFakeServer({ association });
  if (isOffline) phone.goOffline();
  await phone.launchApp('/about');
}

test('About names the association and says that the app is not a government service', async () => {
  await openAbout();

  expect(await screen.findByText('Ассоциация «Пример»')).toBeOnTheScreen();
  expect(screen.getByText('Это не государственный сервис')).toBeOnTheScreen();
});

test('the contact address opens the mail app', async () => {
  await openAbout();

  await pressButton('Написать в ассоциацию');

  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:help@association.example');
});

test("the privacy screen shows the association's text", async () => {
  await openAbout();

  await pressButton('Персональные данные');

  expect(await screen.findByRole('header', { name: 'Политика ассоциации' })).toBeOnTheScreen();
});

test('the privacy screen shows the built-in text on a first launch offline', async () => {
  await openAbout({ isOffline: true });

  await pressButton('Персональные данные');

  expect(await screen.findByRole('header', { name: 'Что остаётся на телефоне' })).toBeOnTheScreen();
});

test("a license row opens the library's repository", async () => {
  await openAbout();
  await pressButton('Открытые лицензии');

  await pressButton('zod');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://github.com/colinhacks/zod');
});
