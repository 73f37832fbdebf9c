import type { Page } from '@playwright/test';
import { profileRecord, type Profile } from '@/features/profile/profileRecord';
import { addCalendarMonths, addCalendarYears, getToday } from '@/lib/calendarDate';
import { faults } from '../../fakeServer';
import { buildBankOffer } from '../../fakeServer/builders';
import { goOfflineAfter, pressButton } from '../interactions';
import type { Scene } from '../scene';

const RESULT_PATH = '/calculator?priceRub=4850000';
const today = getToday();
const dates = { birthDate: addCalendarMonths(today, -367), entryDate: addCalendarYears(today, -5) };

const longNameOffers = [
  buildBankOffer({ bankName: 'Дальневосточный банк реконструкции и жилищного строительства' }),
  buildBankOffer({ id: 'opora', bankName: 'Банк «Опора»', ratePct: 18.45, minDownPct: 30.01 }),
];

const savedCalculation = {
  ...dates,
  id: 'saved',
  createdAt: new Date().toISOString(),
  calculationDate: today,
  priceRub: 4_850_000,
  bankOfferId: null,
  bankName: 'Банк «Опора»',
  ratePct: 18.4,
  schemeYear: 2026,
  isSavingsEstimate: true,
  savingsRub: 2_055_925,
  maxLoanRub: 2_090_269,
  loanRub: 2_090_269,
  termMonths: 180,
  monthlyRub: 34_265,
  ownFundsRub: 703_806,
  overpaymentRub: 4_077_431,
};
const calculations = [
  savedCalculation,
  { ...savedCalculation, id: 'larger', priceRub: 6_120_000, ownFundsRub: 1_973_806 },
];

function createRecords(changes: Partial<Profile> = {}): Scene['records'] {
  return { profile: { ...profileRecord.defaultValue, ...dates, ...changes } };
}

async function fillDates(page: Page, birthDate: string, entryDate: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Дата рождения' }).fill(birthDate);
  const entryDateField = page.getByRole('textbox', { name: 'Дата включения в НИС' });
  await entryDateField.fill(entryDate);
  await entryDateField.blur();
}

const result = { path: RESULT_PATH, records: createRecords(), expectedText: 'Накопления НИС' };
const longResult = {
  ...result,
  path: '/calculator?priceRub=100000000',
  data: { bankOffers: longNameOffers },
};

export const scenes: Scene[] = [
  { name: 'calculator-empty', path: '/calculator', expectedText: 'Узнайте, сколько' },
  { name: 'calculator-loading', path: RESULT_PATH, faults: { '/bank-offers': faults.stall } },
  {
    name: 'calculator-offline',
    path: RESULT_PATH,
    faults: { '/': faults.offline },
    expectedText: 'недоступны',
  },
  {
    name: 'calculator-no-offers',
    path: RESULT_PATH,
    data: { bankOffers: [] },
    expectedText: 'недоступны',
  },
  {
    name: 'calculator-invalid',
    path: '/calculator?priceRub=48500',
    interact: (page) => fillDates(page, '31.02.1996', '08.01.2999'),
  },
  { ...result, name: 'calculator-result' },
  {
    ...result,
    name: 'calculator-property',
    path: '/property/lipovy-park',
    interact: (page) => pressButton(page, 'Рассчитать'),
  },
  {
    ...result,
    name: 'calculator-saved',
    interact: (page) => pressButton(page, 'Сохранить расчёт'),
    scrollToText: 'Сохранён · открыть',
  },
  {
    ...result,
    name: 'calculator-offline-cached',
    interact: (page) => goOfflineAfter(page, result.expectedText),
    expectedText: /Данные от/,
  },
  { ...result, name: 'calculator-loan-terms', scrollToText: 'Условия кредита' },
  { ...result, name: 'calculator-notes', scrollToText: 'Важно знать' },
  { ...result, name: 'calculator-banks', interact: (page) => pressButton(page, 'Банк') },
  { ...longResult, name: 'calculator-long-values', scrollToText: 'Лучшее предложение' },
  { ...result, name: 'calculator-no-loan', path: '/calculator?priceRub=1500000' },
  {
    name: 'calculator-early-membership',
    path: RESULT_PATH,
    interact: (page) => fillDates(page, dates.birthDate, addCalendarYears(today, -2)),
    scrollToText: 'Нужно доплатить',
  },
  {
    ...result,
    name: 'calculator-over-age',
    records: createRecords({ birthDate: addCalendarYears(today, -45) }),
    expectedText: 'Спросить юриста',
  },
  {
    ...result,
    name: 'calculator-refinements',
    records: createRecords({
      knownSavingsRub: 1_750_000,
      knownSavingsDate: today,
      isFamilyEligible: true,
    }),
    interact: (page) => pressButton(page, 'Уточнить расчёт'),
    scrollToText: 'Уточнить расчёт',
  },
  {
    ...result,
    name: 'calculator-savings-required',
    records: createRecords({ isRepeatBuyer: true }),
    expectedText: 'Указать накопления',
  },
  {
    ...result,
    name: 'calculator-comparison',
    interact: (page) => pressButton(page, 'Сравнить банки'),
    expectedText: 'Выгоднее всего',
  },
  {
    ...longResult,
    name: 'calculator-comparison-long-values',
    interact: (page) => pressButton(page, 'Сравнить банки'),
    expectedText: 'Выгоднее всего',
  },
  {
    name: 'calculator-comparison-empty',
    path: '/bank-comparison',
    expectedText: 'Расчёта пока нет',
  },
  {
    ...result,
    name: 'calculator-schedule',
    interact: (page) => pressButton(page, 'График платежей'),
    expectedText: 'Долг на конец года',
  },
  {
    name: 'calculator-schedule-empty',
    path: '/payment-schedule?calculationId=saved',
    records: { calculations: [{ ...savedCalculation, loanRub: 0 }] },
    expectedText: 'Платежей нет',
  },
  { name: 'calculations-empty', path: '/calculations' },
  { name: 'calculations-list', path: '/calculations', records: { calculations } },
  {
    name: 'calculations-delete',
    path: '/calculations',
    records: { calculations },
    interact: (page) => pressButton(page, /^Удалить расчёт/),
  },
  {
    name: 'calculations-detail',
    path: '/calculations/saved',
    records: { calculations },
    expectedText: 'На сегодняшних условиях',
  },
  { name: 'calculations-not-found', path: '/calculations/unknown' },
];
