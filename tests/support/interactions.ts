import { screen, userEvent } from 'expo-router/testing-library';

export async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
