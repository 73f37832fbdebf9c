import {
  addCalendarMonths,
  getCalendarYear,
  MONTHS_PER_YEAR,
  type CalendarDate,
} from '@/lib/calendarDate';
import { getAnnuityFactor } from './annuity';

interface Loan {
  loanRub: number;
  ratePct: number;
  termMonths: number;
  monthlyRub: number;
}

export interface Payment {
  date: CalendarDate;
  principalRub: number;
  interestRub: number;
  /** The debt after this payment. */
  balanceRub: number;
}

export type PaymentYear = Omit<Payment, 'date'> & { year: number; payments: Payment[] };

interface AnnualBalance {
  year: number;
  balanceRub: number;
}

/** Uses the annuity formula directly, so that rounding errors do not compound over the term. */
function calculateBalance({ loanRub, ratePct, termMonths }: Loan, paymentCount: number): number {
  const remainingFactor = getAnnuityFactor(ratePct, termMonths - paymentCount);
  return Math.round((loanRub * remainingFactor) / getAnnuityFactor(ratePct, termMonths));
}

/** Lists the monthly payments, the first of which is due a month after `startDate`. */
export function createPaymentSchedule(loan: Loan, startDate: CalendarDate): Payment[] {
  if (loan.loanRub === 0) return [];
  return Array.from({ length: loan.termMonths }, (_, index) => {
    const balanceRub = calculateBalance(loan, index + 1);
    const principalRub = calculateBalance(loan, index) - balanceRub;
    const interestRub = loan.ratePct === 0 ? 0 : Math.max(0, loan.monthlyRub - principalRub);
    return { date: addCalendarMonths(startDate, index + 1), principalRub, interestRub, balanceRub };
  });
}

export function groupPaymentsByYear(payments: readonly Payment[]): PaymentYear[] {
  const paymentYears: PaymentYear[] = [];
  for (const payment of payments) {
    const { date, ...amounts } = payment;
    const year = getCalendarYear(date);
    const paymentYear = paymentYears.at(-1);
    if (paymentYear?.year === year) {
      paymentYear.principalRub += payment.principalRub;
      paymentYear.interestRub += payment.interestRub;
      paymentYear.balanceRub = payment.balanceRub;
      paymentYear.payments.push(payment);
    } else {
      paymentYears.push({ year, ...amounts, payments: [payment] });
    }
  }
  return paymentYears;
}

/** Lists the debt on `startDate` and on each of its anniversaries before the last payment. */
export function listAnnualBalances(loan: Loan, startDate: CalendarDate): AnnualBalance[] {
  const yearCount = Math.ceil(loan.termMonths / MONTHS_PER_YEAR);
  return Array.from({ length: yearCount }, (_, index) => ({
    year: getCalendarYear(startDate) + index,
    balanceRub: calculateBalance(loan, index * MONTHS_PER_YEAR),
  }));
}
