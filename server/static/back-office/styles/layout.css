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
}
