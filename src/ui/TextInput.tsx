import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const { colors } = useTheme();
  // `lineHeight` is omitted: it moves the text of a single-line input off center on iOS.
  const { fontSize, weight } = textVariants[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.onSurfaceSubtle}
      cursorColor={colors.primary}
      // The button above an iOS number pad, which React Native labels in English.
      inputAccessoryViewButtonLabel={t(inputProps.returnKeyType === 'next' ? 'ui.next' : 'ui.done')}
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
