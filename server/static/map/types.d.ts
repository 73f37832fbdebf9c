import type * as MapLibre from 'maplibre-gl';
import type { Camera, Coordinates, Viewport } from '../../../src/features/map/protocol';

export type * from '../../../src/features/map/protocol';

export interface AdapterOptions {
  container: HTMLElement;
  camera: Camera;
  isDark: boolean;
  onMoveEnd: () => void;
  /** Called for a tap that is not on a marker. */
  onPress: () => void;
}

/** What the page needs from a provider's SDK. */
export interface MapAdapter {
  getViewport: () => Viewport;
  moveCamera: (camera: Camera) => void;
  /** Places `element`, which has no size, at `position`. Returns a function that removes it. */
  addMarker: (element: HTMLElement, position: Coordinates) => () => void;
}

/** Resolves once the map is usable, and rejects when the provider fails before that. */
export type CreateAdapter = (options: AdapterOptions) => Promise<MapAdapter>;

type MapboxOptions = MapLibre.MapOptions & {
  accessToken: string | undefined;
  language: string;
  performanceMetricsCollection: boolean;
  projection: 'mercator';
};

declare global {
  /** Mapbox GL JS is proprietary and not a dependency; MapLibre, its fork, supplies the types. */
  const mapboxgl: Pick<typeof MapLibre, 'AttributionControl' | 'Marker'> & {
    Map: new (options: MapboxOptions) => MapLibre.Map;
  };

  interface Window {
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
}
