import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { FieldFrame, getFieldBoxClassName, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { joinClassNames } from './joinClassNames';
import { Text } from './Text';

type SelectFieldProps = FieldProps & {
  /** The display text of the selected option. */
  value: string | null | undefined;
  placeholder?: string;
  onPress: () => void;
};

/** A field that shows a selection; `onPress` opens the sheet that changes it. */
export function SelectField({
  value,
  placeholder,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const text = value || placeholder;
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={fieldProps.label}
        aria-valuetext={text}
        onPress={() => onPress()}
        className={joinClassNames(
          getFieldBoxClassName(fieldProps),
          'gap-2 px-3 py-2 active:opacity-70',
        )}
      >
        <Text tone={value ? 'onSurface' : 'onSurfaceSubtle'} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" size={18} tone="onSurfaceSubtle" />
      </Pressable>
    </FieldFrame>
  );
}
