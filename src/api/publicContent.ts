import { z } from 'zod/v3';
import { ApiError, hasErrorCode } from './ApiError';
import type { ApiClient } from './client';
import type { paths } from './schema';

const listShape = z.array(z.unknown());

/** The public resources, each with enough of its shape to tell it from another server's JSON. */
const SHAPES_BY_PATH = {
  '/association': z.object({ hotlinePhone: z.nullable(z.string()) }),
  '/bank-offers': listShape,
  '/news': listShape,
  '/properties': listShape,
  '/regions': listShape,
  '/scheme-params': z.object({ annualContributionRub: z.number() }),
};

export type PublicPath = keyof typeof SHAPES_BY_PATH;

export const PUBLIC_PATHS = Object.keys(SHAPES_BY_PATH) as PublicPath[];

/** Scheme parameters are `null` until the association publishes them. */
export type PublicBody<Path extends PublicPath> =
  | paths[Path]['get']['responses'][200]['content']['application/json']
  | (Path extends '/scheme-params' ? null : never);

export interface PublicContent {
  body: unknown;
  etag: string | null;
}

/** Downloads the resource at `path`, or returns `cached` when the server's copy is unchanged. */
export async function fetchPublicContent(
  api: ApiClient,
  path: PublicPath,
  cached: PublicContent | undefined,
): Promise<PublicContent> {
  try {
    const { data, response } = await api.GET(path, { headers: { 'If-None-Match': cached?.etag } });
    if (response.status === 304 && cached !== undefined) return cached;
    if (!SHAPES_BY_PATH[path].safeParse(data).success) {
      throw new ApiError('unreachable', response.status);
    }
    return { body: data, etag: response.headers.get('ETag') };
  } catch (error) {
    if (path === '/scheme-params' && hasErrorCode(error, 'not_found')) {
      return { body: null, etag: null };
    }
    throw error;
  }
}
