import { z } from 'zod/v3';
import { maskAmountInput, parseAmountInput } from '@/lib/amountInput';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatDateInput } from '@/lib/dateInput';
import { createBirthDateSchema, createEntryDateSchema } from '@/lib/dateSchemas';
import {
  allowBlank,
  certificateNumberSchema,
  createCheck,
  createParsedSchema,
  nameSchema,
  participantNumberSchema,
  phoneSchema,
} from '@/lib/fieldSchemas';
import { formatParticipantNumber } from '@/lib/lookupNumber';
import { formatPhone } from '@/lib/phone';
import type { Profile } from './profileRecord';

export const MAX_KNOWN_SAVINGS_RUB = 100_000_000;

export const knownSavingsSchema = createParsedSchema(parseAmountInput).superRefine(
  createCheck<number>('out_of_range', (amountRub) => amountRub <= MAX_KNOWN_SAVINGS_RUB),
);

export interface ProfileFormValues {
  name: string;
  phone: string;
  regionCode: string | null;
  birthDate: string;
  entryDate: string;
  knownSavingsRub: string;
  isRepeatBuyer: boolean;
  isFamilyEligible: boolean;
  participantNumber: string;
  certificateNumber: string;
}

export function getProfileFormValues(profile: Profile): ProfileFormValues {
  return {
    name: profile.name,
    phone: formatPhone(profile.phone),
    regionCode: profile.regionCode,
    birthDate: formatDateInput(profile.birthDate),
    entryDate: formatDateInput(profile.entryDate),
    knownSavingsRub: maskAmountInput(String(profile.knownSavingsRub ?? '')),
    isRepeatBuyer: profile.isRepeatBuyer,
    isFamilyEligible: profile.isFamilyEligible,
    participantNumber: formatParticipantNumber(profile.participantNumber ?? ''),
    certificateNumber: profile.certificateNumber ?? '',
  };
}

/** Creates the schema that turns `values` into the profile that replaces `savedProfile`. */
export function createProfileFormSchema(
  values: ProfileFormValues,
  savedProfile: Profile,
  today: CalendarDate,
): z.ZodType<Profile, z.ZodTypeDef, ProfileFormValues> {
  const birthDateSchema = createBirthDateSchema(today);
  const birthDate = birthDateSchema.safeParse(values.birthDate).data ?? null;

  function getSavingsDate(knownSavingsRub: number | null): CalendarDate | null {
    if (knownSavingsRub === savedProfile.knownSavingsRub) return savedProfile.knownSavingsDate;
    return knownSavingsRub === null ? null : today;
  }

  return z
    .object({
      name: allowBlank(nameSchema),
      phone: allowBlank(phoneSchema),
      regionCode: z.nullable(z.string()),
      birthDate: allowBlank(birthDateSchema),
      entryDate: allowBlank(createEntryDateSchema(today, birthDate)),
      knownSavingsRub: allowBlank(knownSavingsSchema),
      isRepeatBuyer: z.boolean(),
      isFamilyEligible: z.boolean(),
      participantNumber: allowBlank(participantNumberSchema),
      certificateNumber: allowBlank(certificateNumberSchema),
    })
    .transform((fields) => ({
      ...fields,
      name: fields.name ?? '',
      phone: fields.phone ?? '',
      knownSavingsDate: getSavingsDate(fields.knownSavingsRub),
    }));
}
