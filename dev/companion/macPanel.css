.mac-panel {
  width: 100%;
  max-width: 340px;
  overflow-wrap: anywhere;
}

.mac-panel h3 {
  margin: 12px 0 4px;
  font-size: 12px;
}

.mac-hero b {
  display: block;
  font-size: 24px;
}

.mac-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: 6px 0;
}

.mac-row progress,
.mac-row small {
  width: 100%;
}

.mac-row small,
.mac-row code {
  white-space: pre-wrap;
}

.mac-row small,
.mac-row.muted {
  opacity: 0.7;
}

.mac-row.code code {
  font-size: 24px;
  font-weight: 600;
}

.mac-row.warning b,
.mac-row.text.warning {
  color: #a84d08;
}

.mac-row.danger b,
.mac-row.text.danger {
  color: #c81e1e;
}
