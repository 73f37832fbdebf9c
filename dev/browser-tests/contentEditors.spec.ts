import { expect, test } from '@playwright/test';
import { getRenderPath } from '../demo/renderPaths';
import {
  fillFields,
  pressButton,
  signInToBackOffice,
  submitWithButton,
} from '../server/backOffice';
import { createDemoSpecialist } from '../server/demoDatabase';
import { startTemporaryServer } from '../server/temporaryServer';

const PROPERTY = {
  id: 'park',
  name: 'ЖК «Липовый парк»',
  regionCode: 'RU-KDA',
  lat: 45.08,
  lon: 39.01,
  priceCategory: 'economy',
  flats: [{ type: 'Студия', areaM2: 26, priceRub: 4_850_000 }],
};

let server;

async function fetchProperty(page) {
  return (await page.request.get(`${server.url}/properties/park`)).json();
}

test.beforeEach(async ({ page }) => {
  server = await startTemporaryServer({ content: { properties: [PROPERTY] } });
  await createDemoSpecialist(server.settings);
  await signInToBackOffice(page, server.url);
  await page.goto(`${server.url}/back-office/properties/park/edit`);
});

test.afterEach(() => server.stop());

test('photos are saved as they were reordered and removed', async ({ page }) => {
  const files = [1, 2, 3].map((complexNumber) => getRenderPath(complexNumber, 'street'));
  await page.getByLabel('Добавить фото').setInputFiles(files);
  const photoInputs = page.locator('[name=photos]');
  await expect(photoInputs).toHaveCount(3);
  const paths = await photoInputs.evaluateAll((inputs) =>
    inputs.map((input) => `/photos/${input.value}`),
  );

  await pressButton(page, 'Убрать фото');
  await pressButton(page, 'Переместить вперёд');
  await submitWithButton(page, 'Сохранить');

  expect((await fetchProperty(page)).photos).toEqual([paths[2], paths[1]]);
});

test('a refused upload is reported by its file name', async ({ page }) => {
  const file = { name: 'план.png', mimeType: 'image/png', buffer: Buffer.from('text') };

  await page.getByLabel('Добавить фото').setInputFiles(file);

  await expect(page.getByRole('alert')).toHaveText(
    '«план.png»: это не JPEG, PNG или WebP либо файл повреждён',
  );
});

test('flats are saved as they were added and removed', async ({ page }) => {
  await pressButton(page, 'Добавить квартиру');
  await fillFields(page, { Тип: '1-комнатная', Площадь: '38,5', Цена: '5 500 000' });
  await pressButton(page, 'Убрать квартиру');
  await submitWithButton(page, 'Сохранить');

  expect((await fetchProperty(page)).flats).toEqual([
    { type: '1-комнатная', areaM2: 38.5, priceRub: 5_500_000 },
  ]);
});

test('a property is withdrawn only after confirmation', async ({ page }) => {
  await pressButton(page, 'Снять с публикации');
  await pressButton(page, 'Отмена');
  expect((await fetchProperty(page)).id).toBe('park');

  await pressButton(page, 'Снять с публикации');
  await submitWithButton(page, 'Снять');

  expect((await fetchProperty(page)).code).toBe('not_found');
});

test('the back link keeps the filter of the list', async ({ page }) => {
  await page.goto(`${server.url}/back-office/properties?status=published`);
  await page.getByRole('link', { name: PROPERTY.name }).click();

  const backLink = page.getByRole('main').getByRole('link', { name: 'Новостройки' });

  await expect(backLink).toHaveAttribute('href', /properties\?status=published$/);
});

test('leaving a changed form asks first', async ({ page }) => {
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.dismiss();
  });
  await fillFields(page, { Название: 'Сосны' });

  await page.getByRole('link', { name: 'Кабинет специалиста' }).click({ noWaitAfter: true });

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('a form submitted after the session ended can be sent again', async ({ page, context }) => {
  await fillFields(page, { Название: 'Сосны' });
  await context.clearCookies();
  await submitWithButton(page, 'Сохранить');
  await expect(page.getByRole('heading')).toHaveText('Сеанс завершён');

  await signInToBackOffice(await context.newPage(), server.url);
  await submitWithButton(page, 'Отправить форму ещё раз');

  expect((await fetchProperty(page)).name).toBe('Сосны');
});
