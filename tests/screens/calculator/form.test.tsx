import { act, enterText, pressButton, pressControl, screen, userEvent } from '../../support';
import {
  createCalculatorPhone,
  fillCalculator,
  findOwnFunds,
  getPastDate,
  openResult,
  PARTICIPANT_DATES,
} from '../../support/calculator';
import { router } from 'expo-router';
import { profileRecord } from '@/features/profile';
import { formatDateInput } from '@/lib/dateInput';

const PRICE_ERROR = 'Укажите сумму от 500 000 до 100 000 000 ₽';

async function openEmptyCalculator() {
  const { phone } = await createCalculatorPhone();
  await phone.launchApp('/calculator');
  await screen.findByText('Узнайте, сколько нужно доплатить');
  return phone;
}

test.each([
  ['Стоимость жилья', '499999', PRICE_ERROR],
  ['Стоимость жилья', '100000001', PRICE_ERROR],
  ['Стоимость жилья', 'дорого', 'Введите сумму цифрами'],
  ['Дата рождения', '15.06.96', 'Проверьте дату: ДД.ММ.ГГГГ'],
  ['Дата включения в НИС', '01.01.2999', 'Эта дата ещё не наступила'],
  ['Дата включения в НИС', '01.01.2006', 'Не раньше вашего 18-летия'],
])('«%s» refuses %j', async (label, text, message) => {
  await openResult();

  await enterText(label, text);

  await screen.findByText('Узнайте, сколько нужно доплатить');
  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
});

test.each(['Стоимость жилья', 'Дата рождения'])(
  '«%s» shows no error during typing',
  async (label) => {
    await openEmptyCalculator();

    await userEvent.type(screen.getByLabelText(label), '1506', { skipBlur: true });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  },
);

test('the result follows a pasted price', async () => {
  await openResult();

  await enterText('Стоимость жилья', '7 000 000,00 руб.');

  expect(await findOwnFunds('1 755 423 ₽')).toBeOnTheScreen();
});

test('typed values survive a relaunch', async () => {
  const phone = await openEmptyCalculator();
  await fillCalculator();

  await phone.launchApp('/calculator');

  expect(await findOwnFunds('755 423 ₽')).toBeOnTheScreen();
});

test('the same price link applies again after an edit', async () => {
  await openResult({ priceRub: 6_000_000 });
  await enterText('Стоимость жилья', '7000000');

  act(() => router.navigate('/calculator?priceRub=6000000'));

  expect(await screen.findByDisplayValue('6 000 000')).toBeOnTheScreen();
});

test('an edited price survives a tab switch after a price link', async () => {
  await openResult({ priceRub: 6_000_000 });
  await enterText('Стоимость жилья', '7000000');

  await pressControl('tab', 'Ещё');
  await pressControl('tab', 'Калькулятор');

  expect(await screen.findByDisplayValue('7 000 000')).toBeOnTheScreen();
});

test('typing dates does not change the profile', async () => {
  const phone = await openEmptyCalculator();

  await fillCalculator();

  await findOwnFunds('755 423 ₽');
  expect(phone.readRecord(profileRecord)).toMatchObject({ birthDate: null, entryDate: null });
});

test('«Сохранить даты» stores the dates in the profile', async () => {
  const phone = await openEmptyCalculator();
  await fillCalculator();

  await pressButton('Сохранить даты');

  expect(phone.readRecord(profileRecord)).toMatchObject(PARTICIPANT_DATES);
});

test('a date edited later in the profile replaces the typed one', async () => {
  const phone = await openEmptyCalculator();
  await fillCalculator();
  await phone.launchApp('/profile');
  await enterText('Дата рождения', formatDateInput(getPastDate({ years: 40 })));
  await pressButton('Сохранить');
  await screen.findByText('Профиль сохранён');

  await phone.launchApp('/calculator');

  expect(await screen.findByLabelText('Срок: 5 лет')).toBeOnTheScreen();
});

test('a saved date that is cleared in the profile does not return to the form', async () => {
  const phone = await openEmptyCalculator();
  await fillCalculator();
  await pressButton('Сохранить даты');
  await phone.launchApp('/profile');
  await enterText('Дата рождения', '');
  await pressButton('Сохранить');
  await screen.findByText('Профиль сохранён');

  await phone.launchApp('/calculator');

  expect(await screen.findByLabelText('Дата рождения')).toHaveDisplayValue('');
});

test('deleting the profile clears the form', async () => {
  await openEmptyCalculator();
  await fillCalculator();
  act(() => router.push('/profile'));

  await pressButton('Удалить профиль');
  await pressButton('Удалить все данные');

  await pressControl('tab', 'Калькулятор');
  await screen.findByText('Узнайте, сколько нужно доплатить');
  expect(screen.queryAllByDisplayValue(/\d/)).toEqual([]);
});
