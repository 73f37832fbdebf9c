import * as fc from 'fast-check';
import {
  assertProperty,
  OFFER,
  offersArbitrary,
  PARTICIPANT,
  participantArbitrary,
  priceArbitrary,
} from '../../../tests/support/mortgageInputs';
import { createAffordability } from './affordability';
import { rankOffers } from './rankOffers';

test('the budget without own funds is savings plus the maximum loan', () => {
  expect(createAffordability(PARTICIPANT, [OFFER]).getMaxPrice(0)).toBe(5_244_577);
});

test('the minimum down payment limits the budget when savings are small', () => {
  const participant = { ...PARTICIPANT, knownSavingsRub: 200_000 };

  expect(createAffordability(participant, [OFFER]).getMaxPrice(0)).toBe(1_000_002);
});

test('the budget search ends for own funds beyond the safe integer range', () => {
  expect(createAffordability(PARTICIPANT, [OFFER]).getMaxPrice(1e30)).toBe(Number.MAX_SAFE_INTEGER);
});

test("for any price, own funds equal the best offer's", () => {
  assertProperty(
    participantArbitrary,
    offersArbitrary,
    priceArbitrary,
    (participant, offers, priceRub) => {
      const [best] = rankOffers(participant, priceRub, offers);

      expect(createAffordability(participant, offers).getOwnFunds(priceRub)).toBe(
        best.result.ownFundsRub,
      );
    },
  );
});

test('for any own funds, the budget is the highest affordable price', () => {
  assertProperty(
    participantArbitrary,
    offersArbitrary,
    fc.nat(20_000_000),
    (participant, offers, ownFundsRub) => {
      const { getMaxPrice, getOwnFunds } = createAffordability(participant, offers);
      const maxPriceRub = getMaxPrice(ownFundsRub);

      expect(getOwnFunds(maxPriceRub)).toBeLessThanOrEqual(ownFundsRub);
      expect(getOwnFunds(maxPriceRub + 1)).toBeGreaterThan(ownFundsRub);
    },
  );
});
