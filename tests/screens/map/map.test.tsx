import {
  buildProperty,
  createFakeServer,
  createPhone,
  createTestMap,
  pressButton,
  pressControl,
  screen,
  userEvent,
  waitFor,
  within,
} from '../../support';
import * as Location from 'expo-location';
import { profileRecord } from '@/features/profile';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const properties = [
  { id: 'north', name: 'Северный', regionCode: 'RU-KDA', lat: 45.1, lon: 39 },
  { id: 'first', name: 'Первый корпус', regionCode: 'RU-MOW', lat: 55.7, lon: 37.6 },
  { id: 'second', name: 'Второй корпус', regionCode: 'RU-MOW', lat: 55.7, lon: 37.6 },
].map((fields) => buildProperty({ priceFrom: 4_850_000, ...fields }));

function findPin() {
  return screen.findByRole('button', { name: 'Северный, 4,9 млн' });
}

async function openMap(behaviors = {}, regionCode = 'RU-KDA') {
  const map = createTestMap(behaviors);
  const phone = await createPhone(await createFakeServer({ properties }), { MapHost: map.MapHost });
  phone.writeRecord(profileRecord, { ...profileRecord.defaultValue, regionCode });
  await phone.launchApp();
  await pressControl('radio', 'Карта');
  return map;
}

describe('pins', () => {
  test('a tapped pin becomes selected', async () => {
    await openMap();

    await userEvent.press(await findPin());

    expect(await findPin()).toBeSelected();
  });

  test('the camera centers on a tapped pin', async () => {
    const map = await openMap();

    await userEvent.press(await findPin());

    await waitFor(() => expect(map.getCamera().center).toEqual({ lat: 45.1, lon: 39 }));
  });

  test('a tap on pins that share coordinates offers each property', async () => {
    await openMap({}, 'RU-MOW');

    await pressButton('2 новостройки');

    expect(await screen.findAllByRole('button', { name: /корпус/ })).toHaveLength(2);
  });

  test('a filter change replaces the pins and moves the camera on the same page', async () => {
    const map = await openMap();
    await findPin();

    await pressButton(/^Регион/);
    await pressControl('radio', 'Москва');

    expect(within(screen.getByTestId('map')).getByRole('button')).toHaveAccessibleName(
      '2 новостройки',
    );
    expect(map.getCamera().bounds.north).toBeCloseTo(55.705, 3);
    expect(map.loadedProviders).toEqual(['mapbox']);
  });

  test('without pins, the map centers on the region', async () => {
    const map = await openMap({}, 'RU-VOR');

    await waitFor(() => expect(map.getCamera().center).toEqual({ lat: 51.66, lon: 39.2 }));
  });
});

describe('fallback', () => {
  test.each(['missing', 'failing'])('Yandex replaces a %s Mapbox page', async (mapbox) => {
    const map = await openMap({ mapbox });

    await findPin();

    expect(map.loadedProviders).toEqual(['mapbox', 'yandex']);
  });

  test('when both providers fail, the notice leads to the list', async () => {
    await openMap({ mapbox: 'failing', yandex: 'failing' });

    await pressButton('Показать список');

    expect(await screen.findByRole('button', { name: /^Северный, от/ })).toBeOnTheScreen();
  });

  test('Retry starts again from Mapbox', async () => {
    const map = await openMap({ mapbox: 'failing', yandex: 'missing' });
    await screen.findByText('Карта не загрузилась');

    map.behaviors.mapbox = 'ready';
    await pressButton('Повторить');

    await findPin();
    expect(map.loadedProviders).toEqual(['mapbox', 'yandex', 'mapbox']);
  });
});

describe('location', () => {
  const requestPermission = jest.mocked(Location.requestForegroundPermissionsAsync);
  const getPosition = jest.mocked(Location.getCurrentPositionAsync);

  beforeEach(() => requestPermission.mockReset().mockResolvedValue({ granted: true }));

  test('is not requested when the map opens', async () => {
    await openMap();

    await findPin();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('is rounded to 0.1° before the page sees it', async () => {
    getPosition.mockResolvedValue({ coords: { latitude: 59.9386, longitude: 30.3641 } });
    const map = await openMap();

    await pressButton('Моё местоположение');

    await waitFor(() => expect(map.getCamera().center).toEqual({ lat: 59.9, lon: 30.4 }));
  });

  test('when denied, the map centers on the region', async () => {
    requestPermission.mockResolvedValue({ granted: false });
    const map = await openMap();

    await pressButton('Моё местоположение');

    await screen.findByText(/^Нет доступа к геопозиции/);
    expect(map.getCamera().center).toEqual({ lat: 45.04, lon: 38.98 });
  });

  test('when unavailable, the user is told', async () => {
    getPosition.mockRejectedValue(new Error('Location services are off'));
    await openMap();

    await pressButton('Моё местоположение');

    expect(await screen.findByText('Не удалось определить местоположение')).toBeOnTheScreen();
  });
});
