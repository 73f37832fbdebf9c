import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Screen readers skip the bar, because the text beside it states the same `fraction`. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-outline">
      <View className="h-full rounded-full bg-primary" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
