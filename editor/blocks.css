.tiptap p {
  margin: 0 0 10px;
}
.tiptap :is(h1, h2, h3) {
  margin: 20px 0 8px;
  font-weight: 700;
  line-height: 1.27;
}
.tiptap h1 {
  font-size: 1.53rem;
  letter-spacing: -0.6px;
}
.tiptap h2 {
  font-size: 1.294rem;
  letter-spacing: -0.45px;
}
.tiptap h3 {
  font-size: 1.06rem;
  letter-spacing: -0.3px;
}
.tiptap > :first-child {
  margin-top: 0;
}
.tiptap strong {
  font-weight: 600;
}
.tiptap a {
  color: var(--document);
  text-underline-offset: 3px;
  cursor: pointer;
}

.tiptap code {
  padding: 2px 5px;
  border-radius: 6px;
  font:
    0.88em ui-monospace,
    Menlo,
    monospace;
  letter-spacing: 0;
  background: var(--controlFill);
}
.tiptap pre {
  margin: 12px 0;
  padding: 14px 16px;
  border-radius: 16px;
  color: var(--textOnOwnMessage);
  background: var(--ownMessage);
  caret-color: currentColor;
}
.tiptap pre code {
  padding: 0;
  background: none;
}

.tiptap blockquote {
  margin: 12px 0;
  padding-left: 14px;
  border-left: 3px solid var(--controlBorder);
  color: var(--textSubtle);
}
.tiptap hr {
  margin: 4px 0;
  padding: 16px 0;
  height: 1px;
  border: 0;
  background: var(--separator) content-box;
}

.tiptap :is(ul, ol) {
  margin: 0 0 10px;
  padding-left: 1.6em;
}
.tiptap li :is(p, ul, ol) {
  margin-bottom: 4px;
}
.tiptap li::marker {
  color: var(--textMetadata);
  font-variant-numeric: tabular-nums;
}

.tiptap ul[data-type='taskList'] {
  padding: 0;
  list-style: none;
}
.tiptap li[data-checked] {
  position: relative;
  padding-left: 36px;
}
.tiptap li[data-checked] > div > p {
  margin: 0;
  padding: 11px 0;
}
.tiptap li[data-checked] ul[data-type='taskList'] {
  margin: 0;
}
.tiptap li[data-checked='true'] > div > p {
  color: var(--textMetadata);
  text-decoration: line-through;
}
.tiptap li[data-checked] > label {
  position: absolute;
  top: calc(0.765rem - 13px);
  left: -12px;
  user-select: none;
}
.tiptap li[data-checked] > label input {
  position: relative;
  z-index: 1;
  display: block;
  width: 48px;
  height: 48px;
  margin: 0;
  appearance: none;
  cursor: pointer;
}
.tiptap li[data-checked] > label::before {
  content: '';
  position: absolute;
  inset: 12px;
  border: 2px solid var(--controlBorder);
  border-radius: 8px;
}
.tiptap li[data-checked='true'] > label::before {
  border-color: var(--actionBackground);
  background: var(--actionBackground);
}
.tiptap li[data-checked='true'] > label::after {
  content: '';
  position: absolute;
  top: 17px;
  left: 21px;
  width: 5px;
  height: 10px;
  border: solid var(--textOnAction);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}

.tiptap .tableWrapper {
  margin: 12px 0;
  overflow-x: auto;
  border: 1px solid var(--separator);
  border-radius: 16px;
}
.tiptap .tableWrapper table {
  width: 100%;
  border-collapse: collapse;
  border-style: hidden;
  overflow-wrap: break-word;
}
.tiptap .tableWrapper :is(td, th) {
  box-sizing: border-box;
  min-width: 96px;
  padding: 11px 14px;
  border: 1px solid var(--separator);
  text-align: left;
  vertical-align: top;
}
.tiptap .tableWrapper th {
  font-weight: 600;
  background: var(--controlFill);
}
.tiptap .tableWrapper p {
  margin: 0;
}
.tiptap .tableWrapper .selectedCell {
  background: var(--documentFill);
}

.tiptap figure {
  position: relative;
  margin: 12px 0;
  overflow: hidden;
  border-radius: 16px;
}
.tiptap figure img {
  display: block;
  max-width: 100%;
}
.tiptap figure:not([data-status='loaded']) {
  min-height: 96px;
  background: var(--controlFill);
}
.tiptap figure:not([data-status='loaded']) img {
  display: none;
}
.tiptap figure[data-status='failed']::after {
  content: 'Couldn’t load this image';
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  font-size: 0.88rem;
  color: var(--textMetadata);
}

.ProseMirror-focused .ProseMirror-selectednode {
  outline: 2px solid var(--document);
  outline-offset: 2px;
}
.tiptap .ProseMirror-gapcursor::after {
  border-color: var(--document);
}
