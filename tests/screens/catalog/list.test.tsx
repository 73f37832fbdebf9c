import { act, faults, pressButton, pressControl, screen, userEvent, within } from '../../support';
import { RefreshControl } from 'react-native';
import {
  birchGrove,
  createCatalogPhone,
  expectCards,
  lindenPark,
  riverTower,
} from '../../support/catalog';

test('a card shows the price, developer, region, completion, discount and cash back', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();

  const card = within(await screen.findByRole('button', { name: /^ЖК «Липовый парк»/ }));

  for (const text of [
    'от 4 850 000 ₽',
    'Южный квартал · Краснодарский край',
    'III кв. 2027',
    'Скидка 3%',
    'Кешбэк 50 000 ₽',
  ]) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
});

test('a card without a discount or cash back mentions neither', async () => {
  const { phone } = await createCatalogPhone({
    properties: [{ ...lindenPark, discountPct: 0, cashbackRub: 0 }],
  });
  await phone.launchApp();
  await expectCards([lindenPark]);

  expect(screen.queryByText(/Скидка|Кешбэк/)).toBeNull();
});

test('a skeleton shows while the catalog loads', async () => {
  const { phone, server } = await createCatalogPhone();
  server.setFault('/properties', faults.stall);
  await phone.launchApp();

  expect(await screen.findByRole('progressbar', { name: 'Загрузка' })).toBeOnTheScreen();
});

test('Retry loads the catalog after a server error', async () => {
  const { phone, server } = await createCatalogPhone();
  server.setFault('/', faults.serverError);
  await phone.launchApp();
  await screen.findByText('Сервис временно недоступен');

  server.clearFaults();
  await pressButton('Повторить');

  expect(await screen.findByText('Южный квартал · Москва')).toBeOnTheScreen();
});

test('a first launch without a network says that there is no connection', async () => {
  const { phone } = await createCatalogPhone();
  phone.goOffline();
  await phone.launchApp();

  expect(await screen.findByRole('header', { name: 'Нет связи' })).toBeOnTheScreen();
});

test('a catalog without properties does not blame the filters', async () => {
  const { phone } = await createCatalogPhone({ properties: [] });
  await phone.launchApp();

  expect(await screen.findByText('Каталог пока пуст')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Сбросить' })).toBeNull();
});

test('pull to refresh shows a new property', async () => {
  const { phone, server } = await createCatalogPhone({ properties: [lindenPark] });
  await phone.launchApp();
  await expectCards([lindenPark]);

  server.data.properties = [lindenPark, riverTower];
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await expectCards([lindenPark, riverTower]);
});

test('typing narrows the list', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();
  await screen.findByText('3 новостройки');

  await userEvent.type(screen.getByRole('searchbox'), 'БЕРЕЗ');

  await expectCards([birchGrove]);
  expect(screen.getByText('1 новостройка')).toBeOnTheScreen();
});

test('category chips combine', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();

  await pressButton('Эконом');
  await pressButton('Бизнес');

  await expectCards([lindenPark, riverTower]);
});

test('the sort sheet reorders the cards', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();

  await pressButton('Сортировка: Сначала дешевле');
  await pressControl('radio', 'Сначала дороже');
  // FlashList moves recycled cells without reordering the tree, so mount it again.
  await pressControl('radio', 'Карта');
  await pressControl('radio', 'Список');

  const [firstCard] = await screen.findAllByLabelText(/^ЖК «.*», от /);
  expect(firstCard).toHaveAccessibleName(/Речная башня/);
});

test('the region sheet counts the properties of each region', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();
  await screen.findByText('3 новостройки');

  await pressButton('Регион: Все регионы');

  const row = await screen.findByRole('radio', { name: 'Краснодарский край' });
  expect(within(row).getByText('2')).toBeOnTheScreen();
});

test('the region sheet says when its search finds nothing', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();
  await pressButton('Регион: Все регионы');

  await userEvent.paste(screen.getByRole('searchbox', { name: 'Найти регион' }), 'Атлантида');

  expect(await screen.findByText('Регион не найден')).toBeOnTheScreen();
});

test("the profile's region is preselected", async () => {
  const { phone } = await createCatalogPhone({ profile: { regionCode: 'RU-MOW' } });
  await phone.launchApp();

  await expectCards([riverTower]);
});

test('the filters survive a visit to the calculator through a property', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();
  await pressButton('Эконом');
  await pressButton(/^ЖК «Липовый парк»/);
  await pressButton('Рассчитать');

  await pressControl('tab', 'Каталог');

  await expectCards([lindenPark]);
});

test('the selected region survives a relaunch', async () => {
  const { phone } = await createCatalogPhone();
  await phone.launchApp();
  await pressButton('Регион: Все регионы');
  await pressControl('radio', 'Краснодарский край');

  await phone.launchApp();

  await expectCards([lindenPark, birchGrove]);
});
