import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme';
import { Text } from './Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  valueTone?: ColorName;
  /** The color of a legend dot before the label, from `useTheme().colors`. */
  markerColor?: string;
}

export function KeyValueRow({ label, value, valueTone, markerColor }: KeyValueRowProps): ReactNode {
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${value}`}
      className="flex-row items-center gap-2"
    >
      {markerColor !== undefined && (
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: markerColor }} />
      )}
      <Text variant="label" tone="onSurfaceVariant" className="flex-1">
        {label}
      </Text>
      <Text weight="semibold" tone={valueTone} className="max-w-[65%] text-right">
        {value}
      </Text>
    </View>
  );
}
