import { pressButton, screen } from '../../support';
import {
  createCalculatorPhone,
  findOwnFunds,
  openResult,
  PARTICIPANT_DATES,
} from '../../support/calculator';
import { savedCalculationsRecord } from '@/features/calculator';

/** Its offer is no longer on the server. */
const SAVED_CALCULATION = {
  ...PARTICIPANT_DATES,
  id: 'saved',
  createdAt: '2025-10-08T09:00:00Z',
  calculationDate: '2025-10-08',
  priceRub: 6_000_000,
  bankOfferId: 'ended',
  bankName: 'Банк «Опора»',
  ratePct: 10,
  schemeYear: 2025,
  isSavingsEstimate: true,
  savingsRub: 2_055_925,
  maxLoanRub: 2_000_000,
  loanRub: 2_000_000,
  termMonths: 180,
  monthlyRub: 21_492,
  ownFundsRub: 1_944_075,
  overpaymentRub: 1_868_560,
};

async function launchWithSavedCalculation(url) {
  const { phone } = await createCalculatorPhone();
  phone.writeRecord(savedCalculationsRecord, [SAVED_CALCULATION]);
  await phone.launchApp(url);
  return phone;
}

test('a saved calculation is listed after a relaunch', async () => {
  const { phone } = await openResult();
  await pressButton('Сохранить расчёт');

  await phone.launchApp('/calculations');

  expect(await screen.findByText('Жильё за 6 000 000 ₽')).toBeOnTheScreen();
});

test('the save button of a saved result opens it', async () => {
  await openResult();
  await pressButton('Сохранить расчёт');

  await pressButton('Сохранён · открыть');

  expect(await screen.findByRole('header', { name: 'Сохранённый расчёт' })).toBeOnTheScreen();
});

test('a calculation keeps its figures and bank name after the offer ends', async () => {
  await launchWithSavedCalculation('/calculations');

  await pressButton(/Жильё за 6 000 000 ₽/);

  expect(await screen.findByLabelText('Переплата: 1 868 560 ₽')).toBeOnTheScreen();
  expect(screen.getByText('Банк «Опора» · 10%')).toBeOnTheScreen();
});

test("a calculation shows how today's terms differ", async () => {
  await launchWithSavedCalculation('/calculations/saved');

  expect(
    await screen.findByText('На сегодняшних условиях доплата меньше на 1 188 652 ₽.'),
  ).toBeOnTheScreen();
});

test("recalculating opens its inputs in the calculator on today's terms", async () => {
  await launchWithSavedCalculation('/calculations/saved');

  await pressButton('Пересчитать');

  expect(await findOwnFunds('755 423 ₽')).toBeOnTheScreen();
});

test('its schedule starts a month after the date of the calculation', async () => {
  await launchWithSavedCalculation('/calculations/saved');

  await pressButton('График платежей');

  expect(
    await screen.findByLabelText(
      'Ноябрь: в счёт долга 4 825 ₽, проценты 16 667 ₽, остаток 1 995 175 ₽',
    ),
  ).toBeOnTheScreen();
});

test('deleting an open calculation returns to the list', async () => {
  await launchWithSavedCalculation('/calculations');
  await pressButton(/Жильё за 6 000 000 ₽/);

  await pressButton('Удалить расчёт на 6 000 000 ₽');
  await pressButton('Удалить');

  expect(await screen.findByText('Сохранённых расчётов нет')).toBeOnTheScreen();
});

test('canceling the deletion keeps the calculation', async () => {
  const phone = await launchWithSavedCalculation('/calculations');

  await pressButton('Удалить расчёт на 6 000 000 ₽');
  await pressButton('Отмена');

  expect(phone.readRecord(savedCalculationsRecord)).toEqual([SAVED_CALCULATION]);
});

test('a link to an unknown calculation says that it was not found', async () => {
  await launchWithSavedCalculation('/calculations/unknown');

  expect(await screen.findByText('Расчёт не найден')).toBeOnTheScreen();
});
