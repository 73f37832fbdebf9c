import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from '@/native/haptics';
import { maxBarFontScale } from '@/theme';
import { joinClassNames } from './joinClassNames';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View accessibilityRole="radiogroup" className="flex-row rounded-full bg-segment-track px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="grow py-1 active:opacity-70"
          >
            <View
              className={joinClassNames(
                'min-h-9 items-center justify-center rounded-full px-3.5',
                isSelected ? 'bg-segment-thumb' : 'bg-segment-track',
              )}
            >
              <Text
                maxFontSizeMultiplier={maxBarFontScale}
                variant="label"
                weight={isSelected ? 'semibold' : 'regular'}
                tone={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
