import { createBirthDateSchema, createEntryDateSchema } from './dateSchemas';

const TODAY = '2027-01-08';

function getErrorCodes(schema, text) {
  return schema.safeParse(text).error?.issues.map((issue) => issue.message);
}

describe('birth date', () => {
  const schema = createBirthDateSchema(TODAY);

  test('accepts a person who turns 18 today', () => {
    expect(schema.parse('08.01.2009')).toBe('2009-01-08');
  });

  test.each([
    [' ', 'required'],
    ['31.02.1996', 'invalid_format'],
    ['09.01.2027', 'in_future'],
    ['09.01.2009', 'out_of_range'],
    ['15.06.1096', 'out_of_range'],
  ])('reports %j as %s', (text, code) => {
    expect(getErrorCodes(schema, text)).toEqual([code]);
  });
});

describe('entry date', () => {
  const schema = createEntryDateSchema(TODAY, '1996-06-15');

  test.each([
    ['the 18th birthday', '15.06.2014', '2014-06-15'],
    ['today', '08.01.2027', '2027-01-08'],
  ])('accepts %s', (_name, text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  test.each([
    ['09.01.2027', 'in_future'],
    ['14.06.2014', 'out_of_range'],
  ])('reports %j as %s', (text, code) => {
    expect(getErrorCodes(schema, text)).toEqual([code]);
  });

  test('has no lower limit without a birth date', () => {
    expect(createEntryDateSchema(TODAY, null).parse('14.06.2014')).toBe('2014-06-14');
  });
});
