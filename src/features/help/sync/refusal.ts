import { ApiError } from '@/api';
import type { Refusal } from '../store/records';

/** Returns the final answer of our own server. Rethrows any other `error`, so the task is retried. */
export function getRefusalOrThrow(error: unknown): Refusal {
  if (!(error instanceof ApiError) || error.isRetryable || error.code === null) throw error;
  return { code: error.code, fieldErrors: error.fieldErrors };
}
