import type { ReactNode } from 'react';
import type { ColorName } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { SpringPressable } from './SpringPressable';

const VARIANT_STYLES = {
  plain: { containerClassName: 'bg-transparent', tone: 'onSurface' },
  surface: { containerClassName: 'bg-surface', tone: 'onSurface' },
  tonal: { containerClassName: 'bg-primary-container', tone: 'onPrimaryContainer' },
  filled: { containerClassName: 'bg-primary', tone: 'onPrimary' },
} satisfies Record<string, { containerClassName: string; tone: ColorName }>;

type IconButtonProps = Action & {
  icon: IconName;
  variant?: keyof typeof VARIANT_STYLES;
  /** A `large` button has the height and corners of `Button`. */
  size?: 'regular' | 'large';
  /** Overrides the variant's icon color. */
  tone?: ColorName;
  disabled?: boolean;
  className?: string;
};

/** A button whose `label` only screen readers announce. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  tone,
  disabled = false,
  className,
}: IconButtonProps): ReactNode {
  const variantStyle = VARIANT_STYLES[variant];
  return (
    <SpringPressable
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      pressedScale={0.9}
      className={joinClassNames(
        'items-center justify-center',
        size === 'large' ? 'h-[52px] w-[52px] rounded-control' : 'h-11 w-11 rounded-full',
        variantStyle.containerClassName,
        disabled && 'opacity-45',
        className,
      )}
    >
      <Icon name={icon} tone={tone ?? variantStyle.tone} />
    </SpringPressable>
  );
}
