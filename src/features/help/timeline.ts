import type { TimelineStep } from '@/ui';
import { isEnded, MAIN_STATES, parseRequestState, type DisplayState } from './requestRules';
import type { SentRequest } from './store/records';

export interface StateStep {
  state: DisplayState;
  status: TimelineStep['status'];
  at?: string;
}

const UPCOMING_STEPS = MAIN_STATES.map<StateStep>((state) => ({ state, status: 'upcoming' }));

export const QUEUED_STEPS: StateStep[] = [
  { state: 'queued', status: 'current' },
  ...UPCOMING_STEPS,
];

/** Returns the states that a request has been in, then those that it has yet to reach. */
export function listStateSteps({
  state,
  stateHistory,
}: Pick<SentRequest, 'state' | 'stateHistory'>): StateStep[] {
  const pastSteps = stateHistory.map<StateStep>((change, index) => ({
    state: parseRequestState(change.state),
    status: index === stateHistory.length - 1 ? getCurrentStatus(state) : 'done',
    at: change.at,
  }));
  if (isEnded(state) || parseRequestState(state) === 'unknown') return pastSteps;

  const pastStates = pastSteps.map((step) => step.state);
  return [...pastSteps, ...UPCOMING_STEPS.filter((step) => !pastStates.includes(step.state))];
}

function getCurrentStatus(state: string): StateStep['status'] {
  if (isEnded(state)) return 'done';
  return state === 'documents_needed' ? 'attention' : 'current';
}
