import type { TimelineStep } from '@/ui';
import type { LookupKind } from './queries';

export const USUAL_STATES = {
  agreement: ['received', 'in_review', 'signed', 'paid'],
  certificate: ['received', 'processing', 'signed', 'dispatched'],
} as const;

/** The sequences that include the one state in which the participant has to act. */
const INTERRUPTED_STATES = {
  agreement: ['received', 'in_review', 'returned', 'signed', 'paid'],
  certificate: ['received', 'processing', 'signed', 'expired'],
} as const;

type StepState = (typeof USUAL_STATES | typeof INTERRUPTED_STATES)[LookupKind][number];

interface LookupStep {
  state: StepState;
  status: TimelineStep['status'];
}

interface LookupProgress {
  status: 'current' | 'attention' | 'done';
  /** Empty for a state that this release does not know. */
  steps: LookupStep[];
}

export function getLookupProgress(kind: LookupKind, currentState: string): LookupProgress {
  const isUsual = USUAL_STATES[kind].some((state) => state === currentState);
  const states = isUsual ? USUAL_STATES[kind] : INTERRUPTED_STATES[kind];
  const currentIndex = states.findIndex((state) => state === currentState);
  if (currentIndex === -1) return { status: 'current', steps: [] };

  const usualStatus = currentIndex === states.length - 1 ? 'done' : 'current';
  const status = isUsual ? usualStatus : 'attention';
  const steps = states.map((state, index): LookupStep => {
    if (index === currentIndex) return { state, status };
    return { state, status: index < currentIndex ? 'done' : 'upcoming' };
  });
  return { status, steps };
}
