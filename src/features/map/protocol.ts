// The messages between the app and a map page. The scripts in server/static/map use these types.
import { z } from 'zod/v3';
import { parseJson } from '@/lib/parseJson';

export interface Coordinates {
  lat: number;
  lon: number;
}

const boundsSchema = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});

/** At `zoom` 0 the world is 512 pixels wide. */
const viewportSchema = z.object({ bounds: boundsSchema, zoom: z.number() });

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pageLoaded') }),
  z.object({ type: z.literal('mapReady'), viewport: viewportSchema }),
  z.object({ type: z.literal('mapFailed') }),
  z.object({ type: z.literal('viewportChanged'), viewport: viewportSchema }),
  z.object({ type: z.literal('markerPressed'), markerId: z.string() }),
  z.object({ type: z.literal('mapPressed') }),
]);

export type Bounds = z.infer<typeof boundsSchema>;
export type Viewport = z.infer<typeof viewportSchema>;

/** A message from the page to the app. */
export type MapEvent = z.infer<typeof eventSchema>;

export type CameraTarget = { bounds: Bounds } | { center: Coordinates; zoom: number };

/** `bottomInset` is the height in pixels of the part of the map that the app covers. */
export type Camera = CameraTarget & { bottomInset: number };

export interface Marker extends Coordinates {
  id: string;
  kind: 'pin' | 'cluster';
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
}

export interface MapTheme {
  isDark: boolean;
  /** The app's color tokens, which become the page's CSS variables. */
  colors: Record<string, string>;
}

/** A message from the app to the page. */
export type MapCommand =
  | { type: 'createMap'; camera: Camera; theme: MapTheme }
  | { type: 'moveCamera'; camera: Camera }
  | { type: 'setMarkers'; markers: Marker[] };

/** Returns null when `message` is not a valid event: the provider's script can post messages too. */
export function parseMapEvent(message: string): MapEvent | null {
  return parseJson(message, eventSchema);
}
