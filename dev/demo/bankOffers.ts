import { addDays } from 'date-fns/addDays';
import type { Schemas } from '@/api';
import { toCalendarDate } from '@/lib/calendarDate';

export function createBankOffers(now: Date): Schemas['BankOffer'][] {
  const getDate = (dayOffset: number): string => toCalendarDate(addDays(now, dayOffset));
  return [
    {
      id: 'redut-family',
      bankName: 'Редут Банк',
      program: 'family',
      ratePct: 6,
      maxLoanRub: 4_780_000,
      minDownPct: 20.1,
      maxTermMonths: 300,
      validFrom: getDate(-40),
      validTo: getDate(180),
    },
    {
      id: 'redut',
      bankName: 'Редут Банк',
      program: 'standard',
      ratePct: 17.9,
      maxLoanRub: 2_270_000,
      minDownPct: 30,
      maxTermMonths: 300,
      validFrom: getDate(-12),
      validTo: getDate(90),
    },
    {
      id: 'farvater',
      bankName: 'Банк «Фарватер»',
      program: 'standard',
      ratePct: 18.4,
      maxLoanRub: 2_210_000,
      minDownPct: 20.1,
      maxTermMonths: 300,
      validFrom: getDate(-25),
      validTo: null,
    },
    {
      id: 'ravelin',
      bankName: 'Равелин Банк',
      program: 'standard',
      ratePct: 18.9,
      maxLoanRub: 2_150_000,
      minDownPct: 25,
      maxTermMonths: 240,
      validFrom: getDate(-6),
      validTo: getDate(45),
    },
    {
      id: 'azimut',
      bankName: 'Азимут Кредит',
      program: 'standard',
      ratePct: 19.5,
      maxLoanRub: 2_100_000,
      minDownPct: 20,
      maxTermMonths: 300,
      validFrom: getDate(-60),
      validTo: null,
    },
    {
      id: 'kurs',
      bankName: 'Банк «Верный курс»',
      program: 'standard',
      ratePct: 20.2,
      maxLoanRub: 2_050_000,
      minDownPct: 20,
      maxTermMonths: 240,
      validFrom: getDate(-18),
      validTo: getDate(120),
    },
  ];
}
