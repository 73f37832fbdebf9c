import type { ReactNode } from 'react';
import { Controller, useFormContext, useWatch, type ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MIN_LAWYER_TEXT_LENGTH,
  MIN_NAME_LENGTH,
} from '@/lib/fieldSchemas';
import { formatPhone } from '@/lib/phone';
import { Card, TextField } from '@/ui';
import type { RequestFormValues } from '../../requestFormSchema';
import type { Refusal } from '../../store/records';

type FieldName = 'name' | 'phone' | 'text';

export function RequestTextFields({ refusal }: { refusal: Refusal | null }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<RequestFormValues>();
  const type = useWatch({ control, name: 'type' });

  function getErrorMessage(
    name: FieldName,
    { error, isDirty, isTouched }: ControllerFieldState,
  ): string | undefined {
    if (refusal?.fieldErrors[name] && !isDirty) return t(`help.form.invalidValue.${name}`);
    // An incomplete name or phone is reported only after the user leaves the field.
    const isErrorVisible = isTouched || (name === 'text' && isDirty);
    if (error === undefined || !isErrorVisible) return undefined;
    if (name !== 'text') {
      return t(`help.form.errors.${name}`, { min: MIN_NAME_LENGTH, max: MAX_NAME_LENGTH });
    }
    return error.message === 'too_long'
      ? t('help.form.errors.longText', { max: MAX_TEXT_LENGTH })
      : t('help.form.errors.shortText', { min: MIN_LAWYER_TEXT_LENGTH });
  }

  return (
    <Card className="gap-3">
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('help.form.name')}
            placeholder={t('help.form.namePlaceholder')}
            value={field.value}
            error={getErrorMessage('name', fieldState)}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => setFocus('phone')}
            autoCapitalize="words"
            autoComplete="given-name"
            returnKeyType="next"
            submitBehavior="submit"
          />
        )}
      />
      <Controller
        control={control}
        name="phone"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('help.form.phone')}
            placeholder={t('help.form.phonePlaceholder')}
            value={field.value}
            error={getErrorMessage('phone', fieldState)}
            onChangeText={field.onChange}
            onBlur={() => {
              if (fieldState.isDirty) field.onChange(formatPhone(field.value));
              field.onBlur();
            }}
            onSubmitEditing={() => setFocus('text')}
            autoComplete="tel"
            keyboardType="phone-pad"
            returnKeyType="next"
            submitBehavior="submit"
          />
        )}
      />
      <Controller
        control={control}
        name="text"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(type === 'lawyer' ? 'help.form.question' : 'help.form.comment')}
            placeholder={t(`help.form.textPlaceholders.${type}`)}
            value={field.value}
            error={getErrorMessage('text', fieldState)}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            hint={t('help.form.secrecyHint')}
            counterLimit={MAX_TEXT_LENGTH}
            multiline
          />
        )}
      />
    </Card>
  );
}
