.control-panel {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  align-items: center;
  padding: 16px;
  background: var(--color-muted);
  color: var(--color-foreground);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.control-panel iframe {
  flex: none;
  width: 390px;
  height: 844px;
  padding-top: 16px;
  max-height: 100%;
  border: 0;
  border-radius: 32px;
  background: var(--color-background);
  box-shadow: 0 0 0 6px var(--color-foreground);
}
.control-panel aside {
  display: grid;
  gap: 12px;
  width: 440px;
  max-height: 100%;
  overflow-y: auto;
}
.control-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--color-card);
}
.control-panel h1 {
  font-size: 22px;
  font-weight: 700;
}
.control-panel h2 {
  width: 100%;
  font-size: 15px;
  font-weight: 600;
}
.control-panel p {
  width: 100%;
  color: var(--color-muted-foreground);
}
.control-panel [role='alert'] {
  color: var(--color-destructive);
}
.control-panel button {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--color-accent);
  color: var(--color-accent-foreground);
  font-weight: 600;
  cursor: pointer;
}
.control-panel button:disabled {
  opacity: 0.45;
  cursor: default;
}
.control-panel .relative-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  width: 100%;
  min-height: 36px;
}
.control-panel .relative-row span {
  flex: 1;
  color: var(--color-muted-foreground);
}
