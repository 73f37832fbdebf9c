import validationCases from '../../server/tests/validation-cases.json';
import {
  allowBlank,
  certificateNumberSchema,
  lawyerTextSchema,
  nameSchema,
  participantNumberSchema,
  phoneSchema,
} from './fieldSchemas';

const SCHEMAS_BY_FIELD = {
  phone: phoneSchema,
  name: nameSchema,
  lawyerText: lawyerTextSchema,
  certificateNumber: certificateNumberSchema,
  participantNumber: participantNumberSchema,
};

function getOutcome(schema, input) {
  const { data, error } = schema.safeParse(input);
  return error ? { error: error.issues.map((issue) => issue.message).join() } : { expected: data };
}

describe.each(Object.entries(validationCases))('%s agrees with the server', (fieldName, cases) => {
  test.each(cases.map((testCase) => [testCase.input.slice(0, 30), testCase]))(
    'on %j',
    (_inputPrefix, { input, ...outcome }) => {
      expect(getOutcome(SCHEMAS_BY_FIELD[fieldName], input)).toEqual(outcome);
    },
  );
});

describe('allowBlank', () => {
  test('gives null for blank text', () => {
    expect(allowBlank(phoneSchema).parse('  ')).toBeNull();
  });

  test('keeps the error code of other text', () => {
    expect(getOutcome(allowBlank(phoneSchema), '916')).toEqual({ error: 'invalid_format' });
  });
});
