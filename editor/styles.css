@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/inter/latin-700.css';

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
  padding: 8px 20px 0;
}

#title {
  display: block;
  width: 100%;
  margin: 0 0 8px;
  padding: 0;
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
.is-editor-empty::before {
  color: var(--textMetadata);
}
.is-editor-empty::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  pointer-events: none;
}

.tiptap {
  min-height: 60vh;
  padding-bottom: 120px;
  outline: 0;
  overflow-wrap: anywhere;
}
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
.tiptap a {
  color: var(--document);
}

.remote-caret {
  position: relative;
  margin: 0 -1px;
  border-left: 2px solid var(--caretColor);
  pointer-events: none;
}
.remote-caret::after {
  content: attr(data-name);
  position: absolute;
  top: 0;
  left: 0;
  z-index: 1;
  padding: 0 7px 0 5px;
  border-radius: 0 9px 9px 0;
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
  white-space: nowrap;
  color: var(--textOnTint);
  background: var(--caretColor);
  animation: fade-out 200ms 3s forwards;
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}
