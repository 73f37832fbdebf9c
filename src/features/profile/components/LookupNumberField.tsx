import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MAX_LOOKUP_NUMBER_LENGTH, MIN_LOOKUP_NUMBER_LENGTH } from '@/lib/fieldSchemas';
import { TextField, type TextFieldProps } from '@/ui';
import { LOOKUP_NUMBER_FORMATS, type LookupNumberName } from '../lookupNumberFormats';

/** The window width, at a font scale of 1, in which 20 digits fit beside the clear button. */
const MIN_WIDTH_FOR_CLEAR_BUTTON = 330;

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
  const { width, fontScale } = useWindowDimensions();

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
      clearable={width / fontScale >= MIN_WIDTH_FOR_CLEAR_BUTTON}
      {...fieldProps}
    />
  );
}
