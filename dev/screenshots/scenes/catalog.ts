import { profileRecord } from '@/features/profile/profileRecord';
import { addCalendarYears, getToday } from '@/lib/calendarDate';
import { faults } from '../../fakeServer';
import { buildProperty } from '../../fakeServer/builders';
import { goOfflineAfter, pressButton } from '../interactions';
import type { Scene } from '../scene';

const profile = {
  ...profileRecord.defaultValue,
  birthDate: addCalendarYears(getToday(), -30),
  entryDate: addCalendarYears(getToday(), -5),
};

function getPhotoPaths(complexNumber: string): string[] {
  return [1, 2, 3].map((viewNumber) => `/photos/complex-${complexNumber}-${viewNumber}`);
}

const typicalProperty = buildProperty({
  photos: getPhotoPaths('02'),
  flats: [
    { type: 'Студия', areaM2: 26.4, priceRub: 4_850_000 },
    { type: '1-комнатная', areaM2: 38.2, priceRub: 6_120_000 },
    { type: '2-комнатная', areaM2: 56.8, priceRub: 8_340_000 },
  ],
});

const neighborProperty = buildProperty({
  id: 'neighbor',
  name: 'ЖК «Липовый парк», вторая очередь',
  priceFrom: 5_300_000,
  photos: getPhotoPaths('01'),
});

const extremeProperty = buildProperty({
  id: 'extreme',
  name: 'ЖК «Резиденции на Большой Краснопресненской набережной реки»',
  developerName: 'Специализированный застройщик «Набережная девелопмент»',
  address:
    'Калининградская область, Светлогорский городской округ, Балтийская улица, 128, корпус 4',
  regionCode: 'RU-KGD',
  priceFrom: 100_000_000,
  priceCategory: 'business',
  discountPct: 12.5,
  cashbackRub: 1_500_000,
  photos: ['/photos/missing'],
  flats: ['3-комнатная', '4-комнатная', 'Свободная планировка'].flatMap((type) =>
    Array.from({ length: 9 }, (_, index) => ({
      type,
      areaM2: 140.5 + index,
      priceRub: 100_000_000,
    })),
  ),
});

const data = { properties: [typicalProperty, neighborProperty, extremeProperty] };
const propertyScene = {
  path: `/property/${typicalProperty.id}`,
  data,
  records: { profile },
  expectedText: 'Рассчитать',
};

const favorites = [
  { id: typicalProperty.id, name: typicalProperty.name, priceFrom: 4_970_000 },
  { id: neighborProperty.id, name: neighborProperty.name, priceFrom: 5_300_000 },
  { id: 'withdrawn', name: 'ЖК «Старая пристань»', priceFrom: 6_400_000 },
  { id: extremeProperty.id, name: extremeProperty.name, priceFrom: 97_500_000 },
].map((favorite) => ({ ...favorite, addedDate: '2026-11-14' }));

export const scenes: Scene[] = [
  {
    name: 'catalog-list',
    path: '/',
    records: { profile: { ...profile, regionCode: 'RU-KDA' } },
    expectedText: /доплат/i,
  },
  { name: 'catalog-first-launch', path: '/', expectedText: 'Сколько придётся доплатить?' },
  {
    name: 'catalog-extreme',
    path: '/',
    data: { properties: [extremeProperty] },
    records: { profile: { ...profile, regionCode: 'RU-KGD' } },
    expectedText: 'Доплата от',
  },
  { name: 'catalog-loading', path: '/', faults: { '/properties': faults.stall } },
  {
    name: 'catalog-error',
    path: '/',
    faults: { '/': faults.serverError },
    expectedText: 'Повторить',
  },
  {
    name: 'catalog-unreachable',
    path: '/',
    faults: { '/': faults.offline },
    expectedText: 'Повторить',
  },
  { name: 'catalog-empty', path: '/', data: { properties: [] }, expectedText: 'Каталог пока пуст' },
  {
    name: 'catalog-offline',
    path: '/',
    interact: (page) => goOfflineAfter(page, 'Сначала дешевле'),
    expectedText: 'Нет связи',
  },
  {
    name: 'catalog-no-matches',
    path: '/',
    data,
    interact: (page) => pressButton(page, 'Комфорт'),
    expectedText: 'Сбросить',
  },
  {
    name: 'catalog-regions',
    path: '/',
    interact: async (page) => {
      await page.getByText('Сначала дешевле').waitFor();
      await pressButton(page, /^Регион/);
    },
  },
  { name: 'catalog-sort', path: '/', interact: (page) => pressButton(page, /^Сортировка/) },
  {
    name: 'catalog-budget',
    path: '/?ownFundsRub=700000',
    records: { profile },
    interact: (page) => pressButton(page, /^Бюджет:/),
  },
  {
    name: 'catalog-budget-too-low',
    path: '/?ownFundsRub=0',
    data,
    records: { profile },
    expectedText: 'Показать с этой доплатой',
  },
  { name: 'catalog-budget-no-dates', path: '/', interact: (page) => pressButton(page, 'Бюджет') },
  {
    name: 'catalog-dates',
    path: '/',
    interact: (page) => pressButton(page, 'Сколько придётся доплатить?'),
    expectedText: 'Сохранить даты',
  },
  {
    name: 'catalog-savings-prompt',
    path: '/',
    records: { profile: { ...profile, isRepeatBuyer: true } },
    scrollToText: 'Сколько придётся доплатить?',
  },
  { ...propertyScene, name: 'property' },
  {
    ...propertyScene,
    name: 'property-offline',
    interact: (page) => goOfflineAfter(page, 'Рассчитать'),
    expectedText: 'Нет связи',
  },
  {
    ...propertyScene,
    name: 'property-no-details',
    data: {
      properties: [
        buildProperty({ photos: [], flats: [], discountPct: 0, cashbackRub: 0, developerNote: '' }),
      ],
    },
  },
  {
    ...propertyScene,
    name: 'property-error',
    faults: { '/': faults.serverError },
    expectedText: 'Повторить',
  },
  { ...propertyScene, name: 'property-scrolled', records: {}, scrollToText: 'От застройщика' },
  {
    ...propertyScene,
    name: 'property-photo',
    interact: (page) => pressButton(page, /^Открыть фото 1/),
  },
  { ...propertyScene, name: 'property-extreme', path: '/property/extreme' },
  {
    ...propertyScene,
    name: 'property-many-flats',
    path: '/property/extreme',
    scrollToText: 'Сдача',
  },
  { name: 'property-loading', path: '/property/extreme', faults: { '/properties': faults.stall } },
  { name: 'property-withdrawn', path: '/property/withdrawn', expectedText: 'Открыть каталог' },
  {
    name: 'favorites',
    path: '/favorites',
    data,
    records: { favorites },
    expectedText: 'Больше нет в каталоге',
  },
  {
    name: 'favorites-loading',
    path: '/favorites',
    records: { favorites },
    faults: { '/properties': faults.stall },
  },
  {
    name: 'favorites-unreachable',
    path: '/favorites',
    records: { favorites },
    faults: { '/': faults.offline },
    expectedText: 'Повторить',
  },
  { name: 'favorites-empty', path: '/favorites', expectedText: 'В избранном пока пусто' },
];
