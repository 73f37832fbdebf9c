import Supercluster from 'supercluster';
import type { Coordinates, Viewport } from './protocol';

/** Pins that still overlap at this zoom, about 25 m apart, count as sharing coordinates. */
const MAX_CLUSTER_ZOOM = 17;

/** About the width of a price pin, so that pins do not overlap. */
const CLUSTER_RADIUS_PX = 72;

export interface MapPin extends Coordinates {
  id: string;
  /** The text on the pin. */
  label: string;
  /** What screen readers announce before `label`. */
  title: string;
}

/** One marker's content: pins to select, or a cluster that splits at `expansionZoom`. */
export type PinGroup = Coordinates & { id: string; pinCount: number } & (
    { pins: MapPin[] } | { expansionZoom: number }
  );

export type PinIndex = Supercluster<{ pin: MapPin }, object>;

export function createPinIndex(pins: readonly MapPin[]): PinIndex {
  const index: PinIndex = new Supercluster({
    maxZoom: MAX_CLUSTER_ZOOM,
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

/** Covers one more screen on each side of `viewport`, so that a drag reveals no empty area. */
export function findPinGroups(index: PinIndex, { bounds, zoom }: Viewport): PinGroup[] {
  const width = bounds.east - bounds.west;
  const height = bounds.north - bounds.south;
  const features = index.getClusters(
    [bounds.west - width, bounds.south - height, bounds.east + width, bounds.north + height],
    Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM),
  );

  return features.map(({ geometry, properties }) => {
    if ('pin' in properties) {
      const { pin } = properties;
      return { id: `pin:${pin.id}`, lat: pin.lat, lon: pin.lon, pinCount: 1, pins: [pin] };
    }
    const { cluster_id: clusterId, point_count: pinCount } = properties;
    const [lon, lat] = geometry.coordinates as [number, number];
    const group = { id: `cluster:${clusterId}`, lat, lon, pinCount };
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    if (expansionZoom <= MAX_CLUSTER_ZOOM) return { ...group, expansionZoom };
    const leaves = index.getLeaves(clusterId, Infinity);
    return { ...group, pins: leaves.map((leaf) => leaf.properties.pin) };
  });
}
