import { buildProperty, enterText, pressButton, screen, turnSwitchOn } from '../../support';
import {
  createCalculatorPhone,
  fillCalculator,
  findOwnFunds,
  openResult,
} from '../../support/calculator';

const properties = [
  buildProperty({ id: 'at-budget', name: 'ЖК «Первый»', priceFrom: 5_244_577 }),
  buildProperty({ id: 'above-budget', name: 'ЖК «Второй»', priceFrom: 5_244_578 }),
  buildProperty({ id: 'above-price', name: 'ЖК «Третий»', priceFrom: 6_000_001 }),
];

async function findPropertyNames() {
  return (await screen.findAllByText(/^ЖК «/)).map((name) => name.props.children);
}

test('the result leads to the properties that need no own funds', async () => {
  await openResult({ properties });

  await pressButton('Новостройки до 5 244 577 ₽');

  expect(await findPropertyNames()).toEqual(['ЖК «Первый»']);
});

test('the result leads to the properties within its own funds', async () => {
  await openResult({ properties });

  await pressButton('Новостройки до 6 000 000 ₽');

  expect(await findPropertyNames()).toEqual(['ЖК «Первый»', 'ЖК «Второй»']);
});

test('the link to the catalog first offers to save dates that the profile lacks', async () => {
  const { phone } = await createCalculatorPhone({ properties });
  await phone.launchApp('/calculator');
  await fillCalculator();

  await pressButton('Новостройки до 5 244 577 ₽');
  await pressButton('Сохранить и открыть каталог');

  expect(await findPropertyNames()).toEqual(['ЖК «Первый»']);
});

test("a repeat buyer's card shows the calculator's own funds after a relaunch", async () => {
  const { phone } = await openResult({ properties: [buildProperty({ priceFrom: 6_000_000 })] });
  await pressButton('Уточнить расчёт');
  turnSwitchOn('Это повторная покупка по НИС');
  await enterText('Точная сумма накоплений', '0');
  await findOwnFunds('2 811 348 ₽');

  await phone.launchApp('/');

  expect(await screen.findByText('Доплата от 2 811 348 ₽')).toBeOnTheScreen();
});
