import {
  assertProperty,
  OFFER,
  offersArbitrary,
  PARTICIPANT,
  participantArbitrary,
  priceArbitrary,
} from '../../../tests/support/mortgageInputs';
import { calculateMortgage } from './calculateMortgage';
import { rankOffers } from './rankOffers';

function getBestOfferId(priceRub, offers) {
  return rankOffers(PARTICIPANT, priceRub, offers)[0].offer.id;
}

test('lower own funds rank above a lower rate', () => {
  const offers = [
    { ...OFFER, id: 'lower-rate', ratePct: 6, maxLoanRub: 1_000_000 },
    { ...OFFER, id: 'larger-loan' },
  ];

  expect(getBestOfferId(6_000_000, offers)).toBe('larger-loan');
});

test('equal own funds rank by rate', () => {
  const offers = [
    { ...OFFER, id: 'higher-rate' },
    { ...OFFER, id: 'lower-rate', ratePct: 9 },
  ];

  expect(getBestOfferId(3_000_000, offers)).toBe('lower-rate');
});

test('equal own funds and rates rank by overpayment', () => {
  const offers = [
    { ...OFFER, id: 'longer-term' },
    { ...OFFER, id: 'shorter-term', maxTermMonths: 120 },
  ];

  expect(getBestOfferId(3_000_000, offers)).toBe('shorter-term');
});

test('for any offers, none is better than the first', () => {
  assertProperty(
    participantArbitrary,
    priceArbitrary,
    offersArbitrary,
    (participant, priceRub, offers) => {
      const [best] = rankOffers(participant, priceRub, offers);

      const betterOffers = offers.filter((offer) => {
        const { ownFundsRub } = calculateMortgage({ ...participant, priceRub, offer });
        return ownFundsRub === best.result.ownFundsRub
          ? offer.ratePct < best.offer.ratePct
          : ownFundsRub < best.result.ownFundsRub;
      });
      expect(betterOffers).toEqual([]);
    },
  );
});
