import { useCallback, useMemo } from 'react';
import { z } from 'zod/v3';
import { profileRecord, useProfile, type Profile } from '@/features/profile';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatDateInput } from '@/lib/dateInput';
import { useToday } from '@/lib/useToday';
import { useStoredRecord, type RecordDefinition, type UserStore } from '@/storage';
import { parseFields, type FieldTexts, type ParsedFields } from './calculatorForm';
import type { EstimateInput } from './estimate';

/** Typed text, with the date that the profile held at the time. */
const typedDateSchema = z.nullable(
  z.object({ text: z.string(), profileDate: z.nullable(z.string()) }),
);

const formSchema = z.object({
  price: z.string(),
  birthDate: typedDateSchema,
  entryDate: typedDateSchema,
  offerId: z.nullable(z.string()),
  /** The property that the price was taken from. */
  property: z.optional(z.object({ id: z.string(), name: z.string() })),
});

type StoredForm = z.infer<typeof formSchema>;

/** The form is a stored record because several screens share it and it survives a relaunch. */
export const formRecord: RecordDefinition<StoredForm> = {
  key: 'calculatorForm',
  schema: formSchema,
  defaultValue: { price: '', birthDate: null, entryDate: null, offerId: null },
};

export interface CalculatorForm {
  texts: FieldTexts;
  fields: ParsedFields;
  input: EstimateInput;
  property: StoredForm['property'];
  updateForm: (changes: Partial<FieldTexts & Pick<StoredForm, 'offerId' | 'property'>>) => void;
}

/** Returns the typed text, unless the profile's date has changed since it was typed. */
function getDateText(
  typedDate: z.infer<typeof typedDateSchema>,
  profileDate: CalendarDate | null,
): string {
  return typedDate?.profileDate === profileDate ? typedDate.text : formatDateInput(profileDate);
}

export function useCalculatorForm(): CalculatorForm {
  const today = useToday();
  const { birthDate: profileBirthDate, entryDate: profileEntryDate } = useProfile().profile;
  const [form, updateRecord] = useStoredRecord(formRecord);

  const values = useMemo(() => {
    const texts = {
      price: form.price,
      birthDate: getDateText(form.birthDate, profileBirthDate),
      entryDate: getDateText(form.entryDate, profileEntryDate),
    };
    const fields = parseFields(texts, today);
    const input = {
      priceRub: fields.price.value,
      birthDate: fields.birthDate.value,
      entryDate: fields.entryDate.value,
      bankOfferId: form.offerId,
    };
    return { texts, fields, input, property: form.property };
  }, [form, profileBirthDate, profileEntryDate, today]);

  const updateForm = useCallback<CalculatorForm['updateForm']>(
    ({ birthDate, entryDate, ...otherChanges }) =>
      updateRecord((current) => ({
        ...current,
        ...otherChanges,
        birthDate:
          birthDate === undefined
            ? current.birthDate
            : { text: birthDate, profileDate: profileBirthDate },
        entryDate:
          entryDate === undefined
            ? current.entryDate
            : { text: entryDate, profileDate: profileEntryDate },
      })),
    [updateRecord, profileBirthDate, profileEntryDate],
  );

  return { ...values, updateForm };
}

/** Moves the dates from the form to the profile, so that clearing them there leaves no copy. */
export function moveDatesToProfile(
  store: UserStore,
  dates: Pick<Profile, 'birthDate' | 'entryDate'>,
): void {
  store.updateRecord(profileRecord, (profile) => ({ ...profile, ...dates }));
  store.updateRecord(formRecord, (form) => ({ ...form, birthDate: null, entryDate: null }));
}
