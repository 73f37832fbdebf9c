import { enterText, pressButton, screen } from '../../support';
import { createCatalogPhone, lindenPark, participantProfile } from '../../support/catalog';
import { profileRecord } from '@/features/profile';

const PROPERTY_LINK_NAME = 'Открыть новостройку: ЖК «Липовый парк»';

async function calculateProperty(profile = {}) {
  const { phone } = await createCatalogPhone();
  phone.writeRecord(profileRecord, { ...participantProfile, ...profile });
  await phone.launchApp(`/property/${lindenPark.id}`);
  await pressButton('Рассчитать');
  await screen.findByRole('button', { name: PROPERTY_LINK_NAME });
}

test('the calculator links back to the property that the price came from', async () => {
  await calculateProperty();

  await pressButton(PROPERTY_LINK_NAME);

  expect(screen).toHavePathname(`/property/${lindenPark.id}`);
});

test('typing another price removes the link to the property', async () => {
  await calculateProperty();

  await enterText('Стоимость жилья', '7000000');

  expect(screen.queryByRole('button', { name: PROPERTY_LINK_NAME })).toBeNull();
});

test('a help request from the result has the property attached', async () => {
  await calculateProperty();

  await pressButton('Помощь с оформлением');

  expect(await screen.findByRole('button', { name: 'Убрать новостройку' })).toBeOnTheScreen();
});

test("a repeat buyer's help request starts with the repeat type", async () => {
  await calculateProperty({ isRepeatBuyer: true, knownSavingsRub: 900_000 });

  await pressButton('Помощь с оформлением');

  expect(await screen.findByRole('button', { name: 'Повторная' })).toBeSelected();
});
