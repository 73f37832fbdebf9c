import { formatPhone } from './phone';

test.each([
  ['79161234567', '+7 916 123-45-67'],
  ['88000000000', '8 800 000-00-00'],
  ['916 12', '916 12'],
])('formatPhone formats %j as %j', (text, expected) => {
  expect(formatPhone(text)).toBe(expected);
});
