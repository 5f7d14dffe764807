button,
select,
input {
  color: inherit;
  font: inherit;
  accent-color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 7px;
  margin: 10px 0 14px;
}

button {
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: none;
  font-size: 13px;
  cursor: pointer;
}

button:hover {
  background: var(--raised);
}

button:active,
button:disabled {
  opacity: 0.5;
}

button.accent {
  border-color: var(--accent);
  background: var(--accentWash);
  color: var(--accent);
}

button.danger {
  border-color: var(--danger);
  color: var(--danger);
}

.row,
summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  min-height: 42px;
}

select,
[type="number"],
[type="range"] {
  flex: none;
  width: 116px;
}

select,
[type="number"] {
  height: 32px;
  padding: 0 8px;
  border: 1px solid var(--line);
  border-radius: 9px;
  background: var(--raised);
}

[role="switch"] {
  flex: none;
  width: 42px;
  height: 24px;
  padding: 3px;
  border-radius: 999px;
  background: var(--outline);
  appearance: none;
  cursor: pointer;
}

[role="switch"]::before {
  display: block;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--text);
  content: "";
  transition: translate 120ms;
}

[role="switch"]:checked {
  background: var(--accent);
}

[role="switch"]:checked::before {
  background: var(--onAccent);
  translate: 18px;
}

details:not(:first-child) {
  border-top: 1px solid var(--line);
}

summary {
  padding: 8px 3px 8px 0;
  cursor: pointer;
}

summary::after {
  flex: none;
  width: 6px;
  height: 6px;
  border: solid var(--secondary);
  border-width: 0 1.5px 1.5px 0;
  content: "";
  rotate: -45deg;
  transition: rotate 120ms;
}

[open] > summary::after {
  rotate: 45deg;
}
