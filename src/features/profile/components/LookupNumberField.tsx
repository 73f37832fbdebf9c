import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LOOKUP_NUMBER_LENGTH, MIN_LOOKUP_NUMBER_LENGTH } from '@/lib/fieldSchemas';
import { TextField, type TextFieldProps } from '@/ui';
import { LOOKUP_NUMBER_FORMATS, type LookupNumberName } from '../lookupNumberFormats';

type LookupNumberFieldProps = Omit<TextFieldProps, 'label' | 'hint' | 'error'> & {
  name: LookupNumberName;
  errorCode?: string;
};

export function LookupNumberField({
  name,
  errorCode,
  ...fieldProps
}: LookupNumberFieldProps): ReactNode {
  const { t } = useTranslation();

  function getErrorText(): string | undefined {
    if (errorCode === undefined) return undefined;
    if (errorCode === 'required' || errorCode === 'invalid_format') {
      return t(`profile.${name}.${errorCode}`);
    }
    return t(`profile.${name}.invalid_length`, {
      min: MIN_LOOKUP_NUMBER_LENGTH,
      max: MAX_LOOKUP_NUMBER_LENGTH,
    });
  }

  return (
    <TextField
      label={t(`profile.${name}.label`)}
      hint={t(`profile.${name}.hint`)}
      error={getErrorText()}
      keyboardType={LOOKUP_NUMBER_FORMATS[name].keyboardType}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      clearable
      {...fieldProps}
    />
  );
}
