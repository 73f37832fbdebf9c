import { pressButton, pressControl, screen } from '../../support';
import {
  birchGrove,
  createCatalogPhone,
  expectCards,
  lindenPark,
  riverTower,
} from '../../support/catalog';

const LINDEN_PARK_PIN = 'ЖК «Липовый парк», 4,9 млн';

async function openMap(data = {}) {
  const { phone } = await createCatalogPhone(data);
  await phone.launchApp();
  await pressControl('radio', 'Карта');
}

test('a pin shows a mini card that opens the property', async () => {
  await openMap();

  await pressButton(LINDEN_PARK_PIN);
  await pressButton(/−3% и кешбэк 50 000 ₽/);

  expect(screen).toHavePathname('/property/lipovy-park');
});

test('properties that share coordinates are listed together', async () => {
  await openMap({ properties: [lindenPark, { ...birchGrove, lat: lindenPark.lat }, riverTower] });

  await pressButton(/^2 новостройки/);

  await expectCards([lindenPark, birchGrove]);
});

test('the mini card closes when a filter excludes its property', async () => {
  await openMap();
  await pressButton(LINDEN_PARK_PIN);
  await expectCards([lindenPark]);

  await pressButton('Бизнес');

  await expectCards([]);
});

test('a filter set on the map applies to the list', async () => {
  await openMap();

  await pressButton('Бизнес');
  await pressControl('radio', 'Список');

  await expectCards([riverTower]);
});

test('Reset restores the pins when nothing matches', async () => {
  await openMap({ properties: [lindenPark] });
  await pressButton('Бизнес');

  await pressButton('Сбросить');

  expect(await screen.findByRole('button', { name: LINDEN_PARK_PIN })).toBeOnTheScreen();
});
