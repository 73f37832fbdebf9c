import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Markdown } from './Markdown';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('a heading has the header role', () => {
  render(<Markdown source="## Сроки" />);

  expect(screen.getByRole('header', { name: 'Сроки' })).toBeOnTheScreen();
});

test.each([
  ['emphasis', '**шесть** _месяцев_', 'шесть месяцев'],
  ['a nested list', '- паспорт\n  - копия', '•паспорт•копия'],
  ['a list that starts at 3', '3. рапорт\n4. банк', '3.рапорт4.банк'],
  ['a table', '| Год | Взнос |\n|-|-|\n| 2026 | 411 185 |', 'ГодВзнос2026411 185'],
  ['a quotation', '> Важно', 'Важно'],
  ['an escape', '5 \\* 3', '5 * 3'],
  ['special characters', '"А" & Б < 5', '"А" & Б < 5'],
  ['HTML', '<b>жирный</b>', '<b>жирный</b>'],
  ['an image', '![План](https://example.org/plan.png)', 'План'],
])('the text of %s is complete', (_, source, expected) => {
  render(<Markdown source={source} />);

  expect(screen.root).toHaveTextContent(expected);
});

test('a web link opens its address', () => {
  render(<Markdown source="[Закон](https://example.org/law)" />);

  fireEvent.press(screen.getByRole('link', { name: 'Закон' }));

  expect(openURL).toHaveBeenCalledWith('https://example.org/law');
});

test('a link with another scheme is not pressable', () => {
  render(<Markdown source="[Закон](otherapp://law)" />);

  expect(screen.queryByRole('link')).toBeNull();
});
