export type { FakeData } from './data';
export { faults, type Fault } from './faults';
export { createJsonResponse, createProblemResponse } from './responses';
export { startFakeServer, type FakeServer } from './startFakeServer';
