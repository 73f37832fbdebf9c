import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addCalendarYears } from '@/lib/calendarDate';
import { MIN_AGE_YEARS, type DateErrorCode } from '@/lib/dateSchemas';
import { formatRubles } from '@/lib/numberFormat';
import { useToday } from '@/lib/useToday';
import { Card, DateField, MoneyField, SwitchRow } from '@/ui';
import { getInputProps } from '../getInputProps';
import { MAX_KNOWN_SAVINGS_RUB } from '../profileForm';
import type { ProfileFieldsProps } from './ContactFields';

export function SchemeFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const maximumDates = { birthDate: addCalendarYears(today, -MIN_AGE_YEARS), entryDate: today };

  return (
    <Card className="gap-3">
      {(['birthDate', 'entryDate'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <DateField
              {...getInputProps(field)}
              label={t(`profile.${name}`)}
              error={error && t(`dateErrors.${name}.${error.message as DateErrorCode}`)}
              maximumDate={maximumDates[name]}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        name="knownSavingsRub"
        render={({ field, fieldState: { error } }) => (
          <MoneyField
            {...getInputProps(field)}
            label={t('profile.knownSavings.label')}
            hint={t('profile.knownSavings.hint')}
            error={
              error &&
              t('profile.knownSavings.invalid', { max: formatRubles(MAX_KNOWN_SAVINGS_RUB) })
            }
          />
        )}
      />
      {(['isRepeatBuyer', 'isFamilyEligible'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow label={t(`profile.${name}`)} value={field.value} onChange={field.onChange} />
          )}
        />
      ))}
    </Card>
  );
}
