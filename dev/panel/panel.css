.workbench {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100%;
  padding: 0 24px;
  box-sizing: border-box;
  color-scheme: light dark;
  background: light-dark(#e9eaee, #050505);
  color: light-dark(#111827, #f3f4f6);
}
.phone {
  flex: none;
  align-self: center;
  width: 393px;
  height: min(852px, 100% - 48px);
  overflow: hidden;
  border: 8px solid light-dark(#18181b, #3a3a40);
  border-radius: 48px;
  box-shadow: 0 16px 48px rgb(0 0 0 / 18%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.panel {
  flex: 0 1 840px;
  overflow-y: auto;
  font-size: 13px;
  line-height: 1.45;
  accent-color: #5563d9;
  scrollbar-width: thin;
}
.panel header {
  padding: 24px 4px 12px;
}
.panel h1 {
  margin: 0;
  font-size: 18px;
}
.panel .sections {
  columns: 360px;
  column-gap: 12px;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: light-dark(#fff, #1f1f1f);
  break-inside: avoid;
}
.panel :is(h2, p, pre, ul) {
  width: 100%;
  margin: 0;
}
.panel h2 {
  font-size: 14px;
}
.panel p {
  color: light-dark(#636a77, #9ca3af);
  font-variant-numeric: tabular-nums;
}
.panel pre {
  white-space: pre-wrap;
}
.panel ul {
  padding: 0;
  list-style: none;
}
.panel ul:empty::before {
  content: 'None';
  color: light-dark(#636a77, #9ca3af);
}
.panel li + li {
  margin-top: 6px;
  padding-top: 6px;
  border-top: 1px solid light-dark(#e5e7eb, #333338);
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel label:has(select) {
  width: 100%;
  justify-content: space-between;
}
.panel :is(button, select, input:not([type])) {
  max-width: 100%;
  box-sizing: border-box;
  padding: 5px 10px;
  border: 1px solid light-dark(#e5e7eb, #333338);
  border-radius: 10px;
  background: light-dark(#f3f4f6, #2c2c2e);
  font: inherit;
}
.panel button {
  cursor: pointer;
}
.panel button:hover {
  border-color: light-dark(#636a77, #9ca3af);
}
.panel a {
  color: light-dark(#5563d9, #818cf8);
}
