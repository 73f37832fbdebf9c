import * as fc from 'fast-check';
import { assertProperty, mortgageInputArbitrary } from '../../../tests/support/mortgageInputs';
import { calculateMortgage } from './calculateMortgage';
import { createPaymentSchedule, groupPaymentsByYear, listAnnualBalances } from './paymentSchedule';

const START_DATE = '2027-01-08';
const SHORT_LOAN = { loanRub: 100_000, ratePct: 12, termMonths: 3, monthlyRub: 34_002 };

const loanArbitrary = mortgageInputArbitrary.map((input) => ({
  ...calculateMortgage(input),
  ratePct: input.offer.ratePct,
}));

function sumField(payments, field) {
  return payments.reduce((sum, payment) => sum + payment[field], 0);
}

test('a schedule splits each payment into principal and interest', () => {
  expect(createPaymentSchedule(SHORT_LOAN, START_DATE)).toEqual([
    { date: '2027-02-08', principalRub: 33_002, interestRub: 1_000, balanceRub: 66_998 },
    { date: '2027-03-08', principalRub: 33_332, interestRub: 670, balanceRub: 33_666 },
    { date: '2027-04-08', principalRub: 33_666, interestRub: 336, balanceRub: 0 },
  ]);
});

test('the payment day returns to the 31st after a shorter month', () => {
  const dates = createPaymentSchedule(SHORT_LOAN, '2027-01-31').map((payment) => payment.date);

  expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('payments are totaled by calendar year', () => {
  expect(groupPaymentsByYear(createPaymentSchedule(SHORT_LOAN, '2027-10-08'))).toMatchObject([
    { year: 2027, principalRub: 66_334, interestRub: 1_670, balanceRub: 33_666 },
    { year: 2028, principalRub: 33_666, interestRub: 336, balanceRub: 0 },
  ]);
});

test('annual balances include a last incomplete year', () => {
  const loan = { loanRub: 300_000, ratePct: 0, termMonths: 30, monthlyRub: 10_000 };

  expect(listAnnualBalances(loan, START_DATE)).toEqual([
    { year: 2027, balanceRub: 300_000 },
    { year: 2028, balanceRub: 180_000 },
    { year: 2029, balanceRub: 60_000 },
  ]);
});

describe('for any loan', () => {
  test('the principal sums to the loan', () => {
    assertProperty(loanArbitrary, (loan) => {
      expect(sumField(createPaymentSchedule(loan, START_DATE), 'principalRub')).toBe(loan.loanRub);
    });
  });

  test('the debt never grows', () => {
    assertProperty(loanArbitrary, (loan) => {
      const payments = createPaymentSchedule(loan, START_DATE);

      expect(payments.filter((payment) => payment.principalRub < 0)).toEqual([]);
    });
  });

  test('interest above the rounding error sums to the overpayment', () => {
    assertProperty(loanArbitrary, (loan) => {
      const lastInterestRub = (loan.monthlyRub * loan.ratePct) / 1200;
      fc.pre(lastInterestRub >= 2);

      expect(sumField(createPaymentSchedule(loan, START_DATE), 'interestRub')).toBe(
        loan.overpaymentRub,
      );
    });
  });
});
