import { PARTICIPANT } from '../../../tests/support/mortgageInputs';
import { calculateSavings, getPendingEligibilityDate } from './participant';

test('savings are 0 when the entry date is after today', () => {
  expect(calculateSavings({ ...PARTICIPANT, entryDate: '2027-03-01' })).toBe(0);
});

test('eligibility is pending until the third anniversary of entry', () => {
  expect(getPendingEligibilityDate({ ...PARTICIPANT, entryDate: '2024-01-09' })).toBe('2027-01-09');
});

test('eligibility starts on the third anniversary of entry', () => {
  expect(getPendingEligibilityDate({ ...PARTICIPANT, entryDate: '2024-01-08' })).toBeNull();
});
