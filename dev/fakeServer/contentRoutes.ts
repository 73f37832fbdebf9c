import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Schemas } from '@/api';
import { DEV_DIRECTORY } from '../paths';
import {
  createJsonResponse,
  createProblemResponse,
  createRecordResponse,
  type FakeResponse,
} from './responses';
import type { Route, RouteContext } from './route';

/** A photo's id is the name of a demo render, such as `complex-01-1`. */
function getPhoto({ params }: RouteContext): FakeResponse {
  const filePath = path.join(DEV_DIRECTORY, 'demo', 'renders', `${params.id}.webp`);
  if (!existsSync(filePath)) return createProblemResponse(404, 'not_found');
  return { status: 200, contentType: 'image/webp', body: readFileSync(filePath) };
}

function createLookupRoute(kind: Schemas['StatusLookup']['kind']): Route {
  return {
    method: 'GET',
    path: `/lookups/${kind}/{number}`,
    handle: ({ data, params }) =>
      createRecordResponse(
        data.lookups.find((lookup) => lookup.kind === kind && lookup.number === params.number),
      ),
  };
}

export const contentRoutes: Route[] = [
  { method: 'GET', path: '/regions', handle: ({ data }) => createJsonResponse(data.regions) },
  { method: 'GET', path: '/properties', handle: ({ data }) => createJsonResponse(data.properties) },
  {
    method: 'GET',
    path: '/properties/{id}',
    handle: ({ data, params }) =>
      createRecordResponse(data.properties.find(({ id }) => id === params.id)),
  },
  {
    method: 'GET',
    path: '/bank-offers',
    handle: ({ data }) => createJsonResponse(data.bankOffers),
  },
  {
    method: 'GET',
    path: '/scheme-params',
    handle: ({ data }) => createRecordResponse(data.schemeParams),
  },
  {
    method: 'GET',
    path: '/association',
    handle: ({ data }) => createJsonResponse(data.association),
  },
  { method: 'GET', path: '/news', handle: ({ data }) => createJsonResponse(data.news) },
  {
    method: 'GET',
    path: '/news/{id}',
    handle: ({ data, params }) =>
      createRecordResponse(data.news.find(({ id }) => id === params.id)),
  },
  { method: 'GET', path: '/photos/{id}', handle: getPhoto },
  { method: 'GET', path: '/photos/{id}/card', handle: getPhoto },
  createLookupRoute('agreement'),
  createLookupRoute('certificate'),
];
