.panel {
  --page: #dddbd9;
  --card: #fafaf9;
  --text: #0c0a09;
  --supporting-text: #57534d;
  --outline: #c4bfba;
  color-scheme: light dark;
  position: fixed;
  inset: 0;
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  justify-content: safe center;
  gap: 32px;
  padding: 24px;
  overflow: auto;
  background: var(--page);
  color: var(--text);
  font:
    13px/1.4 system-ui,
    sans-serif;
}
@media (prefers-color-scheme: dark) {
  .panel {
    --page: #1c1917;
    --card: #292524;
    --text: #f8f5f1;
    --supporting-text: #beb9b6;
    --outline: #57534d;
  }
}
@media (max-width: 438px) {
  .panel {
    padding: 0;
  }
}
.panel .screen {
  flex: none;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border-radius: 24px;
  box-shadow: 0 0 0 6px #0c0a09;
}
.panel .screen[inert] {
  opacity: 0.4;
}
.panel iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.panel .controls {
  flex: 1 1 320px;
  max-width: 660px;
}
.panel .sections {
  columns: 320px;
  column-gap: 12px;
}
.panel header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
}
.panel h1 {
  flex: 1;
  margin: 0;
  font-size: 17px;
  font-weight: 500;
}
.panel h2 {
  margin: 0 0 4px;
  color: var(--supporting-text);
  font:
    11px ui-monospace,
    monospace;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.panel section {
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--card);
  break-inside: avoid;
}
.panel .field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  min-height: 34px;
}
.panel :is(button, select, input[type="datetime-local"]) {
  box-sizing: border-box;
  min-height: 28px;
  padding: 0 6px;
  border: 1px solid var(--outline);
  border-radius: 7px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.panel select {
  width: 140px;
}
.panel button {
  cursor: pointer;
}
.panel button:active {
  background: var(--outline);
}
.panel input[type="checkbox"] {
  width: 16px;
  height: 16px;
  accent-color: var(--text);
}
.panel :is(p, dt) {
  margin: 2px 0;
  color: var(--supporting-text);
  font-size: 12px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.panel :is(dl, dd) {
  margin: 2px 0 6px;
}
.panel code {
  margin-right: 8px;
  font-size: 12px;
  user-select: all;
}
.panel ul {
  max-height: 240px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
}
.panel li {
  margin-top: 4px;
}
.panel li img {
  width: 40px;
  height: 40px;
  border-radius: 8px;
  object-fit: cover;
}
