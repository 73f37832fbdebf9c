import { useCallback } from 'react';
import { useStoredRecord } from '@/storage';
import { profileRecord, type Profile } from './profileRecord';

interface ProfileState {
  profile: Profile;
  updateProfile: (changes: Partial<Profile>) => void;
}

export function useProfile(): ProfileState {
  const [profile, updateRecord] = useStoredRecord(profileRecord);
  const updateProfile = useCallback(
    (changes: Partial<Profile>) => updateRecord((current) => ({ ...current, ...changes })),
    [updateRecord],
  );
  return { profile, updateProfile };
}
