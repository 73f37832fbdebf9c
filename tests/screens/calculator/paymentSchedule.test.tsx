import { pressButton, screen } from '../../support';
import { openResult } from '../../support/calculator';

test('the schedule opens on the first payment', async () => {
  await openResult();

  await pressButton('График платежей');

  expect(
    await screen.findByLabelText(/в счёт долга 7 693 ₽, проценты 26 572 ₽, остаток 3 180 959 ₽$/),
  ).toBeOnTheScreen();
});

test('the last year expands to the payment that repays the loan', async () => {
  await openResult();
  await pressButton('График платежей');

  await pressButton(/Погашен/);

  expect(
    screen.getByLabelText(/^(?!Итого).+: в счёт долга 33 982 ₽, проценты 283 ₽, остаток 0 ₽$/),
  ).toBeOnTheScreen();
});

test('a purchase without a loan has no payments', async () => {
  const { phone } = await openResult({ priceRub: 1_500_000 });

  await phone.launchApp('/payment-schedule');

  expect(await screen.findByText('Платежей нет')).toBeOnTheScreen();
});
