/* Tables. On a phone each row becomes a block whose cells are labeled by `data-label`. */

.table-card {
  padding: 0;
  overflow-x: auto;
}

.table-card > :not(table, .card) {
  padding: 20px var(--card-padding) 4px;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--text-dense);
  line-height: 1.4;
}

th,
td {
  padding: 12px;
  text-align: left;
}

:is(th, td):first-child {
  padding-left: var(--card-padding);
}

:is(th, td):last-child {
  padding-right: var(--card-padding);
}

thead th {
  padding-top: 16px;
  color: var(--on-surface-subtle);
  font-size: var(--text-caption);
  font-weight: 500;
  white-space: nowrap;
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--outline);
}

td .secondary {
  display: block;
  font-size: var(--text-caption);
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.numeric + :where(:not(.numeric)) {
  padding-left: 32px;
}

.row-link {
  color: inherit;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

tr:has(.row-link):hover {
  background: var(--surface-variant);
}

td:first-child:has(> .excerpt) {
  width: 46%;
}

td .excerpt {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}

.media {
  display: flex;
  align-items: center;
  gap: 14px;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 66px;
  height: 44px;
  border-radius: var(--radius-small);
  background: var(--outline);
  color: var(--on-surface-subtle);
  object-fit: cover;
}

@media (max-width: 720px) {
  table,
  tbody,
  tbody tr,
  td {
    display: block;
  }

  thead,
  td:empty,
  td[data-label]:empty {
    display: none;
  }

  tbody tr {
    padding: 12px var(--card-padding);
  }

  tbody tr:first-child {
    border-top: 0;
  }

  .table-card tbody td:nth-child(n) {
    width: auto;
    padding: 3px 0;
  }

  td:first-child {
    margin-bottom: 4px;
  }

  td[data-label] {
    display: flow-root;
    text-align: right;
  }

  td[data-label]::before {
    content: attr(data-label);
    float: left;
    margin-right: 16px;
    color: var(--on-surface-subtle);
    font-size: var(--text-label);
  }
}
