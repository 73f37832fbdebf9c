import { z } from 'zod/v3';
import {
  createCheck,
  lawyerTextSchema,
  messageTextSchema,
  nameSchema,
  phoneSchema,
} from '@/lib/fieldSchemas';

// The fields are in screen order, which is also the order of the issues.
const assistanceSchema = z.object({
  type: z.enum(['mortgage', 'repeat']),
  name: nameSchema,
  phone: phoneSchema,
  text: messageTextSchema,
  propertyId: z.nullable(z.string()),
  hasConsent: z.boolean().superRefine(createCheck<boolean>('required', (hasConsent) => hasConsent)),
});

const questionSchema = assistanceSchema.extend({
  type: z.literal('lawyer'),
  text: lawyerTextSchema,
});

export const requestFormSchema = z.discriminatedUnion('type', [assistanceSchema, questionSchema]);

export type RequestFormValues = z.input<typeof requestFormSchema>;
