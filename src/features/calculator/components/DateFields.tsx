import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { addCalendarYears } from '@/lib/calendarDate';
import { MIN_AGE_YEARS } from '@/lib/dateSchemas';
import { useToday } from '@/lib/useToday';
import { DateField, type TextFieldProps } from '@/ui';
import type { CalculatorForm } from '../useCalculatorForm';

type DateName = 'birthDate' | 'entryDate';

const DATE_TEXT_LENGTH = 'DD.MM.YYYY'.length;
const PICKER_INITIAL_AGE_YEARS = 30;

/** Window widths at a font scale of 1. */
const MIN_WIDTH_FOR_ROW = 350;
const MIN_WIDTH_FOR_FULL_LABEL = 390;

/** Lets the text use the calendar button's padding, without which it is clipped in a row. */
const INPUT_STYLE = { marginRight: -10 };

export function DateFields({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const entryDateRef = useRef<TextInput>(null);
  const [focusedName, setFocusedName] = useState<DateName | null>(null);
  const isRow = width / fontScale >= MIN_WIDTH_FOR_ROW;
  const isNarrow = isRow && width / fontScale < MIN_WIDTH_FOR_FULL_LABEL;
  const { birthDate } = form.input;

  function getFieldProps(name: DateName): TextFieldProps {
    const { errorCode } = form.fields[name];
    const isIncomplete = focusedName === name && form.texts[name].length < DATE_TEXT_LENGTH;
    return {
      label: t(`calculator.form.${name}`),
      accessibilityLabel: t(`calculator.form.${name}`),
      value: form.texts[name],
      error: errorCode && !isIncomplete ? t(`dateErrors.${name}.${errorCode}`) : undefined,
      className: isRow ? 'flex-1' : undefined,
      style: INPUT_STYLE,
      onChangeText: (text) => form.updateForm({ [name]: text }),
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName(null),
      ...(isNarrow && { placeholder: t('calculator.form.narrowDatePlaceholder') }),
    };
  }

  return (
    <View className={isRow ? 'flex-row gap-2' : 'gap-3'}>
      <DateField
        {...getFieldProps('birthDate')}
        autoComplete="birthdate-full"
        initialDate={addCalendarYears(today, -PICKER_INITIAL_AGE_YEARS)}
        maximumDate={addCalendarYears(today, -MIN_AGE_YEARS)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => entryDateRef.current?.focus()}
      />
      <DateField
        {...getFieldProps('entryDate')}
        {...(isNarrow && { label: t('calculator.form.entryDateShort') })}
        ref={entryDateRef}
        minimumDate={birthDate === null ? undefined : addCalendarYears(birthDate, MIN_AGE_YEARS)}
        maximumDate={today}
        returnKeyType="done"
      />
    </View>
  );
}
