import {
  buildBankOffer,
  buildSchemeParams,
  createPhone,
  createRealServer,
  enterText,
  pressButton,
  pressControl,
  screen,
} from '../support';
import { fillCalculator, findOwnFunds, getPastDate } from '../support/calculator';
import { formatDateInput } from '@/lib/dateInput';

beforeEach(async () => {
  const server = await createRealServer({
    content: {
      bankOffers: [
        buildBankOffer({ id: 'mayak', bankName: 'Банк «Маяк»', ratePct: 10 }),
        buildBankOffer({ id: 'opora', bankName: 'Банк «Опора»', ratePct: 9 }),
      ],
      schemeParams: [buildSchemeParams({ annualContributionRub: 411_185, maxAgeYears: 45 })],
    },
  });
  const phone = await createPhone(server);
  await phone.launchApp('/calculator');
});

test('check 4: age 30, five years of membership and a bank at 10% follow the formulas', async () => {
  await fillCalculator();
  await screen.findByText('Банк «Опора» · 9%');

  await pressButton('Банк');
  await pressControl('radio', /Банк «Маяк»/);

  expect(await findOwnFunds('755 423 ₽')).toBeOnTheScreen();
  expect(screen.getByLabelText('Накопления НИС: ≈ 2 055 925 ₽')).toBeOnTheScreen();
  expect(screen.getByLabelText('Максимальный кредит: 3 188 652 ₽')).toBeOnTheScreen();
  expect(screen.getByLabelText('Кредит: 3 188 652 ₽')).toBeOnTheScreen();
  expect(screen.getByLabelText('Срок: 15 лет')).toBeOnTheScreen();
  expect(screen.getByLabelText('Переплата: 2 979 048 ₽')).toBeOnTheScreen();
  expect(screen.getByText('34 265 ₽ в месяц')).toBeOnTheScreen();
});

test('check 5: an age of 45 blocks the calculation', async () => {
  await fillCalculator();
  await screen.findByText('Нужно доплатить');

  await enterText('Дата рождения', formatDateInput(getPastDate({ years: 45 })));

  expect(await screen.findByText(/^Военную ипотеку нужно погасить до 45 лет/)).toBeOnTheScreen();
  expect(screen.queryByText('Нужно доплатить')).not.toBeOnTheScreen();
});

test('check 6: deleting the only saved calculation empties the list', async () => {
  await fillCalculator();
  await pressButton('Сохранить расчёт');
  await pressControl('tab', 'Ещё');
  await pressButton('Сохранённые расчёты');

  await pressButton('Удалить расчёт на 6 000 000 ₽');
  await pressButton('Удалить');

  expect(await screen.findByText('Сохранённых расчётов нет')).toBeOnTheScreen();
});
