import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, IconTile, Text, type Action, type IconName, type Intent } from '@/ui';

interface StatusCardProps {
  icon: IconName;
  intent?: Intent;
  title: string;
  message: string;
  action?: Action;
}

/** Says what the calculation or the catalog still needs, with the action that supplies it. */
export function StatusCard({ icon, intent, title, message, action }: StatusCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View aria-live="polite" className="gap-2">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} intent={intent} />
          <Text variant="subtitle" accessibilityRole="header" className="flex-1">
            {title}
          </Text>
        </View>
        <Text variant="label" tone="onSurfaceVariant">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="secondary" />}
    </Card>
  );
}
