import { addPickedFiles } from './fileSelection';

const createFiles = (count, sizeBytes = 1) => Array.from({ length: count }, () => ({ sizeBytes }));

test.each([
  [0, ['empty']],
  [10_485_760, []],
  [10_485_761, ['tooLarge']],
])('a file of %d bytes is rejected for %j', (sizeBytes, expectedReasons) => {
  const { rejectedFiles } = addPickedFiles([], createFiles(1, sizeBytes));

  expect(rejectedFiles.map(({ reason }) => reason)).toEqual(expectedReasons);
});

test('the eleventh file of a reply is rejected', () => {
  const { attachments, rejectedFiles } = addPickedFiles(createFiles(9), createFiles(2));

  expect(attachments).toHaveLength(10);
  expect(rejectedFiles).toMatchObject([{ reason: 'tooMany' }]);
});
