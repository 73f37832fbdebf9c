import { profileRecord } from '@/features/profile';
import { useRecordSelector } from '@/storage';

/** Returns true when the profile has both dates that an own funds estimate needs. */
export function useHasProfileDates(): boolean {
  return useRecordSelector(
    profileRecord,
    ({ birthDate, entryDate }) => birthDate !== null && entryDate !== null,
  );
}
