import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PhotoLabelProps {
  text: string;
  icon?: IconName;
  /** The position on the photo. */
  className: string;
}

export function PhotoLabel({ text, icon, className }: PhotoLabelProps): ReactNode {
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute flex-row items-center gap-1 rounded-full bg-scrim px-2.5 py-1 ${className}`}
    >
      {icon && <Icon name={icon} size={14} tone="onBrand" />}
      <Text variant="caption" weight="semibold" tone="onBrand" tabular>
        {text}
      </Text>
    </View>
  );
}
