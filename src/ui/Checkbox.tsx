import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from '@/native/haptics';
import { Icon } from './Icon';
import { joinClassNames } from './joinClassNames';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Replaces the visible `label`; screen readers still announce `label`. */
  children?: ReactNode;
  className?: string;
}

export function Checkbox({
  label,
  checked,
  onChange,
  children,
  className,
}: CheckboxProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      aria-checked={checked}
      onPress={() => {
        playSelectionHaptic();
        onChange(!checked);
      }}
      className={joinClassNames(
        'min-h-11 flex-row items-center gap-3 py-2 active:opacity-70',
        className,
      )}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={checked ? 'primary' : 'onSurfaceSubtle'}
      />
      <View className="flex-1">{children ?? <Text>{label}</Text>}</View>
    </Pressable>
  );
}
