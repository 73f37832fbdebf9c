import { buildBankOffer, buildSchemeParams, createPhoneWithFakeServer, enterText, screen } from '.';
import { addCalendarMonths, getToday } from '@/lib/calendarDate';
import { formatDateInput } from '@/lib/dateInput';

export function getPastDate({ years = 0, months = 0 }) {
  return addCalendarMonths(getToday(), -(years * 12 + months));
}

/** With the builders' offer, a price of 6,000,000 needs own funds of 755,423. */
export const PARTICIPANT_DATES = {
  birthDate: getPastDate({ years: 30, months: 6 }),
  entryDate: getPastDate({ years: 5 }),
};

/** Creates a phone and a fake server with one offer at 10%, unless `options` differ. */
export function createCalculatorPhone(options = {}) {
  return createPhoneWithFakeServer({
    bankOffers: [buildBankOffer()],
    schemeParams: buildSchemeParams(),
    ...options,
  });
}

/** Opens the calculator on a result for a profile with PARTICIPANT_DATES. */
export async function openResult({ priceRub = 6_000_000, profile = {}, ...data } = {}) {
  const { server, phone } = await createCalculatorPhone({
    profile: { ...PARTICIPANT_DATES, ...profile },
    ...data,
  });
  const app = await phone.launchApp(`/calculator?priceRub=${priceRub}`);
  await screen.findByLabelText(/^Собственные средства/);
  return { server, phone, app };
}

export async function fillCalculator() {
  await enterText('Стоимость жилья', '6000000');
  await enterText('Дата рождения', formatDateInput(PARTICIPANT_DATES.birthDate));
  await enterText('Дата включения в НИС', formatDateInput(PARTICIPANT_DATES.entryDate));
}

export function findOwnFunds(amount) {
  return screen.findByLabelText(`Собственные средства: ${amount}`);
}
