import { buildBankOffer, pressButton, screen } from '../../support';
import { createCalculatorPhone, findOwnFunds, openResult } from '../../support/calculator';

async function openComparison() {
  await openResult({
    bankOffers: [
      buildBankOffer({ id: 'opora', bankName: 'Банк «Опора»', maxLoanRub: 2_000_000 }),
      buildBankOffer(),
    ],
  });
  await pressButton('Сравнить банки');
  return screen.findAllByRole('button', { name: /^Банк «/ });
}

test('the best offer is first and marked', async () => {
  const [firstRow] = await openComparison();

  expect(firstRow).toHaveTextContent(/Банк «Маяк».*755 423 ₽.*Выгоднее всего/);
});

test('another offer shows its difference from the best', async () => {
  const [, secondRow] = await openComparison();

  expect(secondRow).toHaveTextContent(/Банк «Опора».*1 944 075 ₽.*\+1 188 652 ₽/);
});

test('a tap selects the bank in the calculator', async () => {
  await openComparison();

  await pressButton(/^Банк «Опора»/);

  expect(await findOwnFunds('1 944 075 ₽')).toBeOnTheScreen();
});

test('a deep link without inputs leads to the calculator', async () => {
  const { phone } = await createCalculatorPhone();
  await phone.launchApp('/bank-comparison');

  await pressButton('Открыть калькулятор');

  expect(await screen.findByLabelText('Стоимость жилья')).toBeOnTheScreen();
});
