import { useMemo } from 'react';
import { createPinIndex, findPinGroups, type MapPin, type PinGroup } from './pinGroups';
import type { Viewport } from './protocol';

/** Returns the groups around `viewport`. A drag reuses the index; another zoom rebuilds it. */
export function usePinGroups(pins: readonly MapPin[], viewport: Viewport | null): PinGroup[] {
  const zoom = viewport && Math.round(viewport.zoom);
  const index = useMemo(() => (zoom === null ? null : createPinIndex(pins, zoom)), [pins, zoom]);
  return useMemo(
    () => (index && viewport ? findPinGroups(index, viewport.bounds) : []),
    [index, viewport],
  );
}
