import type { ReactNode } from 'react';
import { View } from 'react-native';
import { maxBarFontScale } from '@/theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <Text
        variant="headline"
        accessibilityRole="header"
        numberOfLines={1}
        maxFontSizeMultiplier={maxBarFontScale}
        className="flex-1"
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}
