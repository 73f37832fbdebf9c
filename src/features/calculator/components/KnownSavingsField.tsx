import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_KNOWN_SAVINGS_RUB, useProfile } from '@/features/profile';
import { formatDate } from '@/lib/dateFormat';
import { formatInteger, formatRubles } from '@/lib/numberFormat';
import { useToday } from '@/lib/useToday';
import { MoneyField } from '@/ui';
import { parseKnownSavings } from '../calculatorForm';

/** Each save recalculates the catalog's cards, so it waits for a pause in typing. */
const SAVE_DELAY_MS = 400;

/** Edits the profile's known savings. Invalid text leaves the stored amount unchanged. */
export function KnownSavingsField({ ref }: { ref: Ref<TextInput> }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { profile, updateProfile } = useProfile();
  const { knownSavingsRub, knownSavingsDate, isRepeatBuyer } = profile;
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? (knownSavingsRub === null ? '' : formatInteger(knownSavingsRub));
  const { errorCode } = parseKnownSavings(text);

  const scheduleSave = useMemo(
    () =>
      debounce((newText: string) => {
        const { value, errorCode: newErrorCode } = parseKnownSavings(newText);
        if (newErrorCode !== undefined) return;
        updateProfile({ knownSavingsRub: value, knownSavingsDate: value === null ? null : today });
      }, SAVE_DELAY_MS),
    [updateProfile, today],
  );
  useEffect(() => scheduleSave.flush, [scheduleSave]);

  function getHint(): string {
    if (knownSavingsDate !== null) {
      return t('calculator.form.knownSavingsDateHint', {
        date: formatDate(knownSavingsDate, today),
      });
    }
    return t(
      isRepeatBuyer
        ? 'calculator.form.knownSavingsRequiredHint'
        : 'calculator.form.knownSavingsHint',
    );
  }

  return (
    <MoneyField
      ref={ref}
      label={t('calculator.form.knownSavings')}
      placeholder={isRepeatBuyer ? undefined : t('calculator.form.knownSavingsPlaceholder')}
      value={text}
      hint={getHint()}
      error={
        errorCode &&
        t(`calculator.form.knownSavingsErrors.${errorCode}`, {
          max: formatRubles(MAX_KNOWN_SAVINGS_RUB),
        })
      }
      returnKeyType="done"
      onChangeText={(newText) => {
        setTypedText(newText);
        scheduleSave(newText);
      }}
      onBlur={() => {
        scheduleSave.flush();
        if (errorCode === undefined) setTypedText(null);
      }}
    />
  );
}
