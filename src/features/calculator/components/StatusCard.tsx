import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, IconTile, Text, type Action, type IconName, type Intent } from '@/ui';

type StatusCardProps = {
  icon: IconName;
  intent?: Intent;
  title: string;
  message: string;
  action?: Action;
};

/** Takes the result's position and says why there is no result. */
export function StatusCard({ icon, intent, title, message, action }: StatusCardProps): ReactNode {
  return (
    <Card className="gap-4">
      <View aria-live="polite" className="flex-row items-start gap-3">
        <IconTile icon={icon} intent={intent} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" accessibilityRole="header">
            {title}
          </Text>
          <Text variant="label" tone="onSurfaceVariant">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} variant="secondary" />}
    </Card>
  );
}
