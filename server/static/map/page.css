/* The color variables are the app's tokens; page.js sets them. */

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

.marker {
  position: absolute;
  transform: translate(-50%, -50%);
  border: 0;
  font:
    600 14px/20px -apple-system,
    Roboto,
    Arial,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
  transition: transform 120ms;
}

/* Extends the touch target to 44 pixels. */
.marker::before {
  content: '';
  position: absolute;
  inset: -8px 0;
}

.pin {
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--surface);
  color: var(--onSurface);
  box-shadow:
    0 0 0 1px rgb(160 160 160 / 40%),
    0 2px 6px rgb(0 0 0 / 25%);
}

.cluster {
  min-width: 40px;
  height: 40px;
  padding: 0 8px;
  border-radius: 999px;
  background: var(--brandNavy);
  color: var(--onBrand);
  box-shadow:
    0 0 0 4px var(--onBrandVariant),
    0 2px 10px rgb(0 0 0 / 35%);
}

.marker[aria-pressed='true'] {
  transform: translate(-50%, -50%) scale(1.12);
  background: var(--primary);
  color: var(--onPrimary);
}

.marker:active {
  transform: translate(-50%, -50%) scale(0.94);
}

@media (prefers-reduced-motion) {
  .marker {
    transition: none;
  }
}
