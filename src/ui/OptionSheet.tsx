import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View accessibilityRole="radiogroup" className="-mx-4">
        {options.map(({ value, label, description }) => (
          <RadioRow
            key={String(value)}
            label={label}
            description={description}
            selected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
