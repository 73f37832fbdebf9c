/* The inbox's filters, and the conversation and the timeline of a help request. */

.inbox-filters {
  display: grid;
  flex: 1 1 420px;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  gap: 12px;
}

.inbox-states .chip {
  min-width: var(--control-height);
  padding-inline: 13px;
}

.conversation {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 0;
  list-style: none;
}

.message {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-self: start;
  gap: 6px;
  max-width: min(88%, 560px);
  padding: 12px 16px 10px;
  border-radius: var(--radius-card) var(--radius-card) var(--radius-card) 6px;
  background: var(--surface-variant);
}

.conversation .message.own {
  align-self: end;
  border-radius: var(--radius-card) var(--radius-card) 6px;
  background: var(--primary-container);
}

.message-author {
  color: var(--on-primary-container);
  font-size: var(--text-caption);
  font-weight: 600;
}

.message-text {
  white-space: pre-wrap;
}

.message time {
  justify-self: end;
  color: var(--on-surface-variant);
  font-size: var(--text-caption);
}

.attachment {
  display: flex;
  align-items: center;
  gap: 10px;
  color: inherit;
  font-size: var(--text-label);
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.attachment .icon {
  box-sizing: content-box;
  padding: 12px;
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--primary);
}

.attachment small {
  display: block;
  color: var(--on-surface-variant);
}

a.attachment[href]:hover strong {
  text-decoration: underline;
}

.timeline {
  padding: 0;
  font-size: var(--text-dense);
  list-style: none;
}

.timeline li {
  --marker-color: transparent;
  --marker-background: var(--outline);
  position: relative;
  padding-left: 34px;
}

.timeline li:not(:last-child) {
  padding-bottom: 14px;
  background: linear-gradient(var(--outline) 0 0) 10px 0 / 2px 100% no-repeat;
}

.timeline li::before {
  content: '';
  position: absolute;
  left: 0;
  width: 22px;
  height: 22px;
  border: 7px solid var(--marker-background);
  border-radius: 50%;
  background: var(--marker-color);
}

.timeline .done {
  --marker-color: var(--success);
  --marker-background: var(--success-container);
}

.timeline .current {
  --marker-color: var(--primary);
  --marker-background: var(--primary-container);
  font-weight: 600;
}

.timeline .attention {
  --marker-color: var(--warning);
  --marker-background: var(--warning-container);
  font-weight: 600;
}

/* The author and the time share the second line. */
.timeline small::before {
  content: '';
  display: block;
}

.timeline small::after {
  content: ' ·';
}

.timeline time {
  white-space: nowrap;
}

.timeline :is(small, time) {
  color: var(--on-surface-subtle);
  font-size: var(--text-caption);
  font-weight: 400;
}
