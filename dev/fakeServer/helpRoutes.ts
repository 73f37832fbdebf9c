import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/api';
import { isClosable, isDeletable, isEnded } from '../../src/features/help/requestRules';
import { buildAttachment, buildHelpRequest, PDF_CONTENT } from './helpBuilders';
import { createJsonResponse, createProblemResponse, type FakeResponse } from './responses';
import type { Route, RouteContext } from './route';

type HelpRequest = Schemas['HelpRequest'];

const FIRST_NUMBER = 1001;
const ATTACHMENT_PATH = '/help-requests/{id}/attachments/{attachmentId}';
const EMPTY_RESPONSE: FakeResponse = { status: 204, contentType: 'text/plain', body: '' };
const PDF_RESPONSE: FakeResponse = {
  status: 200,
  contentType: 'application/pdf',
  body: PDF_CONTENT,
};

/** Creates a handler that answers 404 unless the path names a stored request. */
function createRequestHandler(
  handle: (request: HelpRequest, context: RouteContext) => FakeResponse,
): Route['handle'] {
  return (context) => {
    const request = context.data.helpRequests.find(({ id }) => id === context.params.id);
    return request ? handle(request, context) : createProblemResponse(404, 'not_found');
  };
}

function createRequest({ data, body }: RouteContext): FakeResponse {
  const {
    id,
    type,
    name,
    phone,
    text,
    propertyId = null,
  }: Schemas['NewHelpRequest'] = JSON.parse(body.toString());
  const stored = data.helpRequests.find((request) => request.id === id);
  if (stored) return createJsonResponse(stored);

  const property = data.properties.find((candidate) => candidate.id === propertyId);
  if (propertyId !== null && !property) {
    return createProblemResponse(422, 'validation_failed', { propertyId: 'not_found' });
  }
  const request = buildHelpRequest({
    id: id ?? randomUUID(),
    number: FIRST_NUMBER + data.helpRequests.length,
    type,
    name,
    phone,
    text: text ?? '',
    propertyId,
    propertyName: property?.name ?? null,
    createdAt: new Date().toISOString(),
  });
  data.helpRequests = [request, ...data.helpRequests];
  return createJsonResponse(request, 201);
}

function updateRequest(
  { data }: RouteContext,
  request: HelpRequest,
  changes: Partial<HelpRequest>,
): HelpRequest {
  const updated = { ...request, ...changes, updatedAt: new Date().toISOString() };
  data.helpRequests = [updated, ...data.helpRequests.filter((other) => other !== request)];
  return updated;
}

function closeRequest(request: HelpRequest, context: RouteContext): FakeResponse {
  if (request.state === 'closed') return createJsonResponse(request);
  if (!isClosable(request.state)) return createProblemResponse(409, 'invalid_transition');
  const change = { state: 'closed', at: new Date().toISOString() } as const;
  const stateHistory = [...request.stateHistory, change];
  return createJsonResponse(updateRequest(context, request, { state: 'closed', stateHistory }));
}

function deleteRequest(request: HelpRequest, { data }: RouteContext): FakeResponse {
  if (!isDeletable(request.state)) return createProblemResponse(409, 'invalid_transition');
  data.helpRequests = data.helpRequests.filter((other) => other !== request);
  return EMPTY_RESPONSE;
}

function createReply(request: HelpRequest, context: RouteContext): FakeResponse {
  const { id, text, attachments }: Schemas['NewReply'] = JSON.parse(context.body.toString());
  if (request.replies.some((reply) => reply.id === id)) return createJsonResponse(request);
  if (isEnded(request.state)) return createProblemResponse(409, 'request_ended');
  const reply: Schemas['Reply'] = {
    id: id ?? randomUUID(),
    author: 'user',
    text: text ?? '',
    at: new Date().toISOString(),
    attachments: attachments?.map((attachment) => buildAttachment(attachment)) ?? [],
  };
  const replies = [...request.replies, reply];
  return createJsonResponse(updateRequest(context, request, { replies }), 201);
}

/** Every device sees the same requests. There is no live socket, so the app polls. */
export const helpRoutes: Route[] = [
  {
    method: 'GET',
    path: '/help-requests',
    handle: ({ data }) => createJsonResponse(data.helpRequests),
  },
  { method: 'POST', path: '/help-requests', handle: createRequest },
  { method: 'DELETE', path: '/help-requests/{id}', handle: createRequestHandler(deleteRequest) },
  { method: 'POST', path: '/help-requests/{id}/close', handle: createRequestHandler(closeRequest) },
  {
    method: 'POST',
    path: '/help-requests/{id}/replies',
    handle: createRequestHandler(createReply),
  },
  { method: 'PUT', path: ATTACHMENT_PATH, handle: createRequestHandler(() => EMPTY_RESPONSE) },
  { method: 'GET', path: ATTACHMENT_PATH, handle: createRequestHandler(() => PDF_RESPONSE) },
];
