@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-500.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/inter/latin-700.css';
@import './blocks.css';
@import './annotations.css';
@import './sheetRange/styles.css';

html {
  font:
    calc(17px * var(--fontScale, 1)) / 1.53 Inter,
    system-ui,
    sans-serif;
  letter-spacing: -0.2px;
  color: var(--text);
  background: var(--surfaceEditor);
  caret-color: var(--document);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

body {
  box-sizing: border-box;
  max-width: 720px;
  margin: 0 auto;
  padding: 12px 20px 0;
}
@media (min-width: 560px) {
  body {
    max-width: 760px;
    padding: 36px 40px 0;
  }
}

#title {
  display: block;
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  margin: -6px 0 2px;
  padding: 6px 0;
  overflow: hidden;
  border: 0;
  outline: 0;
  resize: none;
  font: inherit;
  font-size: 1.765rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.8px;
  color: inherit;
  background: none;
}

#title::placeholder,
p.is-editor-empty::before {
  color: var(--textMetadata);
}
p.is-editor-empty::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  pointer-events: none;
}

.tiptap {
  min-height: 60vh;
  padding-bottom: 48px;
  outline: 0;
  overflow-wrap: anywhere;
}
