import { execFileSync } from 'node:child_process';
import vectors from '../../fixtures/calculator-vectors.json';

/** The maximum loans that the bank ПСБ published in October 2023 for a term of 300 months. */
const PUBLISHED_LOANS = [
  { ratePct: 5.6, maxLoanRub: 4_700_000 },
  { ratePct: 7.6, maxLoanRub: 3_920_000 },
];

function createPublishedInput(ratePct) {
  return {
    priceRub: 10_000_000,
    birthDate: '2003-06-15',
    entryDate: '2021-07-01',
    today: '2023-10-15',
    knownSavingsRub: null,
    offer: { ratePct, maxLoanRub: 10_000_000, minDownPct: 20, maxTermMonths: 300 },
    schemeParams: { annualContributionRub: 349_614, maxAgeYears: 45, minMembershipYears: 3 },
  };
}

function calculateInTimeZone(timeZone, inputs) {
  const scriptPath = require.resolve('./printMortgageResults');
  const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { ...process.env, TZ: timeZone },
    input: JSON.stringify(inputs),
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

describe.each([
  ['Europe/Kaliningrad', 2],
  ['Europe/Moscow', 3],
  ['Asia/Kamchatka', 12],
])('in %s', (timeZone, utcOffsetHours) => {
  test('calculateMortgage matches the vectors', () => {
    const inputs = vectors.map((vector) => vector.input);

    expect(calculateInTimeZone(timeZone, inputs)).toEqual({
      utcOffsetHours,
      results: vectors.map((vector) => vector.expected),
    });
  });

  test.each(PUBLISHED_LOANS)(
    'the maximum loan at a rate of $ratePct is within 0.5% of $maxLoanRub',
    ({ ratePct, maxLoanRub }) => {
      const [result] = calculateInTimeZone(timeZone, [createPublishedInput(ratePct)]).results;

      expect(Math.abs(result.maxLoanRub / maxLoanRub - 1)).toBeLessThan(0.005);
    },
  );
});
