// The part of a map page that is the same for every provider: the messages and the markers.

/** @import { Camera, CreateAdapter, MapAdapter, MapCommand, MapEvent, MapTheme, Marker } from './types' */

/** The space between fitted bounds and the map's edges: half of a pin's width and a margin. */
export const FIT_PADDING_PX = 64;
export const MOVE_DURATION_MS = matchMedia('(prefers-reduced-motion)').matches ? 0 : 350;

/** @type {MapAdapter | null} */
let adapter = null;

/** @type {Map<string, { button: HTMLElement, remove: () => void }>} */
const drawnMarkers = new Map();

/** @param {CreateAdapter} createAdapter */
export function startMapPage(createAdapter) {
  /** @param {MessageEvent} event */
  function handleMessage(event) {
    const command = parseCommand(event);
    switch (command?.type) {
      case 'createMap':
        return void createMap(createAdapter, limitInset(command.camera), command.theme);
      case 'moveCamera':
        return adapter?.moveCamera(limitInset(command.camera));
      case 'setMarkers':
        return drawMarkers(command.markers);
    }
  }

  // Android dispatches on `document` and iOS on `window`; the capture phase sees both.
  window.addEventListener('message', handleMessage, { capture: true });
  postEvent({ type: 'pageLoaded' });
}

/**
 * Leaves room to fit bounds on a small screen: Mapbox does not move when the padding exceeds the map.
 * @param {Camera} camera
 * @returns {Camera}
 */
function limitInset(camera) {
  if (!('bounds' in camera)) return camera;
  return { ...camera, bottomInset: Math.min(camera.bottomInset, window.innerHeight / 4) };
}

/** @param {MapEvent} event */
function postEvent(event) {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

/**
 * Returns null unless `event` holds JSON from the app. A message from any window has a `source`.
 * @param {MessageEvent} event
 * @returns {MapCommand | null}
 */
function parseCommand(event) {
  if (event.source !== null) return null;
  try {
    return JSON.parse(event.data);
  } catch {
    return null;
  }
}

/**
 * @param {CreateAdapter} createAdapter
 * @param {Camera} camera
 * @param {MapTheme} theme
 */
async function createMap(createAdapter, camera, { colors, isDark }) {
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
  try {
    // The `onerror` attributes of the SDK's elements set this flag.
    if (document.querySelector('[data-failed]')) throw new Error('The SDK did not load');
    adapter = await createAdapter({
      container: /** @type {HTMLElement} */ (document.getElementById('map')),
      camera,
      isDark,
      onMoveEnd: () =>
        adapter && postEvent({ type: 'viewportChanged', viewport: adapter.getViewport() }),
      onPress: () => postEvent({ type: 'mapPressed' }),
    });
    postEvent({ type: 'mapReady', viewport: adapter.getViewport() });
  } catch (error) {
    console.error(error);
    postEvent({ type: 'mapFailed' });
  }
}

/**
 * Makes the map show exactly `markers`. One that is already drawn keeps its element and its focus.
 * @param {Marker[]} markers
 */
function drawMarkers(markers) {
  if (adapter === null) return;
  const markersByKey = new Map(
    markers.map((marker) => [JSON.stringify({ ...marker, isSelected: undefined }), marker]),
  );

  for (const [key, { remove }] of drawnMarkers) {
    if (markersByKey.has(key)) continue;
    remove();
    drawnMarkers.delete(key);
  }
  for (const [key, marker] of markersByKey) {
    if (!drawnMarkers.has(key)) {
      const element = document.createElement('div');
      const button = element.appendChild(createMarkerButton(marker));
      drawnMarkers.set(key, { button, remove: adapter.addMarker(element, marker) });
    }
    drawnMarkers.get(key)?.button.setAttribute('aria-pressed', String(marker.isSelected));
  }
}

/** @param {Marker} marker */
function createMarkerButton({ id, kind, label, accessibilityLabel }) {
  const button = document.createElement('button');
  button.className = `marker ${kind}`;
  button.textContent = label;
  button.setAttribute('aria-label', accessibilityLabel);
  button.addEventListener('click', (event) => {
    // The map would take the same click for a tap on its background.
    event.stopPropagation();
    postEvent({ type: 'markerPressed', markerId: id });
  });
  return button;
}
