import type { ReactNode } from 'react';
import type { ColorName } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type TextButtonProps = Action & {
  icon?: IconName;
  tone?: ColorName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
};

/** A link-like action with a full-height touch target. */
export function TextButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  accessibilityLabel = label,
  className,
}: TextButtonProps): ReactNode {
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={joinClassNames('min-h-11 flex-row items-center gap-1', className)}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </SpringPressable>
  );
}
