import { formatParticipantNumber } from './lookupNumber';

test('formatParticipantNumber groups digits by four', () => {
  expect(formatParticipantNumber('00001111222233334444')).toBe('0000 1111 2222 3333 4444');
});
