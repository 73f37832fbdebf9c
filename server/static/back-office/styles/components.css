/* Cards, badges, notices, dialogs and other blocks that display information. */

.card {
  min-width: 0;
  padding: var(--card-padding);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.intent-neutral {
  background: var(--outline);
  color: var(--on-surface-variant);
}

.intent-info,
.icon-tile {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.intent-success {
  background: var(--success-container);
  color: var(--success);
}

.intent-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.intent-error {
  background: var(--error-container);
  color: var(--error);
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: var(--text-caption);
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  font-size: var(--text-label);
}

.notice > div {
  flex: 1;
  min-width: 0;
}

.notice a {
  color: inherit;
  font-weight: 600;
  text-decoration: underline;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
}

.icon-tile .icon {
  width: 50%;
  height: 50%;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding-block: 64px;
  text-align: center;
}

.empty-state .icon-tile {
  width: 64px;
  height: 64px;
  margin-bottom: 10px;
  border-radius: var(--radius-card);
}

.empty-state p {
  max-width: 440px;
  color: var(--on-surface-variant);
}

.details dt {
  color: var(--on-surface-subtle);
  font-size: var(--text-caption);
}

.details dd {
  font-size: var(--text-dense);
}

.details dd + dt {
  margin-top: 12px;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}

.stat {
  padding: 14px 18px;
  border-radius: var(--radius-card);
  background: var(--surface);
  color: var(--on-surface-variant);
  font-size: var(--text-label);
}

.stat strong {
  display: block;
  color: var(--on-surface);
  font-size: var(--text-headline);
  line-height: 1.25;
}

@media (max-width: 720px) {
  .stats {
    display: block;
    padding-block: 10px;
    border-radius: var(--radius-card);
    background: var(--surface);
  }

  .stat {
    display: flex;
    flex-direction: row-reverse;
    align-items: center;
    justify-content: space-between;
    padding: 4px var(--card-padding);
  }

  .stat strong {
    font-size: var(--text-subtitle);
  }
}

.toast {
  position: fixed;
  top: 16px;
  left: 50%;
  z-index: 3;
  display: flex;
  align-items: center;
  gap: 10px;
  width: max-content;
  max-width: min(560px, 100vw - 32px);
  padding: 12px 18px 12px 14px;
  border-radius: var(--radius-control);
  background: var(--on-surface);
  box-shadow: var(--shadow-floating);
  color: var(--surface);
  font-size: var(--text-dense);
  font-weight: 500;
  pointer-events: none;
  translate: -50%;
  animation: fade-out 0.3s 6s forwards;
}

/* On a narrow screen the toast lies over the navy top bar. */
@media (max-width: 900px) {
  .toast {
    top: 8px;
    width: calc(100vw - 16px);
    max-width: none;
    background: var(--on-brand);
    color: var(--brand-navy);
  }
}

@keyframes fade-out {
  to {
    visibility: hidden;
    opacity: 0;
  }
}

/* A progress bar at the top of the window while a submission takes noticeable time. */
body:has([aria-busy='true'])::after {
  content: '';
  position: fixed;
  inset: 0 100% auto 0;
  z-index: 3;
  height: 3px;
  background: var(--primary);
  animation: advance 30s 0.3s cubic-bezier(0, 1, 0.3, 1) forwards;
}

@keyframes advance {
  to {
    right: 3%;
  }
}

dialog:modal {
  width: 460px;
  padding: 24px;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--surface);
  box-shadow: var(--shadow-floating);
  color: var(--on-surface-variant);
}

dialog::backdrop {
  background: #00000099;
}

dialog h2 {
  margin-bottom: -8px;
  color: var(--on-surface);
  font-size: var(--text-title);
}

.dialog-actions {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 8px;
}

.dialog-actions .button {
  flex: 1 0 auto;
}
