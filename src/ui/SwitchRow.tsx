import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/theme';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text aria-hidden>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="onSurfaceSubtle">
            {description}
          </Text>
        )}
      </View>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={10}
        thumbColor={colors.onBrand}
        trackColor={{ false: colors.onSurfaceSubtle, true: colors.primary }}
      />
    </View>
  );
}
