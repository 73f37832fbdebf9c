import { createPhone, createRealServer, enterText, pressButton, screen } from '../support';
import { Linking } from 'react-native';

async function lookUpNumber(rowName, fieldLabel, text) {
  await pressButton(rowName);
  await enterText(fieldLabel, text);
  await pressButton('Проверить');
}

test('check 9: an unknown certificate number is not found', async () => {
  const phone = await createPhone(await createRealServer());
  await phone.launchApp('/more');

  await lookUpNumber('Договор ЦЖЗ', 'Номер свидетельства', '2611-00099999');

  expect(await screen.findByText('Не найдено, проверьте номер')).toBeOnTheScreen();
});

test('check 10: a participant number shows its state and date, and is saved to the profile', async () => {
  const lookup = {
    kind: 'certificate',
    number: '00001111222233334444',
    state: 'signed',
    updatedAt: '2026-12-29T10:00:00Z',
  };
  const phone = await createPhone(await createRealServer({ content: { lookups: [lookup] } }));
  await phone.launchApp('/more');

  await lookUpNumber('Выдача свидетельства', 'Номер участника НИС', '0000 1111 2222 3333 4444');
  expect(await screen.findByText('Свидетельство подписано')).toBeOnTheScreen();
  expect(screen.getByText('Обновлено 29 декабря 2026')).toBeOnTheScreen();

  await pressButton('Сохранить номер в профиле');
  await phone.launchApp('/profile');
  expect(await screen.findByLabelText('Номер участника НИС')).toHaveDisplayValue(
    '0000 1111 2222 3333 4444',
  );
});

test('a certificate number with a Cyrillic series is found as it is printed', async () => {
  const lookup = { kind: 'agreement', number: 'AB-00012345', state: 'signed' };
  const phone = await createPhone(await createRealServer({ content: { lookups: [lookup] } }));
  await phone.launchApp('/more');

  await lookUpNumber('Договор ЦЖЗ', 'Номер свидетельства', 'серия ав № 00012345');

  expect(await screen.findByText('Договор подписан')).toBeOnTheScreen();
});

test("check 11: the hotline opens the dialer with the association's toll-free number", async () => {
  const content = { association: { hotlinePhone: '8 800 000-00-01' } };
  const phone = await createPhone(await createRealServer({ content }));
  await phone.launchApp('/more');
  await screen.findByText('8 800 000-00-01');

  await pressButton('Позвонить на горячую линию');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:88000000001');
});

test('check 12: news that loaded once shows offline with the banner', async () => {
  const item = {
    id: 'rates',
    title: 'Банки снизили ставки',
    summary: 'Коротко',
    body: 'Подробно',
    publishedAt: '2026-12-01T10:00:00Z',
  };
  const phone = await createPhone(await createRealServer({ content: { news: [item] } }));
  await phone.launchApp('/news');
  await phone.waitUntilCached('/news');

  phone.goOffline();

  expect(await screen.findByText(/^Нет связи\. Данные от \d+ /)).toBeOnTheScreen();
  expect(screen.getByText('Банки снизили ставки')).toBeOnTheScreen();
});
