import * as z from 'zod/mini';
import { normalizeLookupNumber } from './lookupNumber';
import { normalizePhone } from './phone';
import { countCodePoints, normalizeText } from './text';

/** The API's field error codes. Each schema here reports one of them as its issue message. */
export type FieldErrorCode =
  'required' | 'too_short' | 'too_long' | 'invalid_format' | 'out_of_range';

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 60;
export const MIN_LAWYER_TEXT_LENGTH = 10;
export const MAX_TEXT_LENGTH = 2000;
export const MIN_LOOKUP_NUMBER_LENGTH = 6;
export const MAX_LOOKUP_NUMBER_LENGTH = 20;

/** Creates a check that skips the later checks on failure, so that a field has one error. */
export function createCheck<Value>(
  code: FieldErrorCode,
  isValid: (value: Value) => boolean,
): z.core.$ZodCheck<Value> {
  return z.refine<Value>(isValid, { error: code, abort: true });
}

const requiredCheck = createCheck<string>('required', (text) => text !== '');

function createLengthChecks(minLength: number, maxLength: number): z.core.$ZodCheck<string>[] {
  return [
    createCheck('too_short', (text) => countCodePoints(text) >= minLength),
    createCheck('too_long', (text) => countCodePoints(text) <= maxLength),
  ];
}

const trimmedTextSchema = z.string().check(z.overwrite(normalizeText));
const requiredTextSchema = trimmedTextSchema.check(requiredCheck);

/** Creates the schema of a required field; null from `parseText` is `invalid_format`. */
export function createParsedSchema<Value>(
  parseText: (text: string) => Value | null,
): z.ZodMiniType<Value, string> {
  return z.pipe(
    requiredTextSchema,
    z.transform((text, context) => {
      const value = parseText(text);
      if (value !== null) return value;
      context.issues.push({ code: 'custom', message: 'invalid_format', input: text });
      return z.NEVER;
    }),
  );
}

/** Makes a field optional: blank text gives null, and other text must pass `schema`. */
export function allowBlank<Value>(
  schema: z.ZodMiniType<Value, string>,
): z.ZodMiniType<Value | null, string> {
  return z.pipe(
    z.pipe(
      trimmedTextSchema,
      z.transform((text) => (text === '' ? null : text)),
    ),
    z.nullable(schema),
  );
}

function createLookupNumberSchema(pattern: RegExp): z.ZodMiniType<string, string> {
  return z.string().check(
    z.overwrite(normalizeLookupNumber),
    requiredCheck,
    createCheck('invalid_format', (text) => pattern.test(text)),
    ...createLengthChecks(MIN_LOOKUP_NUMBER_LENGTH, MAX_LOOKUP_NUMBER_LENGTH),
  );
}

export const nameSchema = requiredTextSchema.check(
  ...createLengthChecks(MIN_NAME_LENGTH, MAX_NAME_LENGTH),
);

export const phoneSchema = createParsedSchema(normalizePhone);

export const lawyerTextSchema = requiredTextSchema.check(
  ...createLengthChecks(MIN_LAWYER_TEXT_LENGTH, MAX_TEXT_LENGTH),
);

/** The text of a reply or of a request that is not a lawyer question; it may be empty. */
export const messageTextSchema = trimmedTextSchema.check(...createLengthChecks(0, MAX_TEXT_LENGTH));

export const certificateNumberSchema = createLookupNumberSchema(/^[0-9A-ZА-ЯЁ-]+$/);

export const participantNumberSchema = createLookupNumberSchema(/^\d+$/);
