import vectors from '../../../tests/fixtures/calculator-vectors.json';
import {
  assertProperty,
  mortgageInputArbitrary,
  OFFER,
  PARTICIPANT,
} from '../../../tests/support/mortgageInputs';
import { calculateMinDownPayment, calculateMortgage } from './calculateMortgage';

test.each(vectors)('$name', ({ input, expected }) => {
  expect(calculateMortgage(input)).toStrictEqual(expected);
});

test('gives no loan at the age limit', () => {
  const input = { ...PARTICIPANT, birthDate: '1982-01-08', priceRub: 6_000_000, offer: OFFER };

  expect(calculateMortgage(input)).toMatchObject({ termMonths: 0, loanRub: 0, monthlyRub: 0 });
});

test('rounds half a ruble of the minimum down payment up', () => {
  expect(calculateMinDownPayment(3_000_500, { ...OFFER, minDownPct: 19.9 })).toBe(597_100);
});

describe('for any input', () => {
  test('savings, the loan and own funds cover the price exactly', () => {
    assertProperty(mortgageInputArbitrary, (input) => {
      const { savingsRub, loanRub, ownFundsRub } = calculateMortgage(input);

      expect(Math.min(savingsRub, input.priceRub) + loanRub + ownFundsRub).toBe(input.priceRub);
    });
  });

  test('every figure is a non-negative integer', () => {
    assertProperty(mortgageInputArbitrary, (input) => {
      const figures = Object.values(calculateMortgage(input));

      expect(figures.filter((figure) => !Number.isInteger(figure) || figure < 0)).toEqual([]);
    });
  });

  test("the loan leaves the bank's minimum down payment", () => {
    assertProperty(mortgageInputArbitrary, (input) => {
      const downPaymentRub = input.priceRub - calculateMortgage(input).loanRub;

      expect(downPaymentRub).toBeGreaterThan((input.priceRub * input.offer.minDownPct) / 100 - 1);
    });
  });

  test('the monthly contribution covers the monthly payment', () => {
    assertProperty(mortgageInputArbitrary, (input) => {
      const monthlyContributionRub = Math.ceil(input.schemeParams.annualContributionRub / 12);

      expect(calculateMortgage(input).monthlyRub).toBeLessThanOrEqual(monthlyContributionRub);
    });
  });
});
