html {
  height: 100%;
  overflow: clip;
  color-scheme: light dark;
}

/* The transform makes the body the containing block of modals, so they stay above the keyboard too. */
body {
  height: calc(100% - var(--keyboard-height, 0px));
  margin: 0;
  transform: scale(1);
  -webkit-font-smoothing: antialiased;
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

/* A phone has no scroll bar gutter and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
  min-width: 0;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: absolute;
  z-index: 10001;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: calc(var(--inset-top) * 0.08) calc(var(--inset-top) * 0.55) 0 calc(var(--inset-top) * 0.9);
  font:
    min(17px, calc(var(--inset-top) * 0.65)) Figtree-SemiBold,
    sans-serif;
}

/* Generated content keeps the overlay's text out of the tests' text queries. */
.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  top: calc(100vh - 13px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.keyboard {
  position: absolute;
  z-index: 10000;
  inset: 100% 0 auto;
  display: grid;
  gap: 11px;
  box-sizing: border-box;
  height: var(--keyboard-height);
  padding: 9px 3px calc(var(--inset-bottom) * 2 + 6px);
  background: light-dark(#d2d4da, #2b2b2d);
}

.keyboard div {
  display: flex;
  justify-content: center;
  gap: 6px;
}

.keyboard kbd {
  display: grid;
  place-items: center;
  width: calc(10% - 5.4px);
  border-radius: 6px;
  background: light-dark(#fff, #68686b);
  box-shadow: 0 1px #0004;
  font:
    21px Figtree-Regular,
    sans-serif;
}

.keyboard kbd::before {
  content: attr(data-key);
}

.keyboard div:last-child kbd {
  flex: 1;
  font-size: 16px;
}

.keyboard div:last-child kbd[data-key='space'] {
  flex: 2.2;
}

.system-notice {
  position: absolute;
  z-index: 10002;
  inset: calc(var(--inset-top) + 8px) 12px auto;
  margin: 0;
  padding: 14px 18px;
  border-radius: 20px;
  background: #3a3a3cf2;
  color: #fff;
  font:
    15px Figtree-Medium,
    sans-serif;
  pointer-events: none;
}

/* react-native-web ignores snapToOffsets, which aligns a picker wheel's rows. */
div:has(> div > [data-testid='wheel-row']) {
  scroll-snap-type: y mandatory;
}

[data-testid='wheel-row'] {
  scroll-snap-align: center;
}

/* A browser modal focuses its first element, the scrim, and would outline the whole screen. */
[data-testid='sheet-scrim'] {
  outline: none;
}
