import { enterText, pressButton, screen } from '../../support';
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
  const { phone } = await createCatalogPhone({ profile: participantProfile });
  await phone.launchApp(initialUrl);
  await screen.findByText('Без доплаты');
}

async function enterOwnFunds(text) {
  await pressButton('Бюджет');
  await enterText('Собственные средства', text);
}

async function enterDates() {
  await enterText('Дата рождения', participantProfile.birthDate);
  await enterText('Дата включения в НИС', participantProfile.entryDate);
}

test('dates entered at the prompt put own funds on the cards', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();

  await pressButton('Сколько придётся доплатить?');
  await enterDates();
  await pressButton('Сохранить даты');

  expect(await screen.findByText('Доплата от 656 803 ₽')).toBeOnTheScreen();
});

test('the prompt starts with the dates typed in the calculator', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp('/calculator');
  await enterDates();
  await phone.launchApp('/');

  await pressButton('Сколько придётся доплатить?');
  await pressButton('Сохранить даты');

  expect(phone.readRecord(profileRecord)).toEqual(participantProfile);
});

test.each(['/', `/property/${lindenPark.id}`])(
  'the prompt at %s leads a repeat buyer without savings to the calculator',
  async (url) => {
    const { phone } = await createCatalogPhone({
      profile: { ...participantProfile, isRepeatBuyer: true },
    });
    await phone.launchApp(url);

    await pressButton('Сколько придётся доплатить?');

    expect(await screen.findByText(/^Нужна для повторной покупки/)).toBeOnTheScreen();
  },
);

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

test('a budget below every price offers the own funds of the cheapest property', async () => {
  const { phone } = await createCatalogPhone({
    properties: [riverTower, lindenPark],
    profile: participantProfile,
  });
  await phone.launchApp('/?ownFundsRub=0');
  await screen.findByText('Для самой доступной нужна доплата от 656 803 ₽.');

  await pressButton('Показать с этой доплатой');

  await expectCards([lindenPark]);
});

test('the budget can be turned off', async () => {
  await launchAsParticipant('/?ownFundsRub=0');

  await pressButton('Бюджет: до 4 193 197 ₽');
  await pressButton('Не учитывать бюджет');

  await expectCards([birchGrove, lindenPark, riverTower]);
});

test('without dates, the budget sheet asks for them first', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();

  await pressButton('Бюджет');
  await enterDates();
  await pressButton('Сохранить даты');

  expect(await screen.findByLabelText('Ваш бюджет: 4 193 197 ₽')).toBeOnTheScreen();
});

test('without offers, the budget sheet leads to the calculator', async () => {
  const { phone } = await createCatalogPhone({ bankOffers: [], profile: participantProfile });
  await phone.launchApp();

  await pressButton('Бюджет');
  await pressButton('Открыть калькулятор');

  expect(screen).toHavePathname('/calculator');
});
