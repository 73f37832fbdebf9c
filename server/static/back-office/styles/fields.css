/* Form fields. */

:where(input:not([type='radio'], [type='file']), select, textarea) {
  display: inline-block;
  width: 100%;
  min-height: var(--control-height);
  padding: 9px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background-color: var(--surface-variant);
  vertical-align: top;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

::placeholder {
  color: var(--on-surface-subtle);
  text-overflow: ellipsis;
}

textarea {
  resize: vertical;
}

/* The two gradients draw the arrow in the text color. */
select {
  padding-right: 38px;
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(135deg, currentColor 50%, transparent 50%);
  background-position:
    right 21px center,
    right 16px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}

.field {
  min-width: 0;
  padding: 0;
  border: 0;
  outline: 0;
}

.field > :is(label[for], legend) {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  color: var(--on-surface-variant);
  font-size: var(--text-label);
}

.field-description {
  margin-top: 6px;
  color: var(--on-surface-subtle);
  font-size: var(--text-caption);
  line-height: 1.4;
}

.field-description:empty {
  display: none;
}

.field-error {
  color: var(--error);
  font-size: var(--text-caption);
  font-weight: 500;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(190px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: start;
  gap: 8px;
}

.input-group {
  position: relative;
}

.input-group input:not(:last-child) {
  padding-right: 38px;
}

.input-unit {
  position: absolute;
  top: 10px;
  right: 14px;
  color: var(--on-surface-subtle);
  pointer-events: none;
}

.segments {
  display: flex;
  min-height: var(--control-height);
  padding: 3px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--surface-variant);
}

.segments label {
  position: relative;
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  padding: 4px 8px;
  border-radius: var(--radius-small);
  color: var(--on-surface-variant);
  font-size: var(--text-label);
  font-weight: 500;
  line-height: 1.2;
  text-align: center;
}

.segments:not(:has(:checked)) label + label {
  background: linear-gradient(var(--outline) 0 0) left / 2px 20px no-repeat;
}

.segments label:has(:checked) {
  background: var(--surface-raised);
  box-shadow: 0 1px 3px #10182826;
  color: var(--on-surface);
  font-weight: 600;
}

/* The transparent control covers its label, so it receives clicks and dropped files. */
.segments input,
.file-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

:is(.segments label, .file-picker):has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.file-picker {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 14px;
  border: 1px dashed var(--on-surface-subtle);
  border-radius: var(--radius-control);
  color: var(--primary);
  font-size: var(--text-label);
  font-weight: 500;
  overflow-wrap: anywhere;
}

.file-picker:hover {
  border-color: var(--primary);
  background: var(--surface-variant);
}

.file-names {
  color: var(--on-surface);
}

.file-names:empty,
.file-names:not(:empty) + .file-prompt {
  display: none;
}

:is(input, select, textarea)[aria-invalid],
[aria-invalid] > .segments,
.field .file-picker:has([aria-invalid]) {
  border-color: var(--error);
  outline-color: var(--error);
}
