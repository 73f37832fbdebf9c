import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/native/haptics';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type ChipProps = Action & {
  selected?: boolean;
  icon?: IconName;
  /** Adds a chevron: the chip opens a sheet. */
  expandable?: boolean;
  /** A longer label is truncated. */
  maxWidth?: number;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

/** A 36-point pill inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  expandable = false,
  maxWidth = 220,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const tone = selected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="py-1"
    >
      <View
        className={joinClassNames(
          'min-h-9 flex-row items-center gap-1 rounded-full border px-3',
          selected ? 'border-primary bg-primary-container' : 'border-outline bg-surface',
        )}
        style={{ maxWidth }}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant="label"
          weight={selected ? 'semibold' : 'regular'}
          tone={tone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {expandable && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </SpringPressable>
  );
}
