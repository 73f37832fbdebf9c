/* global ymaps3 */
/** @import { YMapProps } from '@yandex/ymaps3-types' */
/** @import { Camera, CreateAdapter } from './types' */
import { FIT_PADDING_PX, MOVE_DURATION_MS, startMapPage } from './page.js';

/** At Yandex's zoom 0 the world is 256 pixels wide, half of the protocol's. */
const ZOOM_OFFSET = 1;

/** The SDK reports each frame of a move but not its end. */
const MOVE_END_DELAY_MS = 80;

/**
 * @param {Camera} camera
 * @param {number} duration
 * @returns {Pick<YMapProps, 'location' | 'margin'>}
 */
function convertCamera(camera, duration) {
  /** @type {YMapProps['margin']} */
  const margin = [
    FIT_PADDING_PX,
    FIT_PADDING_PX,
    FIT_PADDING_PX + camera.bottomInset,
    FIT_PADDING_PX,
  ];
  if ('bounds' in camera) {
    const { west, south, east, north } = camera.bounds;
    return {
      margin,
      location: {
        bounds: [
          [west, north],
          [east, south],
        ],
        duration,
      },
    };
  }
  const { center, zoom } = camera;
  return {
    margin,
    location: { center: [center.lon, center.lat], zoom: zoom + ZOOM_OFFSET, duration },
  };
}

/** @type {CreateAdapter} */
async function createYandexAdapter({ container, camera, isDark, onMoveEnd, onPress }) {
  await ymaps3.ready;
  const map = new ymaps3.YMap(container, {
    ...convertCamera(camera, 0),
    theme: isDark ? 'dark' : 'light',
    behaviors: ['drag', 'pinchZoom', 'scrollZoom', 'dblClick'],
    // The copyright must stay visible, and the app covers the bottom corners.
    copyrightsPosition: 'top left',
  });

  let moveEndTimer = 0;
  function scheduleMoveEnd() {
    clearTimeout(moveEndTimer);
    moveEndTimer = window.setTimeout(onMoveEnd, MOVE_END_DELAY_MS);
  }

  map.addChild(new ymaps3.YMapDefaultSchemeLayer({}));
  map.addChild(new ymaps3.YMapDefaultFeaturesLayer({}));
  map.addChild(
    new ymaps3.YMapListener({
      layer: 'any',
      onUpdate: scheduleMoveEnd,
      onResize: scheduleMoveEnd,
      onClick: (object) => {
        if (object?.type !== 'marker') onPress();
      },
    }),
  );

  return {
    getViewport() {
      // The SDK's documentation gives both orders for the latitudes.
      const [[west, firstLat], [east, secondLat]] = map.bounds;
      const south = Math.min(firstLat, secondLat);
      const north = Math.max(firstLat, secondLat);
      return { bounds: { west, south, east, north }, zoom: map.zoom - ZOOM_OFFSET };
    },
    moveCamera(target) {
      map.update(convertCamera(target, MOVE_DURATION_MS));
    },
    addMarker(element, { lat, lon }) {
      const marker = new ymaps3.YMapMarker({ coordinates: [lon, lat] }, element);
      map.addChild(marker);
      return () => map.removeChild(marker);
    },
  };
}

startMapPage(createYandexAdapter);
