import * as z from 'zod/mini';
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
  hasConsent: z.boolean().check(createCheck('required', (hasConsent) => hasConsent)),
});

const questionSchema = z.extend(assistanceSchema, {
  type: z.literal('lawyer'),
  text: lawyerTextSchema,
});

export const requestFormSchema = z.discriminatedUnion('type', [assistanceSchema, questionSchema]);

export type RequestFormValues = z.input<typeof requestFormSchema>;
