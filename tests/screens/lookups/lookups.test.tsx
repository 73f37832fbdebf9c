import {
  enterText,
  faults,
  launchWithFakeServer,
  pressButton,
  screen,
  userEvent,
  waitFor,
} from '../../support';
import { AccessibilityInfo } from 'react-native';
import { profileRecord } from '@/features/profile';

const AGREEMENT = {
  kind: 'agreement',
  number: '2611-00012345',
  state: 'returned',
  stateLabel: 'Договор возвращён',
  updatedAt: '2025-12-29T10:00:00Z',
  note: 'Не хватает копии паспорта.',
};

function openLookup({ lookup = AGREEMENT, certificateNumber = null } = {}) {
  return launchWithFakeServer('/lookups/agreement', {
    lookups: [lookup],
    profile: { certificateNumber },
  });
}

async function submitNumber(text = '2611-00012345') {
  await enterText('Номер свидетельства', text);
  await pressButton('Проверить');
}

test('a pasted number shows its state, timeline and note', async () => {
  await openLookup();

  await submitNumber('№ 2611/ 00012345');

  expect(await screen.findByText('Договор возвращён')).toBeOnTheScreen();
  expect(screen.getByLabelText('На проверке, пройдено')).toBeOnTheScreen();
  expect(screen.getByText('Не хватает копии паспорта.')).toBeOnTheScreen();
});

test("the profile's number is looked up when the screen opens", async () => {
  await openLookup({ certificateNumber: '2611-00012345' });

  expect(await screen.findByText('Договор возвращён')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /номер в профиле/ })).toBeNull();
});

test('a second check shows the new state', async () => {
  const { server } = await openLookup({ certificateNumber: '2611-00012345' });
  await screen.findByText('Договор возвращён');

  server.data.lookups = [{ ...AGREEMENT, state: 'signed', stateLabel: 'Договор подписан' }];
  await pressButton('Проверить');

  expect(await screen.findByText('Договор подписан')).toBeOnTheScreen();
});

test("editing the number hides the previous number's result", async () => {
  await openLookup({ certificateNumber: '2611-00012345' });
  await screen.findByText('Договор возвращён');

  await userEvent.type(screen.getByLabelText('Номер свидетельства'), '6');

  expect(screen.queryByText('Договор возвращён')).toBeNull();
});

test('an invalid number shows its error and is not sent', async () => {
  const { server } = await openLookup();

  await submitNumber('2611');

  expect(await screen.findByText('В номере должно быть от 6 до 20 символов')).toBeOnTheScreen();
  expect(server.requests.filter(({ path }) => path.startsWith('/lookups'))).toEqual([]);
});

test('an unknown number offers the hotline', async () => {
  await openLookup();

  await submitNumber('2611-00099999');

  expect(await screen.findByText(/у ассоциации может ещё не быть сведений/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Позвонить на горячую линию' })).toBeOnTheScreen();
});

test("another number can replace the profile's", async () => {
  const { phone } = await openLookup({ certificateNumber: '2611-00099999' });
  await screen.findByText('Не найдено, проверьте номер');
  await submitNumber();

  await pressButton('Заменить номер в профиле');

  expect(phone.readRecord(profileRecord).certificateNumber).toBe('2611-00012345');
});

test('a number can be saved while there is no connection', async () => {
  const { server, phone } = await openLookup();
  server.setFault('/lookups', faults.offline);
  await submitNumber();

  await pressButton('Сохранить номер в профиле');

  expect(phone.readRecord(profileRecord).certificateNumber).toBe('2611-00012345');
});

test.each([
  ['serverError', 'Сервис временно недоступен'],
  ['proxyNotFound', 'Сервис временно недоступен'],
  ['offline', 'Нет связи'],
  ['rateLimited', 'Слишком много проверок'],
])('the fault %s shows «%s», and Retry recovers', async (faultName, expectedTitle) => {
  const { server } = await openLookup();
  server.setFault('/lookups', faults[faultName]);
  await submitNumber();
  await screen.findByText(expectedTitle);

  server.clearFaults();
  await pressButton('Повторить');

  expect(await screen.findByText('Договор возвращён')).toBeOnTheScreen();
});

test("a newer server's state is shown by its label", async () => {
  await openLookup({ lookup: { ...AGREEMENT, state: 'suspended', stateLabel: 'Приостановлен' } });

  await submitNumber();

  expect(await screen.findByText('Приостановлен')).toBeOnTheScreen();
});

test('a result is not stored on the phone', async () => {
  const { phone } = await openLookup();

  await submitNumber();
  await screen.findByText('Договор возвращён');
  await phone.waitUntilCached('/association');

  const { cacheStorage, userStorage } = phone.services;
  const values = [cacheStorage, userStorage].flatMap((storage) =>
    storage.getAllKeys().map((key) => storage.getString(key)),
  );
  expect(values.join()).not.toContain('00012345');
});

test('an issued certificate leads to the steps of the purchase', async () => {
  const certificate = { ...AGREEMENT, kind: 'certificate', number: '123456', state: 'dispatched' };
  await launchWithFakeServer('/lookups/certificate', { lookups: [certificate] });
  await enterText('Номер участника НИС', certificate.number);
  await pressButton('Проверить');

  await pressButton('Что делать дальше');

  expect(screen).toHavePathname('/guides/mortgage');
});

test.each([
  ['2611-00012345', 'Договор возвращён'],
  ['2611-00099999', 'Не найдено, проверьте номер'],
])('a screen reader announces the result for %s', async (number, expectedText) => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await openLookup();

  await submitNumber(number);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedText),
  );
});
