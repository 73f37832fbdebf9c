import { createFakeServer, createPhone, screen, userEvent } from '../../support';

async function openLink(url) {
  const phone = await createPhone(await createFakeServer());
  return phone.launchApp(url);
}

test.each([
  ['domvstroyu://property/one', ['property', '[id]']],
  ['domvstroyu://news/one', ['news', '[id]']],
  ['domvstroyu://help-requests/one', ['help-requests', '[id]']],
])('%s opens its screen, and Back leads to the tabs', async (url, expectedSegments) => {
  const app = await openLink(url);
  expect(app.getSegments()).toEqual(expectedSegments);

  await userEvent.press(await screen.findByRole('button', { name: 'Назад' }));

  expect(await screen.findByRole('tab', { name: 'Каталог' })).toBeOnTheScreen();
});

test.each(['domvstroyu://unknown/link', 'domvstroyu://lookups/unknown'])(
  '%s opens the not-found screen, which leads to the catalog',
  async (url) => {
    await openLink(url);
    await screen.findByText('Такой страницы нет');

    await userEvent.press(screen.getByRole('button', { name: 'Открыть каталог' }));

    expect(await screen.findByRole('header', { name: 'Каталог' })).toBeOnTheScreen();
  },
);
