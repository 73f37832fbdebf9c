import { getLookupProgress } from './lookupProgress';

test.each([
  ['certificate', 'received', ['current', 'upcoming', 'upcoming', 'upcoming']],
  ['certificate', 'signed', ['done', 'done', 'current', 'upcoming']],
  ['certificate', 'dispatched', ['done', 'done', 'done', 'done']],
  ['certificate', 'expired', ['done', 'done', 'done', 'attention']],
  ['agreement', 'in_review', ['done', 'current', 'upcoming', 'upcoming']],
  ['agreement', 'returned', ['done', 'done', 'attention', 'upcoming', 'upcoming']],
  ['agreement', 'paid', ['done', 'done', 'done', 'done']],
  ['agreement', 'state_of_a_newer_server', []],
])('the timeline of a %s in state %s is %j', (kind, state, expected) => {
  const { steps } = getLookupProgress(kind, state);

  expect(steps.map((step) => step.status)).toEqual(expected);
});
