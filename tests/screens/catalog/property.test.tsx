import { pressButton, pressControl, screen } from '../../support';
import { Linking, Platform, Share } from 'react-native';
import {
  createCatalogPhone,
  lindenPark,
  participantProfile,
  riverTower,
} from '../../support/catalog';

const PROPERTY_URL = '/property/lipovy-park';

async function openProperty(overrides = {}) {
  const { phone } = await createCatalogPhone({
    properties: [{ ...lindenPark, ...overrides }],
    profile: participantProfile,
  });
  await phone.launchApp(PROPERTY_URL);
  await screen.findByRole('button', { name: 'Рассчитать' });
}

function buildFlats(type, count, firstPriceRub) {
  return Array.from({ length: count }, (_, index) => ({
    type,
    areaM2: 30,
    priceRub: firstPriceRub + index,
  }));
}

test('shows the address, completion and developer note', async () => {
  await openProperty();

  expect(screen.getByText('Краснодар, ул. Парковая, 12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Сдача: III кв. 2027')).toBeOnTheScreen();
  expect(screen.getByText('Три дома вокруг закрытого двора без машин.')).toBeOnTheScreen();
});

test('shows the date of the prices', async () => {
  await openProperty({ updatedAt: '2025-03-05T09:00:00Z' });

  expect(screen.getByText(/^Цены на 5 марта 2025/)).toBeOnTheScreen();
});

test('selects the cheapest flat first', async () => {
  await openProperty();

  expect(screen.getByRole('radio', { name: /^Студия/ })).toBeChecked();
});

test('shows the own funds for each flat', async () => {
  await openProperty();

  expect(
    await screen.findByRole('radio', {
      name: '1-комнатная, 38,2 м², 6 120 000 ₽, Доплата 1 926 803 ₽',
    }),
  ).toBeOnTheScreen();
});

test('the benefit follows the selected flat', async () => {
  await openProperty();

  await pressControl('radio', /^1-комнатная/);

  expect(screen.getByLabelText('Скидка 3%: 183 600 ₽')).toBeOnTheScreen();
  expect(screen.getByText('233 600 ₽')).toBeOnTheScreen();
});

test("Calculate passes the selected flat's listed price", async () => {
  await openProperty();

  await pressControl('radio', /^1-комнатная/);
  await pressButton('Рассчитать');

  expect(await screen.findByLabelText('Стоимость жилья')).toHaveDisplayValue('6 120 000');
});

test('Calculate passes the lowest price of a property without flats', async () => {
  await openProperty({ flats: [] });

  await pressButton('Рассчитать');

  expect(await screen.findByLabelText('Стоимость жилья')).toHaveDisplayValue('4 850 000');
});

test('a long list of flats is filtered by type', async () => {
  await openProperty({
    flats: [...buildFlats('Студия', 8, 4_850_000), ...buildFlats('2-комнатная', 2, 8_000_000)],
  });

  await pressButton('2-комнатная');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a long list of flats shows more on request', async () => {
  await openProperty({ flats: buildFlats('Студия', 8, 4_850_000) });

  await pressButton('Показать ещё 2');

  expect(screen.getAllByRole('radio')).toHaveLength(8);
});

test('Request help opens the form with the property attached', async () => {
  await openProperty();

  await pressButton('Получить помощь');

  expect(screen).toHavePathname('/help-requests/new');
  expect(await screen.findByText('ЖК «Липовый парк»')).toBeOnTheScreen();
});

test('a photo opens full screen and closes', async () => {
  await openProperty({ photos: ['/photos/first', '/photos/second'] });

  await pressButton('Открыть фото 1 из 2');
  await pressButton('Закрыть');

  expect(screen.queryByRole('button', { name: 'Закрыть' })).toBeNull();
});

test('Open in maps passes the coordinates to the maps app', async () => {
  await openProperty({ name: 'Sky (2)' });

  await pressButton('Открыть в картах');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=45.06,39.01&q=Sky%202',
      android: 'geo:45.06,39.01?q=45.06,39.01(Sky%202)',
    }),
  );
});

test('Open in maps uses the browser on a phone without a maps app', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
  await openProperty();

  await pressButton('Открыть в картах');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://yandex.ru/maps/?pt=39.01,45.06&z=16');
});

test('Share sends the name, price, address and a link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openProperty();

  await pressButton('Поделиться');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(
      /^ЖК «Липовый парк» — от\s4\s850\s000\s₽\nКраснодар, ул. Парковая, 12\n.*:\/\/property\/lipovy-park$/,
    ),
  });
});

test('Back leads to the catalog after a deep link', async () => {
  await openProperty();

  await pressButton('Назад');

  expect(screen).toHavePathname('/');
});

test('a link to a withdrawn property says that it has left the catalog', async () => {
  const { phone } = await createCatalogPhone({ properties: [riverTower] });
  await phone.launchApp(PROPERTY_URL);

  expect(await screen.findByText('Новостройки нет в каталоге')).toBeOnTheScreen();
});

describe('a link to a property that is newer than the cached catalog', () => {
  async function createPhoneWithOldCache() {
    const { phone, server } = await createCatalogPhone({ properties: [riverTower] });
    await phone.launchApp();
    await phone.waitUntilCached('/properties');
    phone.killApp();
    server.data.properties = [riverTower, lindenPark];
    return phone;
  }

  test('opens it', async () => {
    const phone = await createPhoneWithOldCache();

    await phone.launchApp(PROPERTY_URL);

    expect(await screen.findByRole('header', { name: 'ЖК «Липовый парк»' })).toBeOnTheScreen();
  });

  test('reports the missing connection, not a withdrawal, when offline', async () => {
    const phone = await createPhoneWithOldCache();
    phone.goOffline();

    await phone.launchApp(PROPERTY_URL);

    expect(await screen.findByRole('header', { name: 'Нет связи' })).toBeOnTheScreen();
  });
});
