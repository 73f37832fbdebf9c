import { router, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Returns a Back handler that opens `fallbackHref` when there is no history, as after a deep link. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallbackHref)),
    [fallbackHref],
  );
}
