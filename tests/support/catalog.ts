import {
  buildBankOffer,
  buildProperty,
  buildSchemeParams,
  createPhoneWithFakeServer,
  screen,
  waitFor,
} from '.';
import { profileRecord } from '@/features/profile';
import { addCalendarYears, getToday } from '@/lib/calendarDate';

export const lindenPark = buildProperty({
  flats: [
    { type: '1-комнатная', areaM2: 38.2, priceRub: 6_120_000 },
    { type: 'Студия', areaM2: 26.4, priceRub: 4_850_000 },
  ],
});

export const birchGrove = buildProperty({
  id: 'birch-grove',
  name: 'ЖК «Берёзовая роща»',
  priceFrom: 3_900_000,
  priceCategory: 'comfort',
  lat: 45.1,
});

export const riverTower = buildProperty({
  id: 'river-tower',
  name: 'ЖК «Речная башня»',
  regionCode: 'RU-MOW',
  address: 'Москва, Речная улица, 1',
  priceFrom: 15_000_000,
  priceCategory: 'business',
  lat: 55.7,
  lon: 37.6,
});

export const catalogContent = {
  properties: [lindenPark, birchGrove, riverTower],
  bankOffers: [buildBankOffer({ ratePct: 17.9 })],
  schemeParams: buildSchemeParams(),
};

/** Aged 30 with 5 years of membership: savings of 2,055,925 and a maximum loan of 2,137,272. */
export const participantProfile = {
  ...profileRecord.defaultValue,
  birthDate: addCalendarYears(getToday(), -30),
  entryDate: addCalendarYears(getToday(), -5),
};

/** Creates a phone and a fake server that holds `catalogContent`, changed by `options`. */
export function createCatalogPhone(options = {}) {
  return createPhoneWithFakeServer({ ...catalogContent, ...options });
}

/** Waits until the cards on the screen are exactly those of `properties`, in any order. */
export async function expectCards(properties: { name: string }[]) {
  await waitFor(() => {
    const cards = screen.queryAllByLabelText(/^ЖК «.*», от /);
    const names = cards.map((card) => card.props.accessibilityLabel.split(',')[0]);
    expect(names.sort()).toEqual(properties.map(({ name }) => name).sort());
  });
}
