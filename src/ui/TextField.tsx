import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countCodePoints } from '@/lib/text';
import { FieldFrame, getFieldBoxClassName, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { joinClassNames } from './joinClassNames';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'onChangeText'> & {
    value: string;
    onChangeText: (text: string) => void;
    /** Shows "length / counterLimit". Longer text is not truncated: validation reports it. */
    counterLimit?: number;
    clearable?: boolean;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  className,
  counterLimit,
  clearable = false,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { value, onChangeText, multiline } = inputProps;
  const counter =
    counterLimit === undefined ? undefined : `${countCodePoints(value.trim())} / ${counterLimit}`;
  const hasClearButton = clearable && value !== '';

  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter} className={className}>
      <View className={getFieldBoxClassName({ error, isFocused })}>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error || hint}
          textAlignVertical={multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={joinClassNames(
            'flex-1 self-stretch pl-3',
            multiline ? 'max-h-56 min-h-32 py-3' : 'py-2',
            !hasClearButton && !trailing && 'pr-3',
          )}
        />
        {hasClearButton && (
          <IconButton
            icon="close-circle"
            tone="onSurfaceSubtle"
            label={t('ui.clear')}
            onPress={() => onChangeText('')}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}
