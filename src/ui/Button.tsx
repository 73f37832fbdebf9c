import type { ReactNode } from 'react';
import type { ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const VARIANT_STYLES = {
  primary: { containerClassName: 'bg-primary', tone: 'onPrimary' },
  secondary: { containerClassName: 'bg-primary-container', tone: 'onPrimaryContainer' },
  plain: { containerClassName: 'bg-transparent', tone: 'primary' },
  destructive: { containerClassName: 'bg-error-container', tone: 'error' },
} satisfies Record<string, { containerClassName: string; tone: ColorName }>;

export interface Action {
  label: string;
  onPress: () => void;
}

type ButtonProps = Action & {
  variant?: keyof typeof VARIANT_STYLES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  className,
}: ButtonProps): ReactNode {
  const { containerClassName, tone } = VARIANT_STYLES[variant];
  return (
    <SpringPressable
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={joinClassNames(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-3 py-2',
        containerClassName,
        disabled && 'opacity-45',
        className,
      )}
    >
      {loading ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </SpringPressable>
  );
}
