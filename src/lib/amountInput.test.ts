import { maskAmountInput, parseAmountInput } from './amountInput';

function typeText(keys) {
  return Array.from(keys).reduce((text, key) => maskAmountInput(text + key), '');
}

describe('parseAmountInput', () => {
  test.each([
    '5500000',
    '5 500 000',
    '5\u00A0500\u202F000\u2009₽',
    '5 500 000 руб.',
    '5 500 000 РУБЛЕЙ',
    '5500000р',
    '5.500.000',
    '5,500,000.00',
    '5.500.000,00',
    '5,5 млн ₽',
    '5 500 тыс. руб.',
  ])('parses %j', (text) => {
    expect(parseAmountInput(text)).toBe(5_500_000);
  });

  test('does not read an incomplete group of thousands as kopecks', () => {
    expect(parseAmountInput('4.850.00')).toBeNull();
  });

  test('rounds kopecks to whole rubles', () => {
    expect(parseAmountInput('5 500 000,50')).toBe(5_500_001);
  });

  test.each(['', '₽', '-500000', '5e6', '5,5,5', '$55000', '5500,000'])('rejects %j', (text) => {
    expect(parseAmountInput(text)).toBeNull();
  });
});

describe('maskAmountInput', () => {
  test('groups typed digits', () => {
    expect(typeText('4850000')).toBe('4\u00A0850\u00A0000');
  });

  test('keeps typed kopecks apart from rubles', () => {
    expect(typeText('5500000,50')).toBe('5\u00A0500\u00A0000,50');
  });

  test('removes a pasted currency', () => {
    expect(maskAmountInput('4850000 руб.')).toBe('4\u00A0850\u00A0000');
  });

  test('keeps the zeros while the first digit is being replaced', () => {
    expect(maskAmountInput('\u00A0000\u00A0000')).toBe('000\u00A0000');
  });
});
