import {
  formatArea,
  formatMillions,
  formatPercent,
  formatRubles,
  formatSignedRubles,
} from './numberFormat';

test.each([
  [0, '0\u00A0₽'],
  [999.5, '1\u00A0000\u00A0₽'],
  [100_000_000, '100\u00A0000\u00A0000\u00A0₽'],
])('formatRubles joins the parts of %d with no-break spaces', (amountRub, expected) => {
  expect(formatRubles(amountRub)).toBe(expected);
});

test.each([
  [47_003, '+47\u00A0003\u00A0₽'],
  [-500, '−500\u00A0₽'],
  [0, '0\u00A0₽'],
])('formatSignedRubles shows the sign of %d', (amountRub, expected) => {
  expect(formatSignedRubles(amountRub)).toBe(expected);
});

test.each([
  [4_850_000, '4,9\u00A0млн'],
  [12_000_000, '12\u00A0млн'],
])('formatMillions rounds %d to one decimal', (amountRub, expected) => {
  expect(formatMillions(amountRub)).toBe(expected);
});

test.each([
  [6, '6%'],
  [17.9, '17,9%'],
  [20.01, '20,01%'],
])('formatPercent formats %d without trailing zeros', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

test('formatArea uses a decimal comma', () => {
  expect(formatArea(26.42)).toBe('26,4\u00A0м²');
});
