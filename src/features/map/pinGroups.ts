import Supercluster from 'supercluster';
import { calculateBounds } from './camera';
import type { Bounds, Coordinates } from './protocol';

/** About the width of a price pin, so that pins do not overlap. */
const CLUSTER_RADIUS_PX = 72;

/** About 30 m of latitude. */
const SHARED_POSITION_DEGREES = 0.0003;

export interface MapPin extends Coordinates {
  id: string;
  /** The text on the pin. */
  label: string;
  /** What screen readers announce before `label`. */
  title: string;
}

/** The pins that one marker stands for. */
export interface PinGroup extends Coordinates {
  id: string;
  pins: MapPin[];
}

type PinIndex = Supercluster<{ pin: MapPin }, object>;

/** Clusters `pins` at the integer `zoom` only: indexing every zoom takes several times longer. */
export function createPinIndex(pins: readonly MapPin[], zoom: number): PinIndex {
  const level = Math.max(zoom, 0);
  const index: PinIndex = new Supercluster({
    minZoom: level,
    maxZoom: level,
    radius: CLUSTER_RADIUS_PX,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
      properties: { pin },
    })),
  );
}

/** Covers one more screen on each side of `bounds`, so that a drag reveals no empty area. */
export function findPinGroups(index: PinIndex, { west, south, east, north }: Bounds): PinGroup[] {
  const width = east - west;
  const height = north - south;
  const features = index.getClusters(
    [west - width, south - height, east + width, north + height],
    index.options.maxZoom,
  );

  return features.map(({ geometry, properties }) => {
    if ('pin' in properties) {
      const { pin } = properties;
      return { id: `pin:${pin.id}`, lat: pin.lat, lon: pin.lon, pins: [pin] };
    }
    const [lon, lat] = geometry.coordinates as [number, number];
    const pins = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.pin);
    return { id: `cluster:${properties.cluster_id}`, lat, lon, pins };
  });
}

/** Whether the group's pins are too close for zooming in to help. True for a single pin. */
export function hasSharedPosition({ pins }: PinGroup): boolean {
  const { west, south, east, north } = calculateBounds(pins);
  return Math.max(east - west, north - south) < SHARED_POSITION_DEGREES;
}
