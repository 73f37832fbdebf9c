import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getToday, type CalendarDate } from '@/lib/calendarDate';
import { formatDateInput, maskDateInput, parseDateInput } from '@/lib/dateInput';
import { DatePicker } from './DatePicker';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type DateFieldProps = Omit<TextFieldProps, 'trailing'> & {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** The date at which the picker opens while the field holds no valid date. Defaults to today. */
  initialDate?: CalendarDate;
};

/** A date that is typed as ДД.ММ.ГГГГ or picked. `value` is the text; parse it with `parseDateInput`. */
export function DateField({
  minimumDate,
  maximumDate,
  initialDate,
  onChangeText,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, value } = fieldProps;

  function getPickerDate(): CalendarDate {
    const date = parseDateInput(value) ?? initialDate ?? getToday();
    if (minimumDate && date < minimumDate) return minimumDate;
    return maximumDate && date > maximumDate ? maximumDate : date;
  }

  return (
    <>
      <TextField
        placeholder={t('ui.datePlaceholder')}
        keyboardType="number-pad"
        {...fieldProps}
        onChangeText={(text) => onChangeText(maskDateInput(text, value))}
        trailing={
          <IconButton
            icon="calendar-outline"
            tone="onSurfaceSubtle"
            label={t('ui.openCalendar', { label })}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={getPickerDate()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setIsPickerOpen(false);
            onChangeText(formatDateInput(date));
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
