.panel {
  margin: 16px 16px 16px calc(var(--phone-width) + 40px);
  max-width: 840px;
  columns: 250px;
}

/* In a phone-sized viewport the status bar opens the panel over the phone. */
.panel.sheet {
  position: fixed;
  z-index: 3;
  inset: 32px 0 0;
  margin: 0;
  padding: 16px;
  overflow: auto;
  columns: auto;
  background: #e3e6ee;
}

.panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 12px 14px;
  border: 0;
  border-radius: 14px;
  background: #fff;
  break-inside: avoid;
}
.panel legend {
  float: left;
  padding: 0;
  font-family: PretendardStd-SemiBold;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.panel input[type='number'] {
  width: 64px;
}
.panel p {
  margin: 0;
  color: #5b6070;
  overflow-wrap: anywhere;
}
.panel button {
  margin-right: 4px;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: #e9f1fe;
  color: #1463e6;
  font: inherit;
  cursor: pointer;
}
