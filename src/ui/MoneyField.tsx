import type { ReactNode } from 'react';
import { maskAmountInput } from '@/lib/amountInput';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

type MoneyFieldProps = Omit<TextFieldProps, 'trailing' | 'variant'> & { large?: boolean };

/** An amount in rubles with grouped digits. `value` is the text; parse it with `parseAmountInput`. */
export function MoneyField({
  large = false,
  onChangeText,
  ...fieldProps
}: MoneyFieldProps): ReactNode {
  const variant = large ? 'title' : 'body';
  return (
    <TextField
      keyboardType="number-pad"
      {...fieldProps}
      variant={variant}
      onChangeText={(text) => onChangeText(maskAmountInput(text))}
      trailing={
        <Text variant={variant} tone="onSurfaceSubtle" aria-hidden className="pl-1 pr-3">
          ₽
        </Text>
      }
    />
  );
}
