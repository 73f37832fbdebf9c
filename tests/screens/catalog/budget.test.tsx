import { pressButton, screen, userEvent } from '../../support';
import { profileRecord } from '@/features/profile';
import {
  birchGrove,
  createCatalogPhone,
  expectCards,
  lindenPark,
  participantProfile,
  riverTower,
} from '../../support/catalog';

async function launchAsParticipant(initialUrl = '/') {
  const { phone } = await createCatalogPhone();
  phone.writeRecord(profileRecord, participantProfile);
  await phone.launchApp(initialUrl);
  await screen.findByText('Без доплаты');
}

async function enterOwnFunds(text) {
  await pressButton('Бюджет');
  await userEvent.paste(screen.getByLabelText('Собственные средства'), text);
}

test('without dates, one prompt leads to the profile', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();

  await pressButton('Сколько придётся доплатить?');

  expect(screen).toHavePathname('/profile');
});

test('with dates, cards show own funds in place of the prompt', async () => {
  await launchAsParticipant();

  expect(screen.getByText('Доплата от 656 803 ₽')).toBeOnTheScreen();
  expect(screen.queryByText('Сколько придётся доплатить?')).toBeNull();
});

test('the budget includes a property that needs exactly the entered own funds', async () => {
  await launchAsParticipant();

  await enterOwnFunds('656 803 ₽');
  await pressButton('Показать новостройки');

  await expectCards([birchGrove, lindenPark]);
});

test('the budget excludes a property that needs one ruble more', async () => {
  await launchAsParticipant();

  await enterOwnFunds('656802');
  await pressButton('Показать новостройки');

  await expectCards([birchGrove]);
});

test('own funds that are not an amount get an error', async () => {
  await launchAsParticipant();

  await enterOwnFunds('много');

  expect(screen.getByRole('alert')).toHaveTextContent('Введите сумму от 0 до 100 000 000 ₽');
  expect(screen.getByRole('button', { name: 'Показать новостройки' })).toBeDisabled();
});

test('a link with zero own funds shows the properties that need none', async () => {
  await launchAsParticipant('/?ownFundsRub=0');

  await expectCards([birchGrove]);
});

test('the budget can be turned off', async () => {
  await launchAsParticipant('/?ownFundsRub=0');

  await pressButton('Бюджет: до 4 193 197 ₽');
  await pressButton('Не учитывать бюджет');

  await expectCards([birchGrove, lindenPark, riverTower]);
});

test('without dates, the budget sheet asks for them', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();

  await pressButton('Бюджет');
  await pressButton('Указать даты');

  expect(screen).toHavePathname('/profile');
});

test('without offers, the budget sheet leads to the calculator', async () => {
  const { phone } = await createCatalogPhone({ bankOffers: [] });
  phone.writeRecord(profileRecord, participantProfile);
  await phone.launchApp();

  await pressButton('Бюджет');
  await pressButton('Открыть калькулятор');

  expect(screen).toHavePathname('/calculator');
});
