import { z } from 'zod/v3';
import { parseJson } from '@/lib/parseJson';

// Codes stay strings, because a newer server may send one that this release does not know.
const problemSchema = z.object({
  code: z.string(),
  fieldErrors: z.record(z.string(), z.string()).nullish(),
});

type Problem = z.infer<typeof problemSchema>;

/**
 * - `unreachable`: no complete response arrived, or something other than our server answered 2xx.
 * - `server`: a 5xx, or an error response without our problem code, such as a proxy's 404.
 * - `refused`: a 4xx from our server; `code` holds the reason.
 */
type ApiErrorKind = 'unreachable' | 'server' | 'refused';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;
  /** Field name to error code, for `validation_failed`. */
  readonly fieldErrors: Record<string, string>;

  constructor(kind: ApiErrorKind, status: number | null = null, problem: Problem | null = null) {
    super(`API request failed: kind=${kind}, status=${status}, code=${problem?.code ?? null}`);
    this.kind = kind;
    this.status = status;
    this.code = problem?.code ?? null;
    this.fieldErrors = problem?.fieldErrors ?? {};
  }

  /** Classifies a response whose `status` is not a success. */
  static fromResponse(status: number, body: string): ApiError {
    const problem = parseJson(body, problemSchema);
    return new ApiError(problem !== null && status < 500 ? 'refused' : 'server', status, problem);
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return this.kind !== 'refused' || this.status === 408 || this.status === 429;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
