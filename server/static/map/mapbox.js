/* global mapboxgl */
/** @import { Bounds, Camera, CreateAdapter } from './types' */
import { FIT_PADDING_PX, MOVE_DURATION_MS, startMapPage } from './page.js';

/**
 * @param {Bounds} bounds
 * @returns {[number, number, number, number]}
 */
function convertBounds({ west, south, east, north }) {
  return [west, south, east, north];
}

/** @param {Camera} camera */
function getFitOptions({ bottomInset }) {
  const side = FIT_PADDING_PX;
  // By default Mapbox keeps the padding, which would shift every later move.
  return {
    padding: { top: side, right: side, bottom: side + bottomInset, left: side },
    retainPadding: false,
  };
}

/** @type {CreateAdapter} */
async function createMapboxAdapter({ container, camera, isDark, onMoveEnd, onPress }) {
  const map = new mapboxgl.Map({
    container,
    accessToken: container.dataset.accessToken,
    style: `mapbox://styles/mapbox/${isDark ? 'dark-v11' : 'streets-v12'}`,
    language: 'ru',
    projection: 'mercator',
    performanceMetricsCollection: false,
    dragRotate: false,
    touchPitch: false,
    // The logo and the attribution must stay visible, and the app covers the bottom corners.
    logoPosition: 'top-left',
    attributionControl: false,
    locale: {
      'Map.Title': document.title,
      'AttributionControl.ToggleAttribution': 'Источники данных карты',
    },
    ...('bounds' in camera
      ? { bounds: convertBounds(camera.bounds), fitBoundsOptions: getFitOptions(camera) }
      : { center: camera.center, zoom: camera.zoom }),
  });
  map.addControl(new mapboxgl.AttributionControl({ compact: true }), 'top-left');
  map.touchZoomRotate.disableRotation();

  await new Promise((resolve, reject) => {
    map.once('load', resolve);
    map.once('error', (event) => reject(event.error));
  });
  // Tiles that answer 404 fire no error and leave the map blank.
  if (map.queryRenderedFeatures().length === 0) throw new Error('The map rendered no features');

  map.on('moveend', onMoveEnd);
  map.on('click', onPress);

  return {
    getViewport() {
      const [[west, south], [east, north]] = map.getBounds().toArray();
      return { bounds: { west, south, east, north }, zoom: map.getZoom() };
    },
    moveCamera(target) {
      const duration = MOVE_DURATION_MS;
      if ('bounds' in target) {
        map.fitBounds(convertBounds(target.bounds), { ...getFitOptions(target), duration });
      } else {
        map.easeTo({
          center: target.center,
          zoom: target.zoom,
          offset: [0, -target.bottomInset / 2],
          duration,
        });
      }
    },
    addMarker(element, { lat, lon }) {
      // By default Mapbox labels the element as an image, which hides its button from screen readers.
      element.setAttribute('role', 'presentation');
      const marker = new mapboxgl.Marker({ element }).setLngLat([lon, lat]).addTo(map);
      element.removeAttribute('aria-label');
      return () => marker.remove();
    },
  };
}

startMapPage(createMapboxAdapter);
