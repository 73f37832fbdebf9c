import type { Bounds, CameraTarget, Coordinates } from './protocol';

/** Shows about 25 km, so that a position rounded to 0.1° keeps the real one in view. */
const CITY_ZOOM = 9;

/** Keeps the streets around a single pin in view. */
const PIN_MARGIN_DEGREES = 0.005;

const EUROPEAN_RUSSIA_BOUNDS: Bounds = { west: 28, south: 43, east: 62, north: 62 };

export function getCityTarget({ lat, lon }: Coordinates): CameraTarget {
  return { center: { lat, lon }, zoom: CITY_ZOOM };
}

/** Shows every pin; without pins, the region's center. */
export function getOverviewTarget(
  pins: readonly Coordinates[],
  regionCenter: Coordinates | null,
): CameraTarget {
  if (pins.length > 0) return { bounds: calculateBounds(pins, PIN_MARGIN_DEGREES) };
  return regionCenter === null ? { bounds: EUROPEAN_RUSSIA_BOUNDS } : getCityTarget(regionCenter);
}

export function calculateBounds(pins: readonly Coordinates[], marginDegrees = 0): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of pins) {
    bounds.west = Math.min(bounds.west, lon - marginDegrees);
    bounds.south = Math.min(bounds.south, lat - marginDegrees);
    bounds.east = Math.max(bounds.east, lon + marginDegrees);
    bounds.north = Math.max(bounds.north, lat + marginDegrees);
  }
  return bounds;
}
