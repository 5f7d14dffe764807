/* The colour variables are the app's own: main.js sets them from its theme. */

@font-face {
  font-family: Inter;
  src: url("/fonts/400Regular/Inter_400Regular.ttf");
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url("/fonts/700Bold/Inter_700Bold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  color-scheme: dark;
}

body {
  max-width: 1400px;
  margin: auto;
  padding: 22px clamp(14px, 3vw, 28px) 64px;
  background: var(--ground);
  color: var(--text);
  font:
    14px/1.4 Inter,
    sans-serif;
}

h1 {
  font-size: 26px;
}

h2 {
  font-size: 17px;
}

a {
  color: var(--accent);
}

b {
  color: var(--text);
  user-select: all;
}

main {
  display: grid;
  column-gap: 22px;
  grid-template-columns: minmax(0, 1fr);
}

@media (min-width: 660px) {
  main {
    grid-template-columns: minmax(0, 1fr) 280px;
  }
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  margin: 12px 0 6px;
}

.note {
  display: block;
  color: var(--secondary);
  font-size: 13px;
}

.card {
  padding: 4px 14px;
  border: 1px solid var(--line);
  border-radius: 19px;
  background: var(--card);
}

.grid {
  display: grid;
  align-items: start;
  gap: 14px;
  margin-bottom: 10px;
  grid-template-columns: repeat(auto-fill, minmax(285px, 1fr));
}

.face {
  display: flex;
  gap: 10px;
  margin-top: 10px;
}

.face img {
  flex: 1;
  width: 0;
  height: 96px;
  border-radius: 14px;
  background: var(--raised);
  object-fit: cover;
}

.face .off {
  opacity: 0.25;
}

.label {
  display: grid;
  align-content: center;
  padding: 0 12px;
  border-top: 5px solid var(--accent);
  border-radius: 6px;
  background: var(--text);
  color: var(--onAccent);
  font-size: 11px;
}

.label h3 {
  font-size: 14px;
}

.code {
  font-size: 27px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 2px;
  user-select: all;
}

.count {
  margin-right: auto;
  color: var(--danger);
}

.mail {
  max-height: 270px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.mail > .note {
  padding: 14px 0;
}

.letter {
  padding-bottom: 12px;
  font-size: 13px;
  white-space: pre-wrap;
}

.problem {
  position: fixed;
  bottom: 18px;
  left: 50%;
  padding: 12px 18px;
  border: 1px solid var(--danger);
  border-radius: 14px;
  background: var(--sheet);
  translate: -50%;
}
