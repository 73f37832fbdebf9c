import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { joinClassNames } from './joinClassNames';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string;
  className?: string;
}

type FieldFrameProps = FieldProps & { counter?: string; children: ReactNode };

/** The label above a form control, and the hint, error and counter below it. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  className,
  children,
}: FieldFrameProps): ReactNode {
  const message = error || hint;
  return (
    <View className={joinClassNames('gap-1', className)}>
      {/* The control has the same accessibility label, but TalkBack skips it once an input has text. */}
      <Text variant="label" tone="onSurfaceVariant" aria-hidden={Platform.OS !== 'android'}>
        {label}
      </Text>
      {children}
      {Boolean(message || counter) && (
        <View className="flex-row gap-3">
          <Text
            variant="caption"
            tone={error ? 'error' : 'onSurfaceSubtle'}
            accessibilityRole={error ? 'alert' : 'text'}
            accessibilityLiveRegion="polite"
            className="flex-1"
          >
            {message}
          </Text>
          {counter !== undefined && (
            <Text variant="caption" tone="onSurfaceSubtle" tabular>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export function getFieldBoxClassName({
  error,
  isFocused,
}: {
  error?: string;
  isFocused?: boolean;
}): string {
  const boxClassName = 'min-h-12 flex-row items-center rounded-control border bg-surface-variant';
  if (error) return `${boxClassName} border-error`;
  return `${boxClassName} ${isFocused ? 'border-primary' : 'border-outline'}`;
}
