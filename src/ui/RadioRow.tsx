import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from '@/native/haptics';
import { Icon } from './Icon';
import { Text } from './Text';

interface RadioRowProps {
  label: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
  count?: number;
  /** Replaces the visible `label`; screen readers still announce `label`. */
  children?: ReactNode;
}

export function RadioRow({
  label,
  description,
  selected,
  onPress,
  count,
  children,
}: RadioRowProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-valuetext={count?.toString()}
      aria-checked={selected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        tone={selected ? 'primary' : 'onSurfaceSubtle'}
      />
      <View className="flex-1">
        {children ?? <Text weight={selected ? 'medium' : 'regular'}>{label}</Text>}
        {description !== undefined && (
          <Text variant="label" tone="onSurfaceSubtle">
            {description}
          </Text>
        )}
      </View>
      {count !== undefined && (
        <Text variant="label" tone="onSurfaceSubtle">
          {count}
        </Text>
      )}
    </Pressable>
  );
}
