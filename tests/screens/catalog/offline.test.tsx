import { faults, pressButton, pressControl, registerCleanup, screen, waitFor } from '../../support';
import {
  birchGrove,
  createCatalogPhone,
  expectCards,
  lindenPark,
  riverTower,
} from '../../support/catalog';

const ALL_PROPERTIES = [birchGrove, lindenPark, riverTower];
const OFFLINE_BANNER = /^Нет связи\. Данные от /;
const DAY_MS = 24 * 60 * 60 * 1000;

async function createPhoneWithCache() {
  const { phone, server } = await createCatalogPhone();
  await phone.launchApp();
  await phone.waitUntilCached('/properties', '/regions');
  phone.killApp();
  return { phone, server };
}

function advanceClock(durationMs) {
  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + durationMs);
  registerCleanup(() => clock.mockRestore());
}

test('a relaunch shows cached cards while the request hangs', async () => {
  const { phone, server } = await createPhoneWithCache();
  advanceClock(DAY_MS);
  server.setFault('/', faults.stall);

  await phone.launchApp();

  await expectCards(ALL_PROPERTIES);
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('a relaunch after a failed refresh shows cached cards', async () => {
  const { phone, server } = await createPhoneWithCache();
  advanceClock(DAY_MS);
  server.setFault('/', faults.serverError);
  await phone.launchApp();
  await screen.findByText(OFFLINE_BANNER);

  await phone.launchApp();

  await expectCards(ALL_PROPERTIES);
});

test('a relaunch after a month offline shows cached cards under the banner', async () => {
  const { phone } = await createPhoneWithCache();
  advanceClock(31 * DAY_MS);
  phone.goOffline();

  await phone.launchApp();

  await screen.findByText(OFFLINE_BANNER);
  await expectCards(ALL_PROPERTIES);
});

test('the region filter works offline', async () => {
  const { phone } = await createPhoneWithCache();
  phone.goOffline();
  await phone.launchApp();

  await pressButton('Регион: Все регионы');
  await pressControl('radio', 'Москва');

  await expectCards([riverTower]);
});

test('a property that was never opened reads offline', async () => {
  const { phone } = await createPhoneWithCache();
  phone.goOffline();

  await phone.launchApp('/property/river-tower');

  expect(await screen.findByText('Москва, Речная улица, 1')).toBeOnTheScreen();
});

test('the banner disappears on reconnect', async () => {
  const { phone } = await createPhoneWithCache();
  advanceClock(DAY_MS);
  phone.goOffline();
  await phone.launchApp();
  await screen.findByText(OFFLINE_BANNER);

  phone.goOnline();

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
});
