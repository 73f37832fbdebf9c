// A map style whose every tile shows the same invented district.
import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

type Point = [number, number];

const EXTENT = 4096;
const SEGMENT_COUNT = 64;

const LIGHT_COLORS = { land: '#ECECE6', parks: '#D3E7C5', river: '#B9D7F0', streets: '#FFFFFF' };
const DARK_COLORS = { land: '#24262B', parks: '#22352A', river: '#1B2F47', streets: '#383B42' };

/** Returns a wave that crosses the tile from west to east and continues in the next tile. */
function createWave(y: number, amplitude: number): Point[] {
  return Array.from({ length: SEGMENT_COUNT + 5 }, (_, index) => {
    const fraction = (index - 2) / SEGMENT_COUNT;
    return [fraction * EXTENT, Math.round(y + amplitude * Math.sin(2 * Math.PI * fraction))];
  });
}

function createStreetGrid(offsets: number[]): Point[][] {
  const streets = offsets.map((offset) => createWave(offset, -90));
  return [...streets, ...streets.map((street) => street.map(([x, y]): Point => [y, x]))];
}

function createPark(x: number, y: number, size: number): Point[] {
  return [
    [x, y],
    [x + size, y - 60],
    [x + size + 80, y + size],
    [x + 140, y + size + 40],
    [x, y],
  ];
}

function createLayer(type: 'line' | 'polygon', geometry: Point[][]): { features: Feature[] } {
  return { features: [{ type: type === 'line' ? 2 : 3, tags: {}, geometry }] };
}

export function createTile(): Buffer {
  const layers = {
    parks: createLayer('polygon', [createPark(2650, 520, 820), createPark(480, 900, 460)]),
    river: createLayer('line', [createWave(2700, 620)]),
    streets: createLayer('line', createStreetGrid([850, 1400, 1950, 2950, 3500, 3950])),
    avenues: createLayer('line', createStreetGrid([350, 2450])),
  };
  return Buffer.from(fromGeojsonVt(layers, { version: 2, extent: EXTENT }));
}

function createLineLayer(id: string, color: string, width: number): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'district',
    'source-layer': id,
    paint: { 'line-color': color, 'line-width': width },
  };
}

export function createStyle(isDark: boolean): StyleSpecification {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    version: 8,
    sources: {
      district: { type: 'vector', tiles: ['https://api.mapbox.com/v4/district/{z}/{x}/{y}.pbf'] },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      {
        id: 'parks',
        type: 'fill',
        source: 'district',
        'source-layer': 'parks',
        paint: { 'fill-color': colors.parks },
      },
      createLineLayer('streets', colors.streets, 2),
      createLineLayer('river', colors.river, 30),
      createLineLayer('avenues', colors.streets, 6),
    ],
  };
}
