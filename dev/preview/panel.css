@import './fonts.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#f0f0f3, #121214);
  --card: light-dark(#fff, #1c1c1e);
  --border: light-dark(#e0e0e0, #38383a);
  --text-muted: light-dark(#666, #ababab);
  --accent: light-dark(#006add, #5aacff);
  --accent-tint: light-dark(#e6f2ff, #0b2b4d);
}

body {
  margin: 0;
  background: var(--page);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

main {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}

iframe {
  position: sticky;
  top: 16px;
  flex: none;
  max-height: calc(100vh - 52px);
  border: 10px solid #2c2c2e;
  border-radius: 32px;
  box-shadow: 0 16px 48px rgb(0 0 0 / 20%);
}

aside,
section,
form,
ul,
.column {
  display: grid;
  align-content: start;
  gap: 8px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  border: 0;
}

fieldset:disabled {
  cursor: progress;
  opacity: 0.7;
}

fieldset,
ul,
p,
h1,
h2,
h3 {
  margin: 0;
  padding: 0;
}

.column {
  width: 340px;
}

section {
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

h1 {
  font: 20px/32px Inter-Bold;
}

h2,
h3,
button {
  font: 13px/18px Inter-SemiBold;
}

p,
.field {
  color: var(--text-muted);
}

p {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

[role='alert'] {
  max-width: 340px;
  color: light-dark(#db0c00, #ff453a);
}

ul {
  max-height: 260px;
  overflow-y: auto;
}

li {
  display: grid;
  gap: 4px;
  padding: 10px;
  border-radius: 10px;
  background: var(--page);
}

.field {
  display: grid;
  grid-template-columns: 1fr 200px;
  align-items: center;
}

.buttons {
  display: flex;
  gap: 6px;
}

select,
input,
button {
  box-sizing: border-box;
  height: 28px;
  padding: 0 6px;
  border-radius: 8px;
}

select,
input {
  width: 100%;
  border: 1px solid var(--border);
  background: var(--card);
  font: inherit;
}

button {
  flex: auto;
  border: 0;
  background: var(--accent-tint);
  color: var(--accent);
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

/* In a narrow window the app fills the screen, and the panel follows it. */
@media (width < 820px) {
  main {
    flex-direction: column;
    align-items: center;
    padding: 0 0 16px;
  }

  iframe {
    position: static;
    max-width: 100vw;
    max-height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
