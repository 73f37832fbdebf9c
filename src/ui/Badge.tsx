import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { INTENT_STYLES, type Intent } from './intents';
import { joinClassNames } from './joinClassNames';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  intent?: Intent;
  icon?: IconName;
}

export function Badge({ label, intent = 'neutral', icon }: BadgeProps): ReactNode {
  const { containerClassName, tone } = INTENT_STYLES[intent];
  return (
    <View
      className={joinClassNames(
        'max-w-full shrink flex-row items-center gap-1 self-start rounded-control px-2.5 py-1',
        containerClassName,
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
