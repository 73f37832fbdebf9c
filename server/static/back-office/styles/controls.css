/* Buttons, chips, search and paging. */

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

.button,
.icon-button,
.chip,
.back-link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  font-size: var(--text-dense);
  cursor: pointer;
}

.button {
  padding: 8px 18px;
  border-color: var(--outline);
  background: var(--surface);
  color: var(--on-surface);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
}

.button-primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

.button-tonal {
  border-color: transparent;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.button-danger {
  color: var(--error);
}

dialog .button-danger {
  border-color: transparent;
  background: var(--error);
  color: var(--surface);
}

.button-small {
  padding: 4px 14px;
  font-size: var(--text-label);
}

.button .icon {
  margin-inline: -2px;
}

.icon-button {
  flex: none;
  width: var(--control-height);
  padding: 0;
  background: none;
}

.icon-button:hover {
  background: var(--surface-variant);
}

:is(.button, .chip):hover {
  box-shadow: inset 0 0 0 100px #8080801a;
}

:is(.button, .icon-button):disabled,
a.button:not([href]),
[aria-busy='true'] .button {
  opacity: 0.45;
  pointer-events: none;
}

@media (prefers-reduced-motion: no-preference) {
  :is(.button, .icon-button, .chip) {
    transition: scale 0.12s;
  }

  :is(.button, .icon-button, .chip):active {
    scale: 0.97;
  }
}

.back-link {
  gap: 2px;
  font-weight: 500;
}

.toolbar,
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.toolbar {
  gap: 12px;
}

.chip {
  flex: none;
  padding-inline: 16px;
  border-color: var(--outline);
  border-radius: 999px;
  background: var(--surface);
  color: var(--on-surface-variant);
  font-size: var(--text-label);
  font-weight: 500;
}

.chip[aria-current] {
  border-color: var(--primary);
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.toolbar :is(input, select) {
  background-color: var(--surface);
}

.search {
  position: relative;
  flex: 1 1 280px;
}

.search input {
  padding-left: var(--control-height);
}

.search .icon-button {
  position: absolute;
  left: 0;
  background: none;
  color: var(--on-surface-subtle);
}

.pager {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  color: var(--on-surface-variant);
  font-size: var(--text-label);
}

@media (max-width: 720px) {
  .chips {
    flex: 1 1 100%;
    flex-wrap: nowrap;
    margin-inline: calc(-1 * var(--page-margin));
    padding-inline: var(--page-margin);
    overflow-x: auto;
    scrollbar-width: none;
  }
}
