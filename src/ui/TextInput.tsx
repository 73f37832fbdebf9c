import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { fontFamilies, textVariants, useTheme, type TextVariant } from '@/theme';

export type TextInputProps = NativeTextInputProps & {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
};

/** A borderless input in the app's font and colors. Its container draws the focus state. */
export function TextInput({ variant = 'body', style, ...inputProps }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  // `lineHeight` is omitted: it moves the text of a single-line input off center on iOS.
  const { fontSize, weight } = textVariants[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.onSurfaceSubtle}
      cursorColor={colors.primary}
      {...inputProps}
      style={[
        {
          fontSize,
          fontFamily: fontFamilies[weight],
          color: colors.onSurface,
          minWidth: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
    />
  );
}
