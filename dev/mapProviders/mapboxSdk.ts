// Bundled and served in place of mapbox-gl.js: MapLibre has the same API and really renders.
import * as MapLibre from 'maplibre-gl';

declare const WORKER_SOURCE: string;

MapLibre.setWorkerUrl(URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })));

/** Resolves a `mapbox://` style to its HTTPS address, which MapLibre does not do. */
class MapboxMap extends MapLibre.Map {
  constructor({
    style,
    accessToken,
    ...options
  }: MapLibre.MapOptions & { style: string; accessToken: string }) {
    const styleUrl = style.replace('mapbox://styles/', 'https://api.mapbox.com/styles/v1/');
    super({ ...options, style: `${styleUrl}?access_token=${accessToken}` });
  }
}

Object.assign(window, { mapboxgl: { ...MapLibre, Map: MapboxMap } });
