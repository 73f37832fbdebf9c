import { enterText, launchWithFakeServer, pressButton, pressControl, screen } from '../../support';
import { router } from 'expo-router';
import { profileRecord } from '@/features/profile';

function launchWithProfile(url = '/more') {
  return launchWithFakeServer(url, { profile: { name: 'Алексей', birthDate: '1996-06-15' } });
}

async function confirmDeletion() {
  await pressButton('Удалить профиль');
  await pressButton('Удалить все данные');
  await screen.findByText('Профиль удалён');
}

async function deleteProfile() {
  await pressControl('tab', 'Ещё');
  await pressButton(/^Профиль/);
  await confirmDeletion();
}

test('Cancel keeps the profile', async () => {
  const { phone } = await launchWithProfile('/profile');

  await pressButton('Удалить профиль');
  await pressButton('Отмена');

  expect(phone.readRecord(profileRecord).name).toBe('Алексей');
});

test('deletion ends on More, with no screen to go back to', async () => {
  await launchWithProfile();

  await deleteProfile();

  expect(await screen.findByRole('button', { name: /^Профиль, Заполните/ })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test('deletion does not ask about unsaved edits', async () => {
  await launchWithProfile('/profile');
  await enterText('Имя', 'Иван');

  await confirmDeletion();

  expect(await screen.findByRole('button', { name: /^Профиль, Заполните/ })).toBeOnTheScreen();
});

test('a screen that was open forgets the deleted values', async () => {
  await launchWithProfile('/calculator');
  await screen.findByDisplayValue('15.06.1996');

  await deleteProfile();
  await pressControl('tab', 'Калькулятор');

  expect(await screen.findByLabelText('Дата рождения')).toHaveDisplayValue('');
});

test("the catalog's budget does not survive in the navigation state", async () => {
  const { phone } = await launchWithProfile();
  const app = await phone.launchApp('/?ownFundsRub=700000');

  await deleteProfile();
  await pressControl('tab', 'Каталог');

  expect(app.getSearchParams()).toEqual({});
});

test('no record returns after a relaunch', async () => {
  const { phone } = await launchWithProfile('/calculator?priceRub=4850000');
  await screen.findByDisplayValue('15.06.1996');
  await deleteProfile();

  await phone.launchApp('/more');

  await screen.findByRole('button', { name: /^Профиль, Заполните/ });
  expect(phone.services.userStorage.getAllKeys()).toEqual(['deviceId']);
});

test('the copies of attachments are deleted', async () => {
  const { phone } = await launchWithProfile();
  const { attachmentFiles } = phone.services;
  attachmentFiles.host.selectFiles.mockResolvedValue([
    { fileName: 'Паспорт.pdf', contentType: 'application/pdf', bytes: new Uint8Array(1) },
  ]);
  await attachmentFiles.pickFiles('documents', {});

  await deleteProfile();

  expect(attachmentFiles.listFileIds()).toEqual([]);
});

test('later requests carry a new device ID', async () => {
  const { server, phone } = await launchWithProfile();
  const previousDeviceId = phone.services.userStorage.getString('deviceId');

  await deleteProfile();
  await pressButton('Договор ЦЖЗ');
  await enterText('Номер свидетельства', '123456');
  await pressButton('Проверить');

  await screen.findByText('Не найдено, проверьте номер');
  const { headers } = server.requests.find(({ path }) => path.startsWith('/lookups'));
  expect(headers['x-device-id']).toHaveLength(36);
  expect(headers['x-device-id']).not.toBe(previousDeviceId);
});
