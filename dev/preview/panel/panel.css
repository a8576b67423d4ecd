:root {
  color-scheme: light dark;
  font:
    13px/1.45 system-ui,
    sans-serif;
  color: light-dark(#111827, #eef0f6);
  background: light-dark(#dde1ec, #05070b);
  --muted: light-dark(#555e74, #a3abbf);
  --border: light-dark(#e3e6ee, #2a3040);
}

body,
h1,
h2,
p,
dl,
dd,
pre {
  margin: 0;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  box-sizing: border-box;
  height: 100dvh;
  padding: 20px;
}

.device {
  max-height: 100%;
  overflow: hidden;
  border-radius: 36px;
  outline: 8px solid light-dark(#111827, #2a3040);
}

.device iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  flex: none;
  box-sizing: border-box;
  width: 340px;
  max-height: 100%;
  padding: 16px;
  overflow-y: auto;
  border-radius: 16px;
  background: light-dark(#ffffff, #181c27);
}

h1 {
  font-size: 16px;
}

h2 {
  font-size: 13px;
}

section {
  display: grid;
  gap: 4px;
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

p,
dd,
pre {
  color: var(--muted);
}

pre {
  font: inherit;
  white-space: pre-wrap;
}

output {
  font-weight: 600;
  color: light-dark(#2f49c7, #b4c1ff);
}

summary {
  padding: 6px 0;
  cursor: pointer;
}

.row,
.buttons {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 2px 0;
}

select,
button {
  padding: 4px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  font: inherit;
  background: light-dark(#f6f7fb, #232836);
}

select {
  width: 148px;
}

button {
  flex: 1;
  cursor: pointer;
}

/* The complement of FRAME_MEDIA_QUERY in displays.ts. */
@media (width < 800px) {
  #root {
    padding: 0;
  }

  .device {
    width: 100% !important;
    height: 100% !important;
    border-radius: 0;
    outline: none;
  }

  .panel {
    display: none;
  }
}
