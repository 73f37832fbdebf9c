import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { listenOnLoopback, type Listener } from '../listenOnLoopback';
import { contentRoutes } from './contentRoutes';
import { createEmptyData, type FakeData } from './data';
import type { Fault } from './faults';
import { helpRoutes } from './helpRoutes';
import { createProblemResponse, type FakeResponse } from './responses';
import { matchPath } from './route';

const ROUTES = [...contentRoutes, ...helpRoutes];

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Allow-Methods': '*',
};

interface RecordedRequest {
  method: string;
  /** With the query string, if there is one. */
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface FakeServer extends Listener {
  data: FakeData;
  requests: RecordedRequest[];
  /** Applies `fault` to every path that starts with `pathPrefix`; the newest match wins. */
  setFault: (pathPrefix: string, fault: Fault) => void;
  clearFaults: () => void;
}

/** Starts a server that returns fixed JSON and can be told to delay, fail or stall. */
export async function startFakeServer(initialData: Partial<FakeData> = {}): Promise<FakeServer> {
  const data = { ...createEmptyData(), ...initialData };
  const requests: RecordedRequest[] = [];
  const faultRules: { pathPrefix: string; fault: Fault }[] = [];

  async function handleRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const { method = '', url: path = '', headers } = incoming;
    if (method === 'OPTIONS') {
      outgoing.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const request = { method, path, headers, body: await buffer(incoming) };
    requests.push(request);

    const fault = faultRules.find((rule) => path.startsWith(rule.pathPrefix))?.fault ?? {};
    await delay(fault.delayMs ?? 0, undefined, { ref: false });
    if (fault.connection === 'reset') {
      outgoing.destroy();
      return;
    }
    const { status, contentType, body } = fault.response ?? routeRequest(request, data);
    outgoing.writeHead(status, { ...CORS_HEADERS, 'Content-Type': contentType });
    if (fault.connection === 'stall') outgoing.write(body.slice(0, body.length / 2));
    else outgoing.end(body);
  }

  const server = createServer((incoming, outgoing) => {
    handleRequest(incoming, outgoing).catch((error: Error) => outgoing.destroy(error));
  });
  return {
    ...(await listenOnLoopback(server)),
    data,
    requests,
    setFault: (pathPrefix, fault) => faultRules.unshift({ pathPrefix, fault }),
    clearFaults: () => faultRules.splice(0),
  };
}

function routeRequest({ method, path, body }: RecordedRequest, data: FakeData): FakeResponse {
  for (const route of ROUTES) {
    const params = route.method === method ? matchPath(route.path, path) : null;
    if (params) return route.handle({ data, params, body });
  }
  return createProblemResponse(404, 'route_not_found');
}
