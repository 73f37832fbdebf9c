import { useCallback } from 'react';
import { useServices } from '@/services';

type GetPhotoUrl = (path: string, rendition: 'card' | 'full') => string;

/** Returns a stable function that turns a photo path from the API into an absolute URL. */
export function usePhotoUrl(): GetPhotoUrl {
  const { apiUrl } = useServices().config;
  return useCallback(
    (path, rendition) => `${apiUrl}${path}${rendition === 'card' ? '/card' : ''}`,
    [apiUrl],
  );
}
