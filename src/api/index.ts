import type { components } from './schema';

/** The API's entities, generated from server/openapi.json. */
export type Schemas = components['schemas'];

export { ApiError, hasErrorCode } from './ApiError';
export { DEVICE_ID_HEADER, getResponseBody, REQUEST_TIMEOUT_MS, type ApiClient } from './client';
export { OfflineBanner } from './components/OfflineBanner';
export { QueryContent } from './components/QueryContent';
export { RequestErrorState } from './components/RequestErrorState';
export { QueryProvider } from './QueryProvider';
export { PUBLIC_QUERY_SCOPE } from './queryPersistence';
export { useApi } from './useApi';
export { usePhotoUrl } from './usePhotoUrl';
export { usePublicQuery, useReloadPublicContent } from './usePublicQuery';
export { usePullToRefresh } from './usePullToRefresh';
