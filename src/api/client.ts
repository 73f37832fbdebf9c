import createClient, { type Client } from 'openapi-fetch';
import { ApiError } from './ApiError';
import type { paths } from './schema';

export type ApiClient = Client<paths>;

export const DEVICE_ID_HEADER = 'X-Device-Id';
export const REQUEST_TIMEOUT_MS = 15_000;
const EMPTY_BODY_STATUSES = [204, 304];

/** Creates the typed client. Every failed call rejects with an `ApiError`. */
export function createApiClient(apiUrl: string, deviceId: string): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: { [DEVICE_ID_HEADER]: deviceId },
    fetch: sendRequest,
  });
}

/** Resolves to the body of a call whose success response has one. */
export async function getResponseBody<Body>(
  call: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await call;
  if (data === undefined) throw new ApiError('unreachable', response.status);
  return data;
}

async function sendRequest(request: Request): Promise<Response> {
  const { response, body } = await fetchWithTimeout(request);
  const { status, headers } = response;
  if (EMPTY_BODY_STATUSES.includes(status)) return new Response(null, { status, headers });
  if (!response.ok) throw ApiError.fromResponse(status, body);
  // A captive portal answers any request with its own page and status 200.
  if (!headers.get('Content-Type')?.startsWith('application/json')) {
    throw new ApiError('unreachable', status);
  }
  return new Response(body, { status, headers });
}

/** The timeout covers the body, because restricted networks stall in the middle of a response. */
function fetchWithTimeout(request: Request): Promise<{ response: Response; body: string }> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    function failRequest(): void {
      reject(new ApiError('unreachable'));
      controller.abort();
    }
    const timer = setTimeout(failRequest, REQUEST_TIMEOUT_MS);

    fetch(request, { signal: controller.signal })
      .then(async (response) => resolve({ response, body: await response.text() }))
      .catch(failRequest)
      .finally(() => clearTimeout(timer));
  });
}
