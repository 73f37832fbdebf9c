import { launchWithFakeServer, pressButton, pressControl, screen } from '../../support';

async function openSection(name) {
  await pressControl('radio', name);
}

async function checkPassport() {
  const { phone } = await launchWithFakeServer('/guides/mortgage');
  await openSection('Документы');
  await pressControl('checkbox', 'Паспорт');
  return phone;
}

test('a checked document survives a restart', async () => {
  const phone = await checkPassport();

  await phone.launchApp('/guides/mortgage');
  await openSection('Документы');

  expect(screen.getByRole('checkbox', { name: 'Паспорт' })).toBeChecked();
  expect(screen.getByText('Собрано 1 из 13')).toBeVisible();
});

test('each guide has its own checklist', async () => {
  const phone = await checkPassport();

  await phone.launchApp('/guides/repeat');
  await openSection('Документы');

  expect(screen.getByText('Собрано 0 из 15')).toBeVisible();
});

test('a guide lists the costs that the scheme does not pay', async () => {
  await launchWithFakeServer('/guides/mortgage');

  await openSection('Расходы');

  expect(screen.getByText('3 000–12 000 ₽')).toBeVisible();
});

test("the request button opens the form with the guide's type", async () => {
  await launchWithFakeServer('/help');

  await pressButton('Повторная ипотека');
  await pressButton('Получить помощь');

  expect(await screen.findByRole('button', { name: 'Повторная' })).toBeSelected();
});

test('the repeat guide opens the calculator for a repeat purchase', async () => {
  await launchWithFakeServer('/guides/repeat');

  await pressButton('Рассчитать ипотеку');

  expect(await screen.findByText(/^Нужна для повторной покупки/)).toBeOnTheScreen();
});
