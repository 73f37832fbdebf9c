import {
  buildBankOffer,
  buildSchemeParams,
  createFakeServer,
  createPhone,
  fireEvent,
  screen,
  userEvent,
} from '.';
import { profileRecord } from '@/features/profile';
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

/** Creates a phone with `profile`, and a fake server with one offer at 10% unless `data` differs. */
export async function createCalculatorPhone({ profile = {}, ...data } = {}) {
  const server = await createFakeServer({
    bankOffers: [buildBankOffer()],
    schemeParams: buildSchemeParams(),
    ...data,
  });
  const phone = await createPhone(server);
  phone.writeRecord(profileRecord, { ...profileRecord.defaultValue, ...profile });
  return { server, phone };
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

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function fillCalculator() {
  await enterText('Стоимость жилья', '6000000');
  await enterText('Дата рождения', formatDateInput(PARTICIPANT_DATES.birthDate));
  await enterText('Дата включения в НИС', formatDateInput(PARTICIPANT_DATES.entryDate));
}

export function turnSwitchOn(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
}

export function findOwnFunds(amount) {
  return screen.findByLabelText(`Собственные средства: ${amount}`);
}
