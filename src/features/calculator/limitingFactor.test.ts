import { OFFER, PARTICIPANT } from '../../../tests/support/mortgageInputs';
import { calculateMortgage } from './calculateMortgage';
import { getLimitingFactor } from './limitingFactor';

test.each([
  [null, 'the loan covers the rest of the price', 4_000_000, {}],
  ['downPayment', 'savings are below the minimum down payment', 5_000_000, { minDownPct: 50 }],
  ['bankLimit', "the loan equals the bank's maximum", 6_000_000, { maxLoanRub: 2_000_000 }],
  ['age', 'the age limit shortens the term', 6_000_000, {}],
  ['contribution', "the term is the bank's longest", 6_000_000, { maxTermMonths: 180 }],
])('the limiting factor is %s when %s', (expected, _condition, priceRub, offerOverrides) => {
  const offer = { ...OFFER, ...offerOverrides };
  const result = calculateMortgage({ ...PARTICIPANT, priceRub, offer });

  expect(getLimitingFactor(offer, result)).toBe(expected);
});
