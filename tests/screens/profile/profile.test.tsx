import { enterText, launchWithFakeServer, pressButton, pressControl, screen } from '../../support';
import { profileRecord } from '@/features/profile';

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

async function openProfile() {
  const { phone } = await launchWithFakeServer('/more');
  await pressButton(/^Профиль/);
  return phone;
}

test('saving stores each field in its normal form', async () => {
  const phone = await openProfile();
  await fillFields({
    Имя: ' Алексей ',
    Телефон: '8 (916) 123-45-67',
    'Дата рождения': '15.06.1996',
    'Дата включения в НИС': '1 сентября 2021 г.',
    'Точная сумма накоплений': '1 500 000 руб.',
    'Номер участника НИС': '0000 1111 2222 3333 4444',
    'Номер свидетельства': '№ 2611/ 00012345',
  });
  await pressButton('Регион');
  await pressControl('radio', 'Краснодарский край');

  await pressButton('Сохранить');

  await screen.findByText('Профиль сохранён');
  expect(phone.readRecord(profileRecord)).toMatchObject({
    name: 'Алексей',
    phone: '79161234567',
    regionCode: 'RU-KDA',
    birthDate: '1996-06-15',
    entryDate: '2021-09-01',
    knownSavingsRub: 1_500_000,
    participantNumber: '00001111222233334444',
    certificateNumber: '2611-00012345',
  });
});

test('saving returns to More, which shows the new name', async () => {
  await openProfile();
  await fillFields({ Имя: 'Алексей' });

  await pressButton('Сохранить');

  expect(await screen.findByRole('button', { name: /^Профиль, Алексей/ })).toBeOnTheScreen();
});

test('an invalid field shows its error and nothing is saved', async () => {
  const phone = await openProfile();
  await fillFields({ Имя: 'Алексей', Телефон: '8 916' });

  await pressButton('Сохранить');

  expect(await screen.findByText(/^Введите номер из 11 цифр/)).toBeOnTheScreen();
  expect(phone.readRecord(profileRecord).name).toBe('');
});

test.each([
  ['/calculator', 'Дата рождения', '15.06.1996'],
  ['/help-requests/new?type=lawyer', 'Телефон', '+7 916 123-45-67'],
])('the profile prefills %s', async (path, label, text) => {
  const phone = await openProfile();
  await fillFields({ [label]: text });
  await pressButton('Сохранить');
  await screen.findByText('Профиль сохранён');

  await phone.launchApp(path);

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
});

describe('going back with unsaved edits', () => {
  async function leaveEditedProfile() {
    const phone = await openProfile();
    await fillFields({ Имя: 'Алексей' });
    await pressButton('Назад');
    return phone;
  }

  test('keeps them on Cancel', async () => {
    await leaveEditedProfile();

    await pressButton('Отмена');

    expect(screen.getByLabelText('Имя')).toHaveDisplayValue('Алексей');
  });

  test('discards them on confirmation', async () => {
    const phone = await leaveEditedProfile();

    await pressButton('Не сохранять');

    expect(await screen.findByRole('header', { name: 'Ещё' })).toBeOnTheScreen();
    expect(phone.readRecord(profileRecord).name).toBe('');
  });
});
