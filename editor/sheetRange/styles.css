.live-table {
  margin: 12px 0;
  overflow: hidden;
  border: 1px solid var(--separator);
  border-radius: 16px;
  white-space: normal;
  -webkit-user-select: none;
  user-select: none;
}
.ProseMirror-focused .live-table.ProseMirror-selectednode {
  outline: 2px solid var(--spreadsheet);
}

.live-table-header {
  display: flex;
  color: var(--textSubtle);
  background: var(--controlFill);
}
.live-table[data-status='ready'] .live-table-header {
  color: var(--spreadsheet);
  background: var(--spreadsheetFill);
}
.live-table-header button {
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  font: inherit;
  font-size: 0.882rem;
  font-weight: 600;
  white-space: nowrap;
  color: inherit;
  background: none;
  cursor: pointer;
}
.live-table-header button:active {
  opacity: 0.6;
}
.live-table-title {
  flex: 1;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
}
.live-table:not([data-status='ready']) .live-table-open {
  display: none;
}
.live-table-title::before,
.live-table-open::after {
  content: '';
  display: inline-block;
  width: 17px;
  height: 17px;
  vertical-align: -3px;
  background: currentColor;
  -webkit-mask: var(--icon);
  mask: var(--icon);
}
.live-table-title::before {
  margin-right: 8px;
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'><rect x='1' y='1' width='6.4' height='6.4' rx='1.4'/><rect x='8.6' y='1' width='6.4' height='6.4' rx='1.4'/><rect x='1' y='8.6' width='6.4' height='6.4' rx='1.4'/><rect x='8.6' y='8.6' width='6.4' height='6.4' rx='1.4'/></svg>");
}
.live-table-open::after {
  margin-left: 8px;
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16' fill='none' stroke='black' stroke-width='1.3' stroke-linecap='round' stroke-linejoin='round'><path d='M12.5 8v5a1.5 1.5 0 0 1-1.5 1.5H3A1.5 1.5 0 0 1 1.5 13V5A1.5 1.5 0 0 1 3 3.5h5M10.5 1.5h4v4M7 9l7.5-7.5'/></svg>");
}

.live-table-scroll {
  overflow-x: auto;
}
.live-table table {
  width: 100%;
  margin: 0;
  border: 0;
  border-collapse: separate;
  border-spacing: 0;
  table-layout: auto;
  font-variant-numeric: tabular-nums;
}
.live-table td {
  box-sizing: border-box;
  height: 48px;
  min-width: 72px;
  max-width: 14rem;
  padding: 6px 14px;
  overflow: hidden;
  border: 0;
  border-top: 1px solid var(--separator);
  vertical-align: middle;
  white-space: nowrap;
  text-overflow: ellipsis;
  cursor: cell;
  scroll-margin: 16px;
}
/* Without a rule, an empty cell could not be told from its neighbour. */
.live-table tr:has(span:empty) td + td {
  border-left: 1px solid var(--separator);
}
.live-table td:active {
  background: var(--controlFill);
}
.live-table .is-bold {
  font-weight: 600;
}
.live-table .is-edited {
  box-shadow: inset 0 0 0 2px var(--spreadsheet);
}
.live-table .is-error span {
  padding: 3px 8px;
  border-radius: 11px;
  font-size: 0.765rem;
  font-weight: 600;
  color: var(--error);
  background: var(--errorFill);
}

.live-table-message {
  padding: 14px;
  border-top: 1px solid var(--separator);
  font-size: 0.882rem;
  color: var(--textMetadata);
}
.live-table[data-status='ready'] .live-table-message:empty {
  display: none;
}
.live-table[data-status='loading'] .live-table-message {
  height: 68px;
}
