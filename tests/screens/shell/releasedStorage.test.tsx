import { createFakeServer, createPhone, screen } from '../../support';
import { savedCalculationsRecord } from '@/features/calculator/savedCalculations';
import { formRecord } from '@/features/calculator/useCalculatorForm';
import { favoritesRecord } from '@/features/catalog/favorites';
import { selectedRegionRecord } from '@/features/catalog/useSelectedRegion';
import * as helpRecords from '@/features/help/store/records';
import { profileRecord } from '@/features/profile';
import fixture from '../../fixtures/phone-storage-1.0.0.json';

const DEFINITIONS = [
  profileRecord,
  favoritesRecord,
  selectedRegionRecord,
  formRecord,
  savedCalculationsRecord,
  ...Object.values(helpRecords),
];

async function createPhoneWithFixture() {
  const server = await createFakeServer();
  const phone = await createPhone(server);
  const { userStorage, cacheStorage } = phone.services;
  userStorage.set('deviceId', fixture.deviceId);
  for (const [key, record] of Object.entries(fixture.userRecords)) {
    userStorage.set(key, JSON.stringify(record));
  }
  cacheStorage.set('queries', JSON.stringify(fixture.queryCache));
  return { server, phone };
}

describe('the storage of version 1.0.0', () => {
  test.each(Object.entries(fixture.userRecords))(
    'opens the record %s whole',
    async (key, record) => {
      const { phone } = await createPhoneWithFixture();

      const value = phone.readRecord(DEFINITIONS.find((definition) => definition.key === key));

      expect(value).toEqual(record.data);
    },
  );

  test('keeps its device ID', async () => {
    const { server, phone } = await createPhoneWithFixture();

    await phone.launchApp('/news');
    await screen.findByText('Новостей пока нет');

    expect(server.requests.find(({ path }) => path === '/news').headers['x-device-id']).toBe(
      '0b6f7a52-6f0c-4d6b-9a57-3c1f0e1d2a44',
    );
  });

  test.each([
    ['/', 'ЖК «Липовый парк»'],
    ['/offers', 'Банк «Маяк»'],
    ['/news', 'Свидетельство действует полгода'],
    ['/help', 'Меня включили в реестр на год позже.'],
  ])('shows its content at %s offline', async (path, expectedText) => {
    const { phone } = await createPhoneWithFixture();
    phone.goOffline();

    await phone.launchApp(path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
