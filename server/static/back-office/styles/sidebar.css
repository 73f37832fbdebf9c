/* The navigation: a sidebar on a wide screen, a top bar on a narrow one. */

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 20px 12px 12px;
  overflow-y: auto;
  background: var(--brand-navy);
  color: var(--on-brand-variant);
}

.sidebar :focus-visible {
  outline-color: var(--brand-gold);
  outline-offset: -2px;
}

.brand {
  display: flex;
  align-items: center;
  color: var(--on-brand);
  line-height: 1.25;
}

.brand img {
  width: 46px;
  height: 46px;
}

.brand strong {
  display: block;
  font-size: var(--text-subtitle);
  font-weight: 700;
}

.brand small {
  color: var(--on-brand-variant);
}

.sidebar nav {
  display: grid;
  gap: 2px;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 13px;
  min-height: var(--control-height);
  padding: 0 13px;
  border-radius: var(--radius-control);
  color: inherit;
  font-size: var(--text-dense);
  font-weight: 500;
  white-space: nowrap;
}

.sidebar nav a:hover,
.sidebar .icon-button:hover {
  background: #ffffff0f;
  color: var(--on-brand);
}

.sidebar nav a[aria-current] {
  background: #ffffff1f;
  color: var(--on-brand);
}

.sidebar nav [aria-current] .icon {
  color: var(--brand-gold);
}

.sidebar .count {
  min-width: 22px;
  margin-left: auto;
  padding: 1px 7px;
  border-radius: 999px;
  background: var(--brand-gold);
  color: var(--brand-navy);
  font-size: var(--text-caption);
  font-weight: 700;
  text-align: center;
}

.sidebar hr {
  margin: 8px 13px;
  border: 0;
  border-top: 1px solid #ffffff1a;
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-top: auto;
  padding-left: 6px;
}

.account-name {
  flex: 1;
  min-width: 0;
  color: var(--on-brand);
  font-size: var(--text-label);
  font-weight: 500;
  line-height: 1.25;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: #ffffff1f;
  color: var(--on-brand);
  font-size: var(--text-caption);
  font-weight: 600;
  text-transform: uppercase;
}

@media (max-width: 900px) {
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 8px;
    height: auto;
    margin-bottom: 4px;
    padding: 8px;
  }

  .sidebar nav {
    display: flex;
    grid-area: 2 / 1 / auto / -1;
    margin-inline: -8px;
    padding-inline: 8px;
    overflow-x: auto;
    scrollbar-width: none;
  }

  .sidebar nav a {
    gap: 8px;
  }

  .sidebar hr,
  .account-name {
    display: none;
  }
}
