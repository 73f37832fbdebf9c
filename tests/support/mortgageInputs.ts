import * as fc from 'fast-check';
import { addCalendarMonths } from '@/lib/calendarDate';

const TODAY = '2027-01-08';

/** Age 30 with five years of membership: savings of 2,055,925 and 180 months to the age limit. */
export const PARTICIPANT = {
  birthDate: '1996-06-15',
  entryDate: '2022-01-08',
  today: TODAY,
  knownSavingsRub: null,
  schemeParams: { annualContributionRub: 411_185, maxAgeYears: 45, minMembershipYears: 3 },
};

/** Lends PARTICIPANT at most 3,188,652. */
export const OFFER = { ratePct: 10, maxLoanRub: 5_000_000, minDownPct: 20, maxTermMonths: 300 };

function createPercentArbitrary(maxPercent) {
  return fc.integer({ min: 0, max: maxPercent * 100 }).map((basisPoints) => basisPoints / 100);
}

function createPastDateArbitrary(minMonths, maxMonths) {
  return fc
    .integer({ min: minMonths, max: maxMonths })
    .map((monthCount) => addCalendarMonths(TODAY, -monthCount));
}

export const priceArbitrary = fc.oneof(
  fc.integer({ min: 500_000, max: 10_000_000 }),
  fc.integer({ min: 500_000, max: 100_000_000 }),
);

const offerArbitrary = fc.record({
  ratePct: createPercentArbitrary(30),
  maxLoanRub: fc.integer({ min: 100_000, max: 12_000_000 }),
  minDownPct: createPercentArbitrary(100),
  maxTermMonths: fc.integer({ min: 1, max: 360 }),
});

export const offersArbitrary = fc.array(offerArbitrary, { minLength: 1, maxLength: 6 });

export const participantArbitrary = fc.record({
  birthDate: createPastDateArbitrary(18 * 12, 45 * 12 - 1),
  entryDate: createPastDateArbitrary(0, 20 * 12),
  today: fc.constant(TODAY),
  knownSavingsRub: fc.option(fc.integer({ min: 0, max: 8_000_000 }), { freq: 2 }),
  schemeParams: fc.record({
    annualContributionRub: fc.integer({ min: 200_000, max: 800_000 }),
    maxAgeYears: fc.constantFrom(45, 50),
    minMembershipYears: fc.constant(3),
  }),
});

export const mortgageInputArbitrary = fc
  .tuple(participantArbitrary, priceArbitrary, offerArbitrary)
  .map(([participant, priceRub, offer]) => ({ ...participant, priceRub, offer }));

/** Takes the arguments of `fc.property` and runs it with a fixed seed. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 117, numRuns: 200 });
}
