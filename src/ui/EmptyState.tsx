import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Intent } from './intents';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  intent?: Intent;
  action?: Action;
  children?: ReactNode;
}

/** Says why there is no content and what to do next, centered in the free space of its parent. */
export function EmptyState({
  icon,
  title,
  message,
  intent,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 p-6">
      <IconTile icon={icon} intent={intent} large />
      <View className="max-w-80 gap-2">
        <Text variant="subtitle" accessibilityRole="header" className="text-center">
          {title}
        </Text>
        <Text tone="onSurfaceVariant" className="text-center">
          {message}
        </Text>
      </View>
      <View className="items-center gap-1">
        {action && <Button {...action} variant="secondary" className="px-7" />}
        {children}
      </View>
    </View>
  );
}
