import { listStateSteps } from './timeline';

function describeSteps(states) {
  const stateHistory = states.map((state) => ({ state, at: '2027-01-05T15:04:00Z' }));
  return listStateSteps({ state: states.at(-1), stateHistory }).map(
    (step) => `${step.state}:${step.status}`,
  );
}

test('a new request lists the states that it has yet to reach', () => {
  expect(describeSteps(['sent'])).toEqual([
    'sent:current',
    'in_review:upcoming',
    'in_progress:upcoming',
    'completed:upcoming',
  ]);
});

test('a request for documents needs attention', () => {
  expect(describeSteps(['sent', 'in_review', 'in_progress', 'documents_needed']).slice(3)).toEqual([
    'documents_needed:attention',
    'completed:upcoming',
  ]);
});

test('a state that is entered twice is listed twice', () => {
  expect(
    describeSteps(['sent', 'in_review', 'in_progress', 'documents_needed', 'in_progress']).slice(2),
  ).toEqual([
    'in_progress:done',
    'documents_needed:done',
    'in_progress:current',
    'completed:upcoming',
  ]);
});

test('a closed request has no upcoming states', () => {
  expect(describeSteps(['sent', 'closed'])).toEqual(['sent:done', 'closed:done']);
});

test('no states are predicted after an unknown one', () => {
  expect(describeSteps(['sent', 'escalated'])).toEqual(['sent:done', 'unknown:current']);
});
