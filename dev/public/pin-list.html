<!doctype html>
<!-- Stands in for a map page: it follows the same protocol and shows the pins as a plain list. -->
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Метки на карте</title>
    <style>
      body {
        margin: 0;
        padding: 4px 16px 240px;
        background: var(--background);
        color: var(--onSurfaceVariant);
        font:
          14px/20px -apple-system,
          Roboto,
          Arial,
          sans-serif;
      }
      p {
        min-height: 44px;
        margin: 10px 56px 10px 4px;
      }
      main {
        overflow: hidden;
        border-radius: 20px;
      }
      button {
        display: flex;
        align-items: center;
        gap: 12px;
        width: 100%;
        min-height: 52px;
        padding: 12px 16px;
        border: 0;
        background: var(--surface);
        color: var(--onSurface);
        font:
          16px/22px -apple-system,
          Roboto,
          Arial,
          sans-serif;
        text-align: left;
      }
      button::before {
        content: '';
        flex: none;
        box-sizing: border-box;
        width: 16px;
        height: 16px;
        border: 5px solid var(--primary);
        border-radius: 50% 50% 0;
        rotate: 45deg;
      }
      button + button {
        border-top: 1px solid var(--outline);
      }
      button:active,
      button[aria-pressed='true'] {
        background: var(--primaryContainer);
        color: var(--onPrimaryContainer);
      }
    </style>
  </head>
  <body>
    <p>На сервере не заданы ключи карт, поэтому метки показаны списком.</p>
    <main></main>
    <script>
      const WHOLE_WORLD = { bounds: { west: -180, south: -90, east: 180, north: 90 }, zoom: 22 };

      function postEvent(event) {
        window.ReactNativeWebView.postMessage(JSON.stringify(event));
      }

      function createRow(marker) {
        const row = document.createElement('button');
        row.textContent = marker.accessibilityLabel;
        row.setAttribute('aria-pressed', marker.isSelected);
        row.onclick = () =>
          postEvent(
            marker.isSelected
              ? { type: 'mapPressed' }
              : { type: 'markerPressed', markerId: marker.id },
          );
        return row;
      }

      function handleMessage({ data }) {
        const command = JSON.parse(data);
        if (command.type === 'createMap') {
          for (const [name, color] of Object.entries(command.theme.colors)) {
            document.body.style.setProperty(`--${name}`, color);
          }
          postEvent({ type: 'mapReady', viewport: WHOLE_WORLD });
        } else if (command.type === 'setMarkers') {
          document.querySelector('main').replaceChildren(...command.markers.map(createRow));
        }
      }

      window.addEventListener('message', handleMessage, { capture: true });
      postEvent({ type: 'pageLoaded' });
    </script>
  </body>
</html>
