import { buildBankOffer, faults, pressButton, screen } from '../../support';
import {
  createCalculatorPhone,
  findOwnFunds,
  getPastDate,
  openResult,
  PARTICIPANT_DATES,
} from '../../support/calculator';

const CALCULATOR_URL = '/calculator?priceRub=6000000';

test.each([
  ['no offers', { bankOffers: [] }],
  [
    'only expired offers',
    { bankOffers: [buildBankOffer({ validTo: getPastDate({ months: 1 }) })] },
  ],
  ['no scheme parameters', { schemeParams: null }],
])('offers are unavailable with %s', async (_condition, data) => {
  const { phone } = await createCalculatorPhone(data);

  await phone.launchApp(CALCULATOR_URL);

  expect(await screen.findByText('Предложения банков недоступны')).toBeOnTheScreen();
});

test('offers are unavailable offline without a cache', async () => {
  const { phone } = await createCalculatorPhone();
  phone.goOffline();

  await phone.launchApp(CALCULATOR_URL);

  expect(await screen.findByText('Предложения банков недоступны')).toBeOnTheScreen();
});

test('a skeleton shows while offers load', async () => {
  const { server, phone } = await createCalculatorPhone();
  server.setFault('/bank-offers', faults.stall);

  await phone.launchApp(CALCULATOR_URL);

  expect(await screen.findByRole('progressbar', { name: 'Загрузка' })).toBeOnTheScreen();
});

test('Retry after a server error shows the result', async () => {
  const { server, phone } = await createCalculatorPhone({ profile: PARTICIPANT_DATES });
  server.setFault('/scheme-params', faults.serverError);
  await phone.launchApp(CALCULATOR_URL);
  await screen.findByText('Предложения банков недоступны');
  server.clearFaults();

  await pressButton('Повторить');

  expect(await findOwnFunds('755 423 ₽')).toBeOnTheScreen();
});

test('the calculator works offline on cached offers', async () => {
  const { phone } = await openResult();
  await phone.waitUntilCached('/bank-offers', '/scheme-params');
  phone.goOffline();

  await phone.launchApp('/calculator?priceRub=7000000');

  expect(await findOwnFunds('1 755 423 ₽')).toBeOnTheScreen();
  expect(await screen.findByText(/^Нет связи\. Данные от/)).toBeOnTheScreen();
});

test('a selected offer that has ended gives way to the best one, with a hint', async () => {
  const { phone } = await createCalculatorPhone({ profile: PARTICIPANT_DATES });

  await phone.launchApp(`${CALCULATOR_URL}&offerId=ended`);

  expect(await screen.findByText('Банк «Маяк» · 10%')).toBeOnTheScreen();
  expect(screen.getByText(/^Выбранное предложение больше не действует/)).toBeOnTheScreen();
});

test('family offers alone give no result to a user who does not qualify', async () => {
  const { phone } = await createCalculatorPhone({
    profile: PARTICIPANT_DATES,
    bankOffers: [buildBankOffer({ program: 'family' })],
  });

  await phone.launchApp(CALCULATOR_URL);

  expect(await screen.findByText('Нет подходящих предложений')).toBeOnTheScreen();
});
