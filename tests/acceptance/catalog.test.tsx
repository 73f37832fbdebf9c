import {
  createPhone,
  createRealServer,
  pressButton,
  pressControl,
  screen,
  turnSwitchOn,
  userEvent,
  waitFor,
} from '../support';
import { profileRecord } from '@/features/profile';
import {
  birchGrove,
  catalogContent,
  expectCards,
  lindenPark,
  participantProfile,
  riverTower,
} from '../support/catalog';

async function createConnectedPhone() {
  const content = { ...catalogContent, schemeParams: [catalogContent.schemeParams] };
  return createPhone(await createRealServer({ content }));
}

async function selectRegion(name) {
  await screen.findByText('3 новостройки');
  await pressButton('Регион: Все регионы');
  await pressControl('radio', name);
}

test("check 1: a region shows only that region's cards, and the map pins match", async () => {
  const phone = await createConnectedPhone();
  await phone.launchApp();

  await selectRegion('Краснодарский край');
  await expectCards([birchGrove, lindenPark]);

  await pressControl('radio', 'Карта');
  const pins = await screen.findAllByRole('button', { name: / млн$/ });
  expect(pins).toHaveLength(2);
  expect(pins[0]).toHaveAccessibleName('ЖК «Берёзовая роща», 3,9 млн');
  expect(pins[1]).toHaveAccessibleName('ЖК «Липовый парк», 4,9 млн');
});

test('check 2: filters without a result show the empty message, and Reset restores the list', async () => {
  const phone = await createConnectedPhone();
  await phone.launchApp();

  await selectRegion('Москва');
  await pressButton('Эконом');
  expect(await screen.findByText('Нет подходящих новостроек')).toBeOnTheScreen();

  await pressButton('Сбросить');
  await expectCards([birchGrove, lindenPark, riverTower]);
});

test('check 3: Calculate on a property prefills the price', async () => {
  const phone = await createConnectedPhone();
  await phone.launchApp();

  await pressButton(/^ЖК «Липовый парк»/);
  await pressButton('Рассчитать');

  expect(await screen.findByLabelText('Стоимость жилья')).toHaveDisplayValue('4 850 000');
});

describe("a card's own funds equal the calculator's for the same flat", () => {
  async function expectOwnFunds(amount) {
    await pressButton(new RegExp(`^ЖК «Липовый парк».*Доплата от ${amount}$`));
    await pressButton('Рассчитать');
    expect(await screen.findByLabelText(`Собственные средства: ${amount}`)).toBeOnTheScreen();
  }

  test('for a first-time buyer', async () => {
    const phone = await createConnectedPhone();
    phone.writeRecord(profileRecord, participantProfile);

    await phone.launchApp();

    await expectOwnFunds('656 803 ₽');
  });

  test('for a repeat buyer after a relaunch', async () => {
    const phone = await createConnectedPhone();
    phone.writeRecord(profileRecord, participantProfile);
    await phone.launchApp('/calculator');
    await pressButton(/^Уточнить расчёт/);
    turnSwitchOn('Это повторная покупка по НИС');
    await userEvent.type(screen.getByLabelText('Точная сумма накоплений'), '1200000');
    await waitFor(() => expect(phone.readRecord(profileRecord).knownSavingsRub).toBe(1_200_000));

    await phone.launchApp();

    await expectOwnFunds('1 512 728 ₽');
  });
});
