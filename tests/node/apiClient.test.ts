import { createApiClient } from '@/api/client';
import { fetchPublicContent } from '@/api/publicContent';
import { createJsonResponse, createProblemResponse, faults } from '../../dev/fakeServer';
import { createFakeServer } from '../support/servers';

const DEVICE_ID = '0b6f7a52-6f0c-4d6b-9a57-3c1f0e1d2a44';

async function createClient(fault = {}) {
  const server = await createFakeServer();
  server.setFault('/', fault);
  return { server, api: createApiClient(server.url, DEVICE_ID) };
}

test('sends the device ID in a header', async () => {
  const { server, api } = await createClient();

  await api.GET('/news');

  expect(server.requests).toMatchObject([{ path: '/news', headers: { 'x-device-id': DEVICE_ID } }]);
});

test.each([
  ['offline', { kind: 'unreachable', code: null, isRetryable: true }],
  ['stall', { kind: 'unreachable', code: null, isRetryable: true }],
  ['captivePortal', { kind: 'unreachable', code: null, isRetryable: true }],
  ['proxyNotFound', { kind: 'server', code: null, isRetryable: true }],
  ['serverError', { kind: 'server', code: 'internal_error', isRetryable: true }],
  ['rateLimited', { kind: 'refused', code: 'rate_limited', isRetryable: true }],
  ['notFound', { kind: 'refused', code: 'not_found', isRetryable: false }],
])('classifies the fault %s', async (faultName, expected) => {
  const { api } = await createClient(faults[faultName]);

  const { kind, code, isRetryable } = await api.GET('/news').catch((error) => error);

  expect({ kind, code, isRetryable }).toEqual(expected);
});

test('exposes the field errors of a validation refusal', async () => {
  const response = createProblemResponse(422, 'validation_failed', { phone: 'invalid_format' });
  const { api } = await createClient({ response });

  await expect(api.GET('/news')).rejects.toHaveProperty('fieldErrors', { phone: 'invalid_format' });
});

test('revalidates cached content with its ETag and keeps it on 304', async () => {
  const { server, api } = await createClient({ response: createJsonResponse(null, 304) });
  const cached = { body: [], etag: '"v1"' };

  expect(await fetchPublicContent(api, '/news', cached)).toBe(cached);
  expect(server.requests[0].headers['if-none-match']).toBe('"v1"');
});

test("refuses another server's JSON in place of a list", async () => {
  const { api } = await createClient({ response: createJsonResponse({ balance: 0 }) });

  await expect(fetchPublicContent(api, '/news', undefined)).rejects.toHaveProperty(
    'kind',
    'unreachable',
  );
});

test('unpublished scheme parameters are a result rather than an error', async () => {
  const { api } = await createClient();

  expect(await fetchPublicContent(api, '/scheme-params', undefined)).toEqual({
    body: null,
    etag: null,
  });
});
