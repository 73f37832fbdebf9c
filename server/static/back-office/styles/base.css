/* Tokens and element defaults. The colors are those of the app's src/theme/tokens.ts. */

:root {
  --background: #f1f2f6;
  --surface: #ffffff;
  --surface-variant: #f4f5f8;
  --surface-raised: #ffffff;
  --outline: #e2e4ea;
  --on-surface: #171717;
  --on-surface-variant: #525252;
  --on-surface-subtle: #666a73;
  --primary: #2563eb;
  --on-primary: #ffffff;
  --primary-container: #dbeafe;
  --on-primary-container: #1d4ed8;
  --success: #166534;
  --success-container: #dcfce7;
  --warning: #92400e;
  --warning-container: #fef3c7;
  --error: #b91c1c;
  --error-container: #fee2e2;
  --brand-navy: #14274e;
  --brand-gold: #f5b83d;
  --on-brand: #ffffff;
  --on-brand-variant: #c5d0e6;
  --scrim: #00000099;

  --shadow-card: 0 1px 2px #1018280a, 0 4px 16px #1018280a;
  --shadow-floating: 0 8px 32px #10182829;
  --radius-small: 10px;
  --radius-control: 14px;
  --radius-card: 20px;
  --radius-sheet: 28px;
  --control-height: 44px;
  --page-margin: 32px;
  --card-padding: 24px;

  --text-headline: 1.75rem;
  --text-title: 1.375rem;
  --text-subtitle: 1.125rem;
  --text-dense: 0.9375rem;
  --text-label: 0.875rem;
  --text-caption: 0.8125rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0a0a;
    --surface: #171717;
    --surface-variant: #262626;
    --surface-raised: #404040;
    --outline: #303030;
    --on-surface: #fafafa;
    --on-surface-variant: #b8bbc2;
    --on-surface-subtle: #9a9ea8;
    --primary: #60a5fa;
    --on-primary: #0a1730;
    --primary-container: #172554;
    --on-primary-container: #93c5fd;
    --success: #4ade80;
    --success-container: #052e16;
    --warning: #fbbf24;
    --warning-container: #451a03;
    --error: #f87171;
    --error-container: #450a0a;
  }
}

@media (max-width: 900px) {
  :root {
    --page-margin: 16px;
    --card-padding: 16px;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

html {
  scroll-padding-block: 48px 120px;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--on-surface);
  font-family: system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: break-word;
  accent-color: var(--primary);
  -webkit-font-smoothing: antialiased;
}

:where(h1, h2, h3, p, ol, ul, dl, dd, figure, fieldset) {
  min-width: 0;
  margin: 0;
}

:where(ol, ul) {
  padding-left: 20px;
}

h1 {
  font-size: var(--text-headline);
  line-height: 1.18;
  letter-spacing: -0.02em;
}

h2,
h3 {
  font-size: var(--text-subtitle);
  font-weight: 600;
  line-height: 1.28;
}

h3 {
  font-size: inherit;
}

strong {
  font-weight: 600;
}

small {
  font-size: var(--text-caption);
}

a {
  color: var(--primary);
  text-decoration: none;
}

:where(main a:not([class]):hover) {
  text-decoration: underline;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.muted,
.secondary {
  color: var(--on-surface-subtle);
  font-size: var(--text-label);
  font-weight: 400;
}

.nowrap {
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  vertical-align: middle;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}
