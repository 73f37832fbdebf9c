import { createProfileFormSchema, getProfileFormValues } from './profileForm';
import { profileRecord } from './profileRecord';

const PROFILE = {
  name: 'Алексей',
  phone: '79161234567',
  birthDate: '1996-06-15',
  entryDate: '2021-09-01',
  participantNumber: '00001111222233334444',
  certificateNumber: '2611-00012345',
  regionCode: 'RU-KDA',
  knownSavingsRub: 1_500_000,
  knownSavingsDate: '2026-05-01',
  isRepeatBuyer: true,
  isFamilyEligible: true,
};

function submitForm(profile, edits = {}) {
  const values = { ...getProfileFormValues(profile), ...edits };
  return createProfileFormSchema(values, profile, '2027-01-08').safeParse(values);
}

test.each([
  ['a full', PROFILE],
  ['an empty', profileRecord.defaultValue],
])('%s profile is unchanged by a save without edits', (_, profile) => {
  expect(submitForm(profile).data).toEqual(profile);
});

test('savings of zero are a value with the date of the edit', () => {
  expect(submitForm(PROFILE, { knownSavingsRub: '0' }).data).toMatchObject({
    knownSavingsRub: 0,
    knownSavingsDate: '2027-01-08',
  });
});

test('cleared savings lose their date', () => {
  expect(submitForm(PROFILE, { knownSavingsRub: '' }).data).toMatchObject({
    knownSavingsRub: null,
    knownSavingsDate: null,
  });
});

test('the entry date is checked against the edited birth date', () => {
  expect(submitForm(PROFILE, { birthDate: '15.06.2005' }).error.issues).toMatchObject([
    { path: ['entryDate'], message: 'out_of_range' },
  ]);
});
