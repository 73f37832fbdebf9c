import { z } from 'zod/v3';
import type { RecordDefinition } from '@/storage';

const profileSchema = z.object({
  name: z.string(),
  /** Eleven digits starting with 7, or empty. */
  phone: z.string(),
  birthDate: z.nullable(z.string().date()),
  entryDate: z.nullable(z.string().date()),
  participantNumber: z.nullable(z.string()),
  certificateNumber: z.nullable(z.string()),
  regionCode: z.nullable(z.string()),
  /** The account balance as the user entered it on `knownSavingsDate`. 0 is a value. */
  knownSavingsRub: z.nullable(z.number()),
  knownSavingsDate: z.nullable(z.string().date()),
  isRepeatBuyer: z.boolean(),
  isFamilyEligible: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;

export const profileRecord: RecordDefinition<Profile> = {
  key: 'profile',
  schema: profileSchema,
  defaultValue: {
    name: '',
    phone: '',
    birthDate: null,
    entryDate: null,
    participantNumber: null,
    certificateNumber: null,
    regionCode: null,
    knownSavingsRub: null,
    knownSavingsDate: null,
    isRepeatBuyer: false,
    isFamilyEligible: false,
  },
};
