import {
  buildBankOffer,
  enterText,
  pressButton,
  screen,
  turnSwitchOn,
  userEvent,
} from '../../support';
import { openResult } from '../../support/calculator';
import { profileRecord } from '@/features/profile';

const SAVINGS_LABEL = 'Точная сумма накоплений';
const KNOWN_SAVINGS = { knownSavingsRub: 1_750_000, knownSavingsDate: '2025-12-01' };

test('exact savings replace the estimate during typing', async () => {
  await openResult();
  await pressButton('Указать точно');

  await userEvent.type(screen.getByLabelText(SAVINGS_LABEL), '1750000', { skipBlur: true });

  expect(await screen.findByLabelText('Накопления НИС: 1 750 000 ₽')).toBeOnTheScreen();
});

test("savings of 0 are stored in the profile with today's date", async () => {
  const { phone } = await openResult();
  await pressButton('Уточнить расчёт');

  await enterText(SAVINGS_LABEL, '0');

  expect(phone.readRecord(profileRecord)).toMatchObject({
    knownSavingsRub: 0,
    knownSavingsDate: '2027-01-08',
  });
});

test('clearing exact savings restores the estimate', async () => {
  await openResult({ profile: KNOWN_SAVINGS });
  await pressButton('Изменить');

  await userEvent.clear(screen.getByLabelText(SAVINGS_LABEL));

  expect(await screen.findByLabelText('Накопления НИС: ≈ 2 055 925 ₽')).toBeOnTheScreen();
});

test('invalid savings show an error and leave the stored amount', async () => {
  const { phone } = await openResult({ profile: KNOWN_SAVINGS });
  await pressButton('Уточнить расчёт');

  await enterText(SAVINGS_LABEL, 'много');

  expect(screen.getByRole('alert', { name: 'Введите сумму цифрами' })).toBeOnTheScreen();
  expect(phone.readRecord(profileRecord)).toMatchObject(KNOWN_SAVINGS);
});

test('a repeat buyer gets no result without exact savings', async () => {
  await openResult();
  await pressButton('Уточнить расчёт');

  turnSwitchOn('Это повторная покупка по НИС');

  expect(await screen.findByText('Укажите сумму накоплений')).toBeOnTheScreen();
  expect(screen.queryByText('Нужно доплатить')).not.toBeOnTheScreen();
});

describe('a family offer', () => {
  const bankOffers = [
    buildBankOffer(),
    buildBankOffer({ id: 'family', program: 'family', ratePct: 6 }),
  ];

  test('is not the best offer by default', async () => {
    await openResult({ bankOffers });

    expect(screen.getByText('Банк «Маяк» · 10%')).toBeOnTheScreen();
  });

  test('counts once the user qualifies', async () => {
    await openResult({ bankOffers });
    await pressButton('Уточнить расчёт');

    turnSwitchOn('Есть право на семейную ипотеку');

    expect(await screen.findByText('Банк «Маяк» · 6%')).toBeOnTheScreen();
  });
});
