.framed-preview {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  padding: 24px;
  overflow: auto;
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: light-dark(#14304f, #e9f0f8);
  color-scheme: light dark;
  accent-color: var(--accent);
  background: light-dark(#dde4ed, #060c13);

  --accent: light-dark(#1864ab, #74c0fc);
  --muted: light-dark(#526783, #9db0c7);
}

.framed-preview iframe {
  position: sticky;
  top: 0;
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 0;
  border-radius: 36px;
  box-shadow:
    0 0 0 8px light-dark(#14202e, #33465c),
    0 16px 48px #0004;
}

.controls {
  width: 640px;
  min-width: 312px;
  columns: 312px;
  column-gap: 12px;
}

.controls section {
  display: grid;
  gap: 6px;
  padding: 14px 16px;
  margin-bottom: 12px;
  background: light-dark(#fff, #172636);
  border-radius: 16px;
  break-inside: avoid;
}

.controls h2 {
  margin: 0 0 2px;
  font-size: 14px;
}

.controls label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
  white-space: nowrap;
}

.controls output {
  color: var(--muted);
  text-align: end;
  overflow-wrap: anywhere;
  white-space: normal;
}

.controls select {
  width: 150px;
  padding: 5px 6px;
  font: inherit;
  color: inherit;
  background: light-dark(#edf1f6, #233448);
  border: 0;
  border-radius: 8px;
}

.controls input {
  width: 16px;
  height: 16px;
  margin: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 4px;
}

.actions > * {
  flex: auto;
  padding: 8px 10px;
  font: inherit;
  font-weight: 600;
  color: var(--accent);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  background: light-dark(#e7f5ff, #173a5c);
  border: 0;
  border-radius: 10px;
}

.actions > :active {
  opacity: 0.6;
}
