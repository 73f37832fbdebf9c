/* The page frame and the arrangement of content. */

.shell {
  display: grid;
  grid-template-columns: 256px minmax(0, 1fr);
  background: linear-gradient(to right, var(--brand-navy) 256px, var(--background) 0);
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.skip-link {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 3;
}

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
  overflow: hidden;
  color: var(--on-brand);
  font-size: var(--text-label);
  font-weight: 500;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: var(--brand-gold);
  color: var(--brand-navy);
  font-size: var(--text-caption);
  font-weight: 700;
  text-transform: uppercase;
}

.page {
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: var(--page-margin) var(--page-margin) 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  min-height: var(--control-height);
  margin-bottom: 4px;
}

.page-back {
  flex-basis: 100%;
  margin: -12px 0 -12px -6px;
}

.page-heading {
  flex: 1 1 320px;
  min-width: 0;
}

.page-subtitle {
  max-width: 760px;
  margin-top: 4px;
  color: var(--on-surface-variant);
  font-size: var(--text-dense);
}

.page-header > :empty,
.page-subtitle:empty {
  display: none;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  align-items: start;
  gap: 16px;
}

.narrow {
  max-width: 760px;
}

.standalone {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 28px;
  min-height: 100vh;
  padding: 16px 16px 8vh;
  background: var(--brand-navy);
}

.standalone .brand {
  flex-direction: column;
  text-align: center;
}

.standalone .brand img {
  width: 104px;
  height: 104px;
}

.standalone .brand strong {
  font-size: var(--text-headline);
}

.standalone .brand small {
  font-size: inherit;
}

.standalone .card {
  padding: 28px;
  border-radius: var(--radius-sheet);
}

.standalone h1 {
  font-size: var(--text-title);
}

@media (max-width: 1180px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 900px) {
  .shell {
    display: block;
    background: var(--background);
  }

  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 4px;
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

  .sidebar hr,
  .account-name {
    display: none;
  }
}
