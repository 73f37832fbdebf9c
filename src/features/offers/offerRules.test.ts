import { isOfferValid, selectEligibleOffers } from './offerRules';

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2027-01-31', true],
  ['2027-02-01', false],
])('the validity of a January offer on %s is %s', (today, expected) => {
  expect(isOfferValid({ validFrom: '2027-01-01', validTo: '2027-01-31' }, today)).toBe(expected);
});

test('an offer without an end date stays valid', () => {
  expect(isOfferValid({ validFrom: '2027-01-01', validTo: null }, '2040-01-01')).toBe(true);
});

test.each([
  [false, ['standard']],
  [true, ['standard', 'family']],
])('with isFamilyEligible %s the eligible programs are %j', (isFamilyEligible, expected) => {
  const offers = [{ program: 'standard' }, { program: 'family' }, { program: 'unknown' }];

  const eligibleOffers = selectEligibleOffers(offers, isFamilyEligible);

  expect(eligibleOffers.map((offer) => offer.program)).toEqual(expected);
});
