import { useEffect, useReducer, type Dispatch } from 'react';
import { REQUEST_TIMEOUT_MS } from '@/api';

/** Leaves Yandex the rest of `REQUEST_TIMEOUT_MS`. */
const MAPBOX_TIMEOUT_MS = 8_000;

interface FallbackState {
  provider: 'mapbox' | 'yandex';
  status: 'loading' | 'ready' | 'failed';
  /** Grows each time that loading starts again from Mapbox. */
  attemptNumber: number;
}

type FallbackAction = 'ready' | 'mapboxFailure' | 'yandexFailure' | 'retry';

function startAttempt(attemptNumber: number): FallbackState {
  return { provider: 'mapbox', status: 'loading', attemptNumber };
}

function reduceFallback(state: FallbackState, action: FallbackAction): FallbackState {
  if (action === 'ready') return { ...state, status: 'ready' };
  // A map that was ready fails when the system ends its process, which is no fault of the provider.
  if (action === 'retry' || state.status === 'ready') return startAttempt(state.attemptNumber + 1);
  return action === 'mapboxFailure'
    ? { ...state, provider: 'yandex' }
    : { ...state, status: 'failed' };
}

/** Selects the provider whose page to load: Mapbox first, then Yandex. */
export function useProviderFallback(): [FallbackState, Dispatch<FallbackAction>] {
  const [state, dispatch] = useReducer(reduceFallback, 1, startAttempt);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    const timers = [
      setTimeout(() => dispatch('mapboxFailure'), MAPBOX_TIMEOUT_MS),
      setTimeout(() => dispatch('yandexFailure'), REQUEST_TIMEOUT_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isLoading]);

  return [state, dispatch];
}
