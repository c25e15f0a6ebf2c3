:root {
  color-scheme: light dark;
  --text: light-dark(#211a15, #f7f0e6);
  --text-secondary: light-dark(#685d52, #b5a999);
  --surface: light-dark(#f8f4ed, #29231f);
  --fill: light-dark(#e4dcce, #453c34);
  --bezel: #0c0a09;
  --shadow: 0 0 0 1px #ffffff1f, 0 22px 36px -16px #2a1a0a99;
}

body {
  margin: 0;
  background: light-dark(#e6ddcf, #1b1613);
  color: var(--text);
  font:
    14px/20px Figtree-Medium,
    sans-serif;
}

iframe {
  display: block;
  border: 0;
}

.app-alone iframe {
  width: 100vw;
  height: 100dvh;
}

.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 22px 36px;
}

.workbench .phone-frame {
  position: sticky;
  top: 22px;
  flex: none;
  width: calc(var(--width) * var(--scale));
  height: calc(var(--height) * var(--scale));
  overflow: clip;
  border: 9px solid var(--bezel);
  border-radius: calc(var(--radius) * var(--scale) + 9px);
  background: var(--bezel);
  box-shadow: var(--shadow);
}

.workbench .phone-frame iframe {
  width: var(--width);
  height: var(--height);
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.venue {
  display: grid;
  flex: 1;
  gap: 24px;
  min-width: 0;
  max-width: 1400px;
}

h1,
h2,
legend {
  margin: 0;
  font:
    18px/24px YoungSerif-Regular,
    serif;
  font-variant-numeric: lining-nums;
}

h1 {
  font-size: 34px;
  line-height: 40px;
  letter-spacing: -0.7px;
}

small,
a,
.actions p {
  color: var(--text-secondary);
  font:
    14px/20px Figtree-Regular,
    sans-serif;
  letter-spacing: 0;
}

small {
  display: block;
}

.tvs,
.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 24px;
}

.tv-frame {
  display: grid;
  place-items: center;
  aspect-ratio: 16 / 9;
  border: 5px solid var(--bezel);
  border-radius: 8px;
  background: #000;
  box-shadow: var(--shadow);
  box-sizing: content-box;
  color: #b5a999;
}

.tv-frame iframe {
  width: 100%;
  height: 100%;
}

.tv header,
.tv form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.tv header {
  margin: 10px 0 2px;
}

.tv header a {
  flex: 1;
}

.panel {
  grid-template-columns: repeat(auto-fit, minmax(210px, 1fr));
  gap: 12px;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 16px 20px 12px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
}

legend {
  float: left;
  width: 100%;
  padding: 0 0 6px;
}

.control {
  display: flex;
  clear: both;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 40px;
  cursor: pointer;
}

button,
select,
input[type='datetime-local'] {
  box-sizing: border-box;
  height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 16px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.tv form > * {
  background: var(--surface);
}

button:hover {
  filter: brightness(0.96);
}

.actions button {
  width: 100%;
  height: 36px;
  margin: 4px 0;
  border-radius: 18px;
}

.actions p {
  margin: 4px 0 0;
  overflow-wrap: anywhere;
}

input[role='switch'] {
  flex: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px no-repeat #8c8173;
  cursor: pointer;
  transition: background 160ms;
}

input[role='switch']:checked {
  background-color: var(--text);
  background-position: right;
}
