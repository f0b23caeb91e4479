@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}

/* Unlike `hidden`, `clip` does not scroll when a control in an opening sheet receives focus. */
body,
#root,
[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* A field draws its own focus outline, and a dialog needs none. */
[role='dialog'],
input,
textarea {
  outline: none;
}

/* The inner ring is light and the outer dark, so that one of them shows on any surface. */
:is(button, a, [tabindex='0']):focus-visible {
  outline: 2px solid #e2e8f0;
  outline-offset: -4px;
  box-shadow: inset 0 0 0 2px #0f172a !important;
}
