import { STATUS_CODES } from 'node:http';
import type { Schemas } from '@/api';

export interface FakeResponse {
  status: number;
  contentType: string;
  body: string | Buffer;
}

export function createJsonResponse(body: unknown, status = 200): FakeResponse {
  return { status, contentType: 'application/json', body: JSON.stringify(body) };
}

export function createProblemResponse(
  status: number,
  code: Schemas['Problem']['code'],
  fieldErrors?: Schemas['Problem']['fieldErrors'],
): FakeResponse {
  const title = STATUS_CODES[status] ?? '';
  const problem: Schemas['Problem'] = { type: 'about:blank', title, status, code, fieldErrors };
  return { status, contentType: 'application/problem+json', body: JSON.stringify(problem) };
}

/** The record as JSON, or our server's 404 when there is none. */
export function createRecordResponse(record: object | null | undefined): FakeResponse {
  return record ? createJsonResponse(record) : createProblemResponse(404, 'not_found');
}

export function createHtmlResponse(status: number): FakeResponse {
  return { status, contentType: 'text/html', body: '<!doctype html><title>Proxy</title>' };
}
