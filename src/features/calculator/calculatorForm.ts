import { knownSavingsSchema } from '@/features/profile';
import { parseAmountInput } from '@/lib/amountInput';
import type { CalendarDate } from '@/lib/calendarDate';
import {
  createBirthDateSchema,
  createEntryDateSchema,
  type DateErrorCode,
} from '@/lib/dateSchemas';
import { allowBlank, createCheck, createParsedSchema, type FieldSchema } from '@/lib/fieldSchemas';

export const MIN_PRICE_RUB = 500_000;
export const MAX_PRICE_RUB = 100_000_000;

type AmountErrorCode = 'invalid_format' | 'out_of_range';

/** `value` is null for blank text, which is not an error, and for invalid text. */
interface ParsedField<Value, Code> {
  value: Value | null;
  errorCode: Code | undefined;
}

export interface FieldTexts {
  price: string;
  birthDate: string;
  entryDate: string;
}

export interface ParsedFields {
  price: ParsedField<number, AmountErrorCode>;
  birthDate: ParsedField<CalendarDate, DateErrorCode>;
  entryDate: ParsedField<CalendarDate, DateErrorCode>;
}

const priceSchema = createParsedSchema(parseAmountInput).superRefine(
  createCheck<number>(
    'out_of_range',
    (priceRub) => priceRub >= MIN_PRICE_RUB && priceRub <= MAX_PRICE_RUB,
  ),
);

function parseField<Value, Code extends string>(
  schema: FieldSchema<Value>,
  text: string,
): ParsedField<Value, Code> {
  const { data = null, error } = allowBlank(schema).safeParse(text);
  return { value: data, errorCode: error?.issues[0]?.message as Code | undefined };
}

export function parseFields(texts: FieldTexts, today: CalendarDate): ParsedFields {
  const birthDate: ParsedFields['birthDate'] = parseField(
    createBirthDateSchema(today),
    texts.birthDate,
  );
  return {
    price: parseField(priceSchema, texts.price),
    birthDate,
    entryDate: parseField(createEntryDateSchema(today, birthDate.value), texts.entryDate),
  };
}

export function parseKnownSavings(text: string): ParsedField<number, AmountErrorCode> {
  return parseField(knownSavingsSchema, text);
}
