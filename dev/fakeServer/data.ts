import type { Schemas } from '@/api';

/** What the fake server returns. A test may replace any field while the server runs. */
export interface FakeData {
  regions: Schemas['Region'][];
  properties: Schemas['Property'][];
  bankOffers: Schemas['BankOffer'][];
  schemeParams: Schemas['SchemeParams'] | null;
  association: Schemas['Association'];
  news: Schemas['NewsItem'][];
  lookups: Schemas['StatusLookup'][];
  helpRequests: Schemas['HelpRequest'][];
}

export function createEmptyData(): FakeData {
  return {
    regions: [
      { code: 'RU-VOR', name: 'Воронежская область', centerLat: 51.66, centerLon: 39.2 },
      { code: 'RU-KGD', name: 'Калининградская область', centerLat: 54.71, centerLon: 20.51 },
      { code: 'RU-KDA', name: 'Краснодарский край', centerLat: 45.04, centerLon: 38.98 },
      { code: 'RU-MOW', name: 'Москва', centerLat: 55.76, centerLon: 37.62 },
      { code: 'RU-MOS', name: 'Московская область', centerLat: 55.83, centerLon: 37.33 },
      { code: 'RU-NVS', name: 'Новосибирская область', centerLat: 55.03, centerLon: 82.92 },
      { code: 'RU-PRI', name: 'Приморский край', centerLat: 43.12, centerLon: 131.89 },
      { code: 'RU-ROS', name: 'Ростовская область', centerLat: 47.22, centerLon: 39.72 },
      { code: 'RU-SPE', name: 'Санкт-Петербург', centerLat: 59.94, centerLon: 30.31 },
      { code: 'RU-SVE', name: 'Свердловская область', centerLat: 56.84, centerLon: 60.61 },
    ],
    properties: [],
    bankOffers: [],
    schemeParams: null,
    association: { name: null, hotlinePhone: null, privacyText: null, contactEmail: null },
    news: [],
    lookups: [],
    helpRequests: [],
  };
}
