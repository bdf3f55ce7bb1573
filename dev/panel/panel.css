.workbench {
  display: flex;
  justify-content: center;
  gap: 40px;
  height: 100%;
  padding: 16px;
  box-sizing: border-box;
  background: #d9dae0;
  color: #111827;
}
.phone {
  flex: none;
  align-self: center;
  width: 393px;
  height: min(852px, 100%);
  overflow: hidden;
  border: 8px solid #18181b;
  border-radius: 48px;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.panel {
  width: 440px;
  overflow-y: auto;
  font-size: 13px;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #fff;
}
.panel h2,
.panel p,
.panel ul {
  width: 100%;
  margin: 0;
}
.panel h2 {
  font-size: 14px;
}
.panel ul {
  padding-left: 16px;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel button,
.panel select {
  padding: 5px 10px;
  border: 1px solid #d1d5db;
  border-radius: 8px;
  background: #f9fafb;
  font: inherit;
}
