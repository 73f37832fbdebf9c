import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A horizontal rule that starts `inset` points from the leading edge. */
export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  return <View className="h-px bg-outline" style={{ marginLeft: inset }} />;
}
