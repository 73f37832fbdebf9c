import { pressButton, screen } from '../../support';
import { favoritesRecord } from '@/features/catalog/favorites';
import { createCatalogPhone, expectCards, lindenPark, riverTower } from '../../support/catalog';

const favorite = {
  id: lindenPark.id,
  name: lindenPark.name,
  priceFrom: 5_000_000,
  addedDate: '2025-12-01',
};

async function createPhoneWithFavorite(properties) {
  const { phone } = await createCatalogPhone({ properties });
  phone.writeRecord(favoritesRecord, [favorite]);
  return phone;
}

test('the empty list leads to the catalog', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp('/favorites');

  await pressButton('Открыть каталог');

  expect(screen).toHavePathname('/');
});

test('a favorite survives a relaunch', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();
  await pressButton('В избранное: ЖК «Липовый парк»');

  await phone.launchApp('/favorites');

  await expectCards([lindenPark]);
});

test.each([
  [4_850_000, 'Дешевле на 150 000 ₽'],
  [5_000_000, 'Цена не изменилась'],
  [5_200_000, 'Дороже на 200 000 ₽'],
])('a price that went from 5000000 to %d reads «%s»', async (priceFrom, expectedText) => {
  const phone = await createPhoneWithFavorite([{ ...lindenPark, priceFrom }]);

  await phone.launchApp('/favorites');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a property that has left the catalog keeps its name', async () => {
  const phone = await createPhoneWithFavorite([riverTower]);

  await phone.launchApp('/favorites');

  expect(await screen.findByText('Больше нет в каталоге')).toBeOnTheScreen();
  expect(screen.getByText('ЖК «Липовый парк»')).toBeOnTheScreen();
});

test('a property that has left the catalog can be removed', async () => {
  const phone = await createPhoneWithFavorite([riverTower]);
  await phone.launchApp('/favorites');

  await pressButton('Убрать из избранного: ЖК «Липовый парк»');

  expect(screen.getByText('В избранном пока пусто')).toBeOnTheScreen();
});

test('a catalog that fails to load marks no favorite as withdrawn', async () => {
  const phone = await createPhoneWithFavorite([lindenPark]);
  phone.goOffline();

  await phone.launchApp('/favorites');

  expect(await screen.findByRole('button', { name: 'Повторить' })).toBeOnTheScreen();
  expect(screen.queryByText('Больше нет в каталоге')).toBeNull();
});
