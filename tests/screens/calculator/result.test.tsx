import { buildBankOffer, buildSchemeParams, fireEvent, pressButton, screen } from '../../support';
import { createCalculatorPhone, getPastDate, openResult } from '../../support/calculator';
import { Share } from 'react-native';

test.each([
  [
    'age',
    {},
    'Кредит нужно погасить до 45 лет, а за 15 лет взносы государства покроют не больше 3 188 652 ₽.',
  ],
  [
    'the contribution',
    { maxTermMonths: 180 },
    'При ставке 10% взносов государства хватает на кредит не больше 3 188 652 ₽.',
  ],
  [
    "the bank's limit",
    { maxLoanRub: 2_000_000 },
    'Этот банк выдаёт по военной ипотеке не больше 2 000 000 ₽.',
  ],
  [
    'the down payment',
    { minDownPct: 50 },
    'Банк требует первый взнос от 50% — это 3 000 000 ₽, а накоплений меньше.',
  ],
])('explains a loan limited by %s', async (_factor, offer, sentence) => {
  await openResult({ bankOffers: [buildBankOffer(offer)] });

  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test('names the year of the scheme parameters', async () => {
  await openResult({ schemeParams: buildSchemeParams({ year: 2025 }) });

  expect(
    screen.getByText(/не предложение банка\. Учтён накопительный взнос за 2025 год/),
  ).toBeOnTheScreen();
});

test('gives the eligibility date under three years of membership', async () => {
  await openResult({ profile: { entryDate: '2025-01-08' } });

  expect(screen.getByText(/появляется через 3 года участия/)).toBeOnTheScreen();
  expect(screen.getByText(/У вас — с 8 января 2028/)).toBeOnTheScreen();
});

test('says how much stays in the account when savings exceed the price', async () => {
  await openResult({ priceRub: 1_500_000 });

  expect(screen.getByText(/На счёте останется ≈ 555 925 ₽/)).toBeOnTheScreen();
});

test('a higher age limit in the scheme parameters admits a 46-year-old', async () => {
  await openResult({
    profile: { birthDate: getPastDate({ years: 46 }) },
    schemeParams: buildSchemeParams({ maxAgeYears: 50 }),
  });

  expect(screen.getByLabelText('Срок: 4 года')).toBeOnTheScreen();
});

test('the age block leads to a lawyer question', async () => {
  const { phone } = await createCalculatorPhone({
    profile: { birthDate: getPastDate({ years: 45 }) },
  });
  const app = await phone.launchApp('/calculator');

  await pressButton('Спросить юриста');

  expect(app.getPathnameWithParams()).toBe('/help-requests/new?type=lawyer');
});

test('a tap on the chart selects the year under the finger', async () => {
  await openResult();
  const chart = screen.getByLabelText('Остаток долга по годам');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 295 } });

  expect(screen.getByText('389 752 ₽')).toBeOnTheScreen();
});

test('a screen reader steps through the chart by year', async () => {
  await openResult({ profile: { birthDate: getPastDate({ years: 42 }) } });

  fireEvent(screen.getByLabelText('Остаток долга по годам'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText('389 752 ₽')).toBeOnTheScreen();
});

test("shared text holds the figures and none of the user's dates", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openResult();

  await pressButton('Поделиться расчётом');

  expect(share.mock.lastCall[0].message.replaceAll('\u00A0', ' ').split('\n')).toEqual([
    'Расчёт военной ипотеки на 8 января 2027 года',
    'Банк «Маяк» · 10%',
    '',
    'Стоимость жилья: 6 000 000 ₽',
    'Накопления НИС: ≈ 2 055 925 ₽',
    'Кредит: 3 188 652 ₽',
    'Собственные средства: 755 423 ₽',
    'Срок: 15 лет',
    'Платёж в месяц: 34 265 ₽',
    'Переплата: 2 979 048 ₽',
    '',
    'Предварительный расчёт, не предложение банка.',
    'Приложение «Дом в строю»',
  ]);
});
