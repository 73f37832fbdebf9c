import { createHtmlResponse, createProblemResponse, type FakeResponse } from './responses';

export interface Fault {
  delayMs?: number;
  /** Replaces the route's own response. */
  response?: FakeResponse;
  /** `stall` sends half of the body and keeps the connection open; `reset` sends nothing. */
  connection?: 'stall' | 'reset';
}

export const faults = {
  offline: { connection: 'reset' },
  stall: { connection: 'stall' },
  serverError: { response: createProblemResponse(500, 'internal_error') },
  notFound: { response: createProblemResponse(404, 'not_found') },
  rateLimited: { response: createProblemResponse(429, 'rate_limited') },
  proxyNotFound: { response: createHtmlResponse(404) },
  captivePortal: { response: createHtmlResponse(200) },
} satisfies Record<string, Fault>;
