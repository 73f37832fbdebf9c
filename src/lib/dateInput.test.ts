import { formatDateInput, maskDateInput, parseDateInput } from './dateInput';

function typeText(keys) {
  return Array.from(keys).reduce((text, key) => maskDateInput(text + key, text), '');
}

describe('parseDateInput', () => {
  test.each([
    '05.06.1996',
    '5.6.1996',
    '05/06/1996',
    '05-06-1996',
    '05,06,1996',
    '05 06 1996',
    '05061996',
    '1996-06-05',
    '05.06.1996г.',
    '5 июня 1996 года',
    '5 ИЮН. 1996 г.',
    ' \u200E05.06.1996\n',
  ])('parses %j', (text) => {
    expect(parseDateInput(text)).toBe('1996-06-05');
  });

  test.each([
    ['9 мая 1996', '1996-05-09'],
    ['9 марта 1996', '1996-03-09'],
  ])('distinguishes the month in %j', (text, expected) => {
    expect(parseDateInput(text)).toBe(expected);
  });

  test.each(['', '05.06', '05.06.96', '31.02.1996', '06.13.1996', '.06.1996', 'вчера'])(
    'rejects %j',
    (text) => {
      expect(parseDateInput(text)).toBeNull();
    },
  );
});

test('formatDateInput puts the day first', () => {
  expect(formatDateInput('1996-06-05')).toBe('05.06.1996');
});

describe('maskDateInput', () => {
  test('inserts dots between typed digits', () => {
    expect(typeText('15061996')).toBe('15.06.1996');
  });

  test('does not duplicate typed dots', () => {
    expect(typeText('15.06.1996')).toBe('15.06.1996');
  });

  test('ignores a digit typed after the year', () => {
    expect(typeText('150619967')).toBe('15.06.1996');
  });

  test.each(['1996-06-15', '15 июня 1996 г.', '15/6/1996', '15061996'])(
    'rewrites the pasted date %j',
    (text) => {
      expect(maskDateInput(text, '')).toBe('15.06.1996');
    },
  );

  test.each(['1.06.1996', '15..1996', '155.06.1996', '15.06.19896', '15.06.', '15'])(
    'keeps the partly edited text %j',
    (text) => {
      expect(maskDateInput(text, '15.06.1996')).toBe(text);
    },
  );

  test.each([
    ['15.06.1996', '1506.1996'],
    ['1.06.1996', '106.1996'],
    ['15.6.1996', '15.61996'],
    ['15..1996', '15.1996'],
  ])('restores a dot deleted from %j', (previousText, text) => {
    expect(maskDateInput(text, previousText)).toBe(previousText);
  });

  test('lets Backspace delete a dot at the end', () => {
    expect(maskDateInput('15.06', '15.06.')).toBe('15.06');
  });

  test('keeps pasted text that is not a date, so that the field can report it', () => {
    expect(maskDateInput('15/06/96', '')).toBe('15/06/96');
  });
});
