/* The system font stack names Segoe UI right after Apple's font, which Inter closely resembles. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('/packages/@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}

@font-face {
  font-family: 'Segoe UI';
  font-style: italic;
  font-weight: 100 900;
  src: url('/packages/@fontsource-variable/inter/files/inter-latin-opsz-italic.woff2');
}

html {
  --inset-top: 0px;
  --inset-bottom: 0px;
  --system-font: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  color-scheme: light dark;
  height: 100%;
  overflow: hidden;
}

/* Containment confines fixed elements, such as modals and sheets, to the phone's screen. */
body {
  background: light-dark(#ffffff, #1d2530);
  contain: strict;
  font-family: var(--system-font);
  height: 100%;
  margin: 0;
  /* A sheet sets `hidden`, which would let focus scroll the whole screen out of its frame. */
  overflow: clip !important;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* React Navigation and Paper choose their own fonts in a browser, but not on a phone. */
[style*='font-family: system-ui'],
[style*='font-family: Roboto'] {
  font-family: var(--system-font) !important;
}

#root {
  display: flex;
  height: 100%;
}

/* react-native-safe-area-context measures the insets as the padding of this element. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar and the home bar, drawn only within an inset. */
body::before,
body::after {
  color: light-dark(#111827, #e5e7eb);
  overflow: hidden;
  pointer-events: none;
  position: fixed;
  z-index: 20000;
}

body::before {
  content: '10:00';
  font: 600 15px / var(--inset-top) var(--system-font);
  height: var(--inset-top);
  inset: 0 auto auto 32px;
}

body::after {
  background: currentColor;
  border-radius: 3px;
  content: '';
  height: min(var(--inset-bottom), 5px);
  inset: auto 0 8px;
  margin: auto;
  width: 134px;
}

/* React Navigation's header is 64 high in a browser, and 44 on an iPhone. */
div[style*='height']:has(> [style*='height']:empty:nth-child(2) + div > div > h1) {
  height: calc(var(--inset-top) + 44px) !important;
}

/* A landscape window shows a phone's frame. A portrait one is filled, as a tablet is. */
@media (min-width: 600px) and (orientation: landscape) {
  html {
    --inset-top: 47px;
    --inset-bottom: 34px;
    background: light-dark(#e5e7eb, #11161d);
    height: min(844px, 100vh - 32px);
    inset: 0;
    margin: auto;
    position: absolute;
    width: 390px;
  }

  body {
    border-radius: 44px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 25%);
  }
}

/* A covered screen keeps its size on a phone. With none, its list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  content-visibility: hidden;
  display: flex !important;
}

* {
  scrollbar-width: none;
}

/* Text on a phone shrinks only when its style says so, and breaks a word that is too long. */
:where(#root, [aria-modal]) :where([dir]) {
  flex-shrink: 0;
  max-width: 100%;
  min-width: 0;
}

/* A modal focuses its backdrop when it opens. */
[aria-modal] *,
input,
textarea {
  outline: none;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
  overflow-x: hidden;
}

[data-hit-slop]::before {
  content: '';
  inset: var(--hit-slop-inset);
  position: absolute;
  z-index: -1;
}

.menu-backdrop {
  inset: 0;
  position: fixed;
  z-index: 10000;
}

.menu {
  background: light-dark(#f9f9fb, #303a49);
  border-radius: 13px;
  box-shadow: 0 8px 40px rgb(0 0 0 / 24%);
  max-height: calc(100% - 16px);
  overflow-y: auto;
  position: absolute;
  width: 250px;
}

.menu button {
  align-items: center;
  background: none;
  border: 0;
  color: light-dark(#111827, #e5e7eb);
  cursor: pointer;
  display: flex;
  font: inherit;
  font-size: 17px;
  gap: 8px;
  justify-content: space-between;
  min-height: 44px;
  padding: 8px 16px;
  text-align: start;
  width: 100%;
}

.menu button + button {
  border-top: 1px solid rgb(128 128 128 / 20%);
}

.menu button:enabled:hover {
  background: rgb(128 128 128 / 14%);
}

.menu button:disabled {
  cursor: default;
  opacity: 0.4;
}

.menu .destructive {
  color: light-dark(#b91c1c, #f87171);
}

.date-picker {
  background: rgb(128 128 128 / 16%);
  border-radius: 8px;
  color: light-dark(#111827, #e5e7eb);
  font-size: 17px;
  line-height: 34px;
  padding: 0 12px;
  position: relative;
  white-space: nowrap;
}

.date-picker input {
  cursor: pointer;
  inset: -5px 0;
  opacity: 0;
  position: absolute;
  width: 100%;
}

.media {
  border: 0;
  height: 100%;
  position: absolute;
  width: 100%;
}

.pdf {
  overflow-y: auto;
}

.pdf canvas {
  background: #ffffff;
  display: block;
  margin-bottom: 8px;
  width: 100%;
}
