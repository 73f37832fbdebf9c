import { buildBankOffer, faults, pressButton, screen } from '../../support';
import { createCalculatorPhone, getPastDate } from '../../support/calculator';

async function openOffers(bankOffers) {
  const { phone } = await createCalculatorPhone({ bankOffers });
  await phone.launchApp('/offers');
}

test('an offer shows its terms before any input', async () => {
  await openOffers([buildBankOffer({ ratePct: 17.9, validTo: '2099-03-31' })]);

  expect(await screen.findByText('17,9%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Максимальный кредит: 5 000 000 ₽')).toBeOnTheScreen();
  expect(screen.getByLabelText('Первый взнос: от 20%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Максимальный срок: 25 лет')).toBeOnTheScreen();
  expect(screen.getByText('Действует по 31 марта 2099')).toBeOnTheScreen();
  expect(screen.getByText('Для всех участников НИС')).toBeOnTheScreen();
});

test('standard offers come first, by rate', async () => {
  await openOffers([
    buildBankOffer({ id: 'family', program: 'family', ratePct: 6 }),
    buildBankOffer({ id: 'higher', ratePct: 19 }),
    buildBankOffer({ id: 'lower', ratePct: 18 }),
  ]);

  const rates = await screen.findAllByText(/^\d+%$/);

  expect(rates.map((rate) => rate.props.children)).toEqual(['18%', '19%', '6%']);
});

test('a program from a newer server refers the user to the bank', async () => {
  await openOffers([buildBankOffer({ program: 'arctic' })]);

  expect(await screen.findByText('Особая программа: уточните условия в банке')).toBeOnTheScreen();
});

test("offers that have ended by the device's date are hidden", async () => {
  await openOffers([buildBankOffer({ validTo: getPastDate({ months: 1 }) })]);

  expect(await screen.findByText('Предложения банков недоступны')).toBeOnTheScreen();
});

test('«Рассчитать» selects the offer in the calculator', async () => {
  await openOffers([buildBankOffer()]);

  await pressButton('Рассчитать: Банк «Маяк», 10%');

  expect(await screen.findByRole('button', { name: 'Банк' })).toHaveTextContent(
    /Банк «Маяк» · 10%/,
  );
});

test('«Рассчитать» on a family offer says how to enable it', async () => {
  await openOffers([buildBankOffer({ program: 'family' })]);

  await pressButton(/^Рассчитать/);

  expect(await screen.findByText(/^Чтобы считать по семейной ставке/)).toBeOnTheScreen();
});

test('Retry after a server error shows the offers', async () => {
  const { server, phone } = await createCalculatorPhone();
  server.setFault('/bank-offers', faults.serverError);
  await phone.launchApp('/offers');
  await screen.findByText('Сервис временно недоступен');
  server.clearFaults();

  await pressButton('Повторить');

  expect(await screen.findByText('Банк «Маяк»')).toBeOnTheScreen();
});

test('cached offers show offline under the banner', async () => {
  const { phone } = await createCalculatorPhone();
  await phone.launchApp('/offers');
  await phone.waitUntilCached('/bank-offers');
  phone.goOffline();

  await phone.launchApp('/offers');

  expect(await screen.findByText(/^Нет связи\. Данные от/)).toBeOnTheScreen();
  expect(screen.getByText('Банк «Маяк»')).toBeOnTheScreen();
});
