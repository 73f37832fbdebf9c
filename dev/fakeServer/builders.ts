import type { Schemas } from '@/api';

/** Builders of valid API records. Tests override the fields that they are about. */

export function buildProperty(overrides: Partial<Schemas['Property']> = {}): Schemas['Property'] {
  const { priceFrom = 4_850_000 } = overrides;
  return {
    id: 'lipovy-park',
    name: 'ЖК «Липовый парк»',
    developerName: 'Южный квартал',
    developerNote: 'Три дома вокруг закрытого двора без машин.',
    regionCode: 'RU-KDA',
    address: 'Краснодар, ул. Парковая, 12',
    lat: 45.06,
    lon: 39.01,
    priceFrom,
    priceCategory: 'economy',
    discountPct: 3,
    cashbackRub: 50_000,
    completion: 'Q3 2027',
    photos: [],
    flats: [{ type: 'Студия', areaM2: 26.4, priceRub: priceFrom }],
    updatedAt: '2027-01-05T09:00:00Z',
    ...overrides,
  };
}

export function buildBankOffer(
  overrides: Partial<Schemas['BankOffer']> = {},
): Schemas['BankOffer'] {
  return {
    id: 'mayak',
    bankName: 'Банк «Маяк»',
    program: 'standard',
    ratePct: 10,
    maxLoanRub: 5_000_000,
    minDownPct: 20,
    maxTermMonths: 300,
    validFrom: '2020-01-01',
    validTo: null,
    ...overrides,
  };
}

export function buildSchemeParams(
  overrides: Partial<Schemas['SchemeParams']> = {},
): Schemas['SchemeParams'] {
  return {
    year: 2026,
    annualContributionRub: 411_185,
    maxAgeYears: 45,
    minMembershipYears: 3,
    ...overrides,
  };
}

export function buildNewsItem(overrides: Partial<Schemas['NewsItem']> = {}): Schemas['NewsItem'] {
  return {
    id: 'certificate-validity',
    title: 'Свидетельство действует полгода',
    summary: 'Разбираем по шагам, как всё успеть.',
    body: 'Срок считают со дня подписания свидетельства.',
    imageUrl: null,
    publishedAt: '2025-12-28T09:00:00Z',
    ...overrides,
  };
}
