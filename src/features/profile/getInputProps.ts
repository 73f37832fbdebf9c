import type { ControllerRenderProps } from 'react-hook-form';
import type { TextFieldProps } from '@/ui';

type TextController = Pick<ControllerRenderProps, 'ref' | 'onChange' | 'onBlur'> & {
  value: string;
};

/** Connects a text field to its form controller. `ref` lets the form focus an invalid field. */
export function getInputProps({
  ref,
  value,
  onChange,
  onBlur,
}: TextController): Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur'> {
  return { ref, value, onChangeText: onChange, onBlur };
}
