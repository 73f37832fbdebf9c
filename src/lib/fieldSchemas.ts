import { z } from 'zod/v3';
import { normalizeLookupNumber } from './lookupNumber';
import { normalizePhone } from './phone';
import { countCodePoints, normalizeText } from './text';

/** The API's field error codes. Each schema here reports one of them as its issue message. */
type FieldErrorCode = 'required' | 'too_short' | 'too_long' | 'invalid_format' | 'out_of_range';

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 60;
export const MIN_LAWYER_TEXT_LENGTH = 10;
export const MAX_TEXT_LENGTH = 2000;
export const MIN_LOOKUP_NUMBER_LENGTH = 6;
export const MAX_LOOKUP_NUMBER_LENGTH = 20;

/** Turns the text of a field into a `Value`. */
export type FieldSchema<Value> = z.ZodType<Value, z.ZodTypeDef, string>;

/** Creates a check that skips the later checks on failure, so that a field has one error. */
export function createCheck<Value, Code extends string = FieldErrorCode>(
  code: NoInfer<Code>,
  isValid: (value: Value) => boolean,
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    if (!isValid(value)) context.addIssue({ code: 'custom', message: code, fatal: true });
  };
}

const requiredCheck = createCheck<string>('required', (text) => text !== '');

function limitLength(
  schema: FieldSchema<string>,
  minLength: number,
  maxLength: number,
): FieldSchema<string> {
  return schema
    .superRefine(createCheck<string>('too_short', (text) => countCodePoints(text) >= minLength))
    .superRefine(createCheck<string>('too_long', (text) => countCodePoints(text) <= maxLength));
}

const trimmedTextSchema = z.string().transform(normalizeText);
const requiredTextSchema = trimmedTextSchema.superRefine(requiredCheck);

/** Creates the schema of a required field; null from `parseText` is `invalid_format`. */
export function createParsedSchema<Value>(
  parseText: (text: string) => Value | null,
): FieldSchema<Value> {
  return requiredTextSchema.transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: 'invalid_format', fatal: true });
    return z.NEVER;
  });
}

/** Makes a field optional: blank text gives null, and other text must pass `schema`. */
export function allowBlank<Value>(schema: FieldSchema<Value>): FieldSchema<Value | null> {
  return trimmedTextSchema
    .transform((text) => (text === '' ? null : text))
    .pipe(z.nullable(schema));
}

function createLookupNumberSchema(pattern: RegExp): FieldSchema<string> {
  const numberSchema = z
    .string()
    .transform(normalizeLookupNumber)
    .superRefine(requiredCheck)
    .superRefine(createCheck<string>('invalid_format', (text) => pattern.test(text)));
  return limitLength(numberSchema, MIN_LOOKUP_NUMBER_LENGTH, MAX_LOOKUP_NUMBER_LENGTH);
}

export const nameSchema = limitLength(requiredTextSchema, MIN_NAME_LENGTH, MAX_NAME_LENGTH);

export const phoneSchema = createParsedSchema(normalizePhone);

export const lawyerTextSchema = limitLength(
  requiredTextSchema,
  MIN_LAWYER_TEXT_LENGTH,
  MAX_TEXT_LENGTH,
);

/** The text of a reply or of a request that is not a lawyer question; it may be empty. */
export const messageTextSchema = limitLength(trimmedTextSchema, 0, MAX_TEXT_LENGTH);

export const certificateNumberSchema = createLookupNumberSchema(/^[0-9A-ZА-ЯЁ-]+$/);

export const participantNumberSchema = createLookupNumberSchema(/^\d+$/);
