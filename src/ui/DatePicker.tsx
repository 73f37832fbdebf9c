import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { toCalendarDate, toLocalDate, type CalendarDate } from '@/lib/calendarDate';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** The system's date picker, open while mounted: a dialog on Android, wheels in a sheet on iOS. */
export function DatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  const pickerProps = {
    value: toLocalDate(date),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };

  // New callbacks would reset the open dialog to its first date, so the element is created once.
  const [androidDialog] = useState(() => (
    <DateTimePicker
      {...pickerProps}
      testID="date-picker"
      display="spinner"
      onValueChange={(_event, value) => onSelect(toCalendarDate(value))}
      onDismiss={onClose}
    />
  ));

  if (Platform.OS === 'android') return androidDialog;
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('ui.done')} onPress={() => onSelect(date)} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...pickerProps}
          testID="date-picker"
          display="spinner"
          locale="ru-RU"
          onValueChange={(_event, value) => setDate(toCalendarDate(value))}
        />
      </View>
    </Sheet>
  );
}
