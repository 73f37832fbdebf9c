import type { Page } from '@playwright/test';
import { fillFields, submitWithButton } from '../../server/backOffice';
import { createCsvFile, getFeedPath, previewImport } from './demoData';
import type { BackOfficeScene } from './scene';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openFirstRow(page: Page): Promise<void> {
  await Promise.all([page.waitForEvent('load'), page.locator('.row-link').first().click()]);
}

export const signedOutScenes: BackOfficeScene[] = [
  { name: 'sign-in', path: 'sign-in' },
  {
    name: 'sign-in-refused',
    path: 'sign-in',
    async interact(page) {
      await fillFields(page, { Логин: 'lawyer', Пароль: 'wrong' });
      await submitWithButton(page, 'Войти');
    },
  },
];

export const emptyScenes: BackOfficeScene[] = [
  ...['requests', 'lookups', 'properties', 'offers', 'news', 'imports', 'scheme-params'].map(
    (section) => ({ name: `${section}-empty`, path: section }),
  ),
  { name: 'not-found', path: 'news/unknown/edit' },
];

export const demoScenes: BackOfficeScene[] = [
  { name: 'requests-awaiting', path: 'requests' },
  { name: 'requests-all', path: 'requests?state=all' },
  { name: 'request-new', path: 'requests/1002' },
  { name: 'request-conversation', path: 'requests/1001' },
  { name: 'request-erased', path: 'requests/1004' },
  {
    name: 'request-erase-dialog',
    path: 'requests/1002',
    interact: (page) => pressButton(page, 'Удалить персональные данные'),
  },
  { name: 'lookups-list', path: 'lookups' },
  { name: 'lookup-new', path: 'lookups/certificate/new' },
  { name: 'lookup-edit', path: 'lookups', interact: openFirstRow },
  { name: 'properties-list', path: 'properties' },
  { name: 'properties-no-results', path: 'properties?q=Антарктида' },
  { name: 'property-new', path: 'properties/new' },
  { name: 'property-edit', path: 'properties/lipovy-park/edit' },
  {
    name: 'property-incomplete',
    path: 'properties?status=incomplete',
    async interact(page) {
      await openFirstRow(page);
      await fillFields(page, { Застройщик: 'Северный квартал' });
      await submitWithButton(page, 'Сохранить');
    },
  },
  {
    name: 'property-refused',
    path: 'properties/new',
    async interact(page) {
      await fillFields(page, { Цена: '5 млн', Координаты: '37.62, 55.75', Скидка: '120' });
      await submitWithButton(page, 'Опубликовать');
    },
  },
  {
    name: 'property-long-values',
    path: 'properties/new',
    async interact(page) {
      await fillFields(page, {
        Название: 'Многофункциональный жилой комплекс «Северо-Западные высоты»',
        Тип: 'Двухуровневый пентхаус',
        Площадь: '240,5',
        Цена: '100000000',
        Кешбэк: '1500000',
      });
      await submitWithButton(page, 'Сохранить');
    },
  },
  {
    name: 'property-withdraw-dialog',
    path: 'properties/lipovy-park/edit',
    interact: (page) => pressButton(page, 'Снять с публикации'),
  },
  { name: 'offers-list', path: 'offers' },
  { name: 'offer-edit', path: 'offers', interact: openFirstRow },
  { name: 'news-list', path: 'news' },
  { name: 'news-new', path: 'news/new' },
  { name: 'news-edit', path: 'news/purchase-steps/edit' },
  { name: 'imports-feed', path: 'imports' },
  { name: 'imports-lookups', path: 'imports?kind=lookups' },
  {
    name: 'import-feed-preview',
    path: 'imports',
    interact: (page) => previewImport(page, getFeedPath('cian.xml')),
  },
  {
    name: 'import-row-errors',
    path: 'imports?kind=lookups',
    interact: (page) =>
      previewImport(
        page,
        createCsvFile(
          'Документ;Номер;Статус\nСвидетельство;1,11122E+19;Подписано\nДоговор;12;Готов',
        ),
      ),
  },
  { name: 'scheme-params-list', path: 'scheme-params' },
  { name: 'scheme-params-new', path: 'scheme-params/new' },
  { name: 'regions-list', path: 'regions?q=край' },
  { name: 'region-edit', path: 'regions/RU-KDA/edit' },
  { name: 'association', path: 'association' },
  // This scene signs out, so it is the last.
  {
    name: 'session-ended',
    path: 'association',
    async interact(page) {
      await page.context().clearCookies();
      await submitWithButton(page, 'Сохранить');
    },
  },
];
