import { certificateNumberSchema, participantNumberSchema } from '@/lib/fieldSchemas';
import { formatParticipantNumber } from '@/lib/lookupNumber';

/** How each of the profile's two numbers is validated, shown and typed. */
export const LOOKUP_NUMBER_FORMATS = {
  certificateNumber: {
    schema: certificateNumberSchema,
    formatNumber: (number: string): string => number,
    keyboardType: 'default',
  },
  participantNumber: {
    schema: participantNumberSchema,
    formatNumber: formatParticipantNumber,
    keyboardType: 'number-pad',
  },
} as const;

export type LookupNumberName = keyof typeof LOOKUP_NUMBER_FORMATS;
