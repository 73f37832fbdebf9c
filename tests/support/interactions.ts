import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library';

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of the field with `label` and leaves the field. */
export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  // Form validation is asynchronous.
  await act(async () => {});
}

export function turnSwitchOn(label: string) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
}
