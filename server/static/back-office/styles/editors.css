/* The parts of the content editors: the action bar, photos and flats. */

.action-bar {
  position: sticky;
  bottom: 12px;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 10px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--shadow-floating);
}

.action-bar .button-danger {
  margin-left: auto;
}

.section-heading p {
  margin-top: 2px;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(136px, 1fr));
  gap: 12px;
  padding: 0;
  list-style: none;
}

.photos:not(:has(li)),
.flats:not(:has(.flat)),
.flats:has(.flat) + .price-without-flats,
.publication:not(:has([value='dated']:checked)) .publication-time {
  display: none;
}

.photo {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--surface-variant);
}

.photo img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
}

.photo-actions {
  display: flex;
  color: var(--on-surface-variant);
}

.photo-actions [data-remove-item] {
  margin-left: auto;
}

.photo-actions .icon-button:hover {
  color: var(--primary);
}

[data-remove-item].icon-button:hover {
  color: var(--error);
}

.photo:first-child [data-move-item='back'],
.photo:last-child [data-move-item='forward'] {
  opacity: 0.3;
}

.photo:first-child:not(:only-child)::before {
  content: 'Обложка';
  position: absolute;
  top: 8px;
  left: 8px;
  padding: 1px 8px;
  border-radius: 999px;
  background: var(--scrim);
  color: var(--on-brand);
  font-size: var(--text-caption);
  font-weight: 500;
}

.photo:only-child {
  grid-column: span 2;
}

.photo:only-child [data-move-item] {
  display: none;
}

.upload-errors {
  white-space: pre-line;
}

.edited-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  font-size: var(--text-dense);
  line-height: 1.35;
}

.flats {
  gap: 8px;
}

.flat,
.flat-headings {
  display: grid;
  grid-template-columns: minmax(0, 4fr) minmax(0, 3fr) minmax(0, 4fr) var(--control-height);
  align-items: start;
  gap: 8px;
}

.flat-headings,
.flat .icon-button {
  color: var(--on-surface-variant);
  font-size: var(--text-label);
}

@media (max-width: 720px) {
  .action-bar {
    gap: 6px;
    padding: 8px;
  }

  .action-bar .button {
    flex: 1 1 auto;
    padding-inline: 8px;
    font-size: var(--text-label);
  }

  .flat-headings {
    display: none;
  }

  .flat {
    grid-template-columns: 44% minmax(0, 1fr) var(--control-height);
  }

  .flat + .flat {
    margin-top: 4px;
    padding-top: 12px;
    border-top: 1px solid var(--outline);
  }

  .flat > :nth-child(odd) {
    grid-column: span 2;
  }

  .flat .icon-button {
    grid-area: 1 / 3;
  }
}
