html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #c9d1d6;
  color: #10202a;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
}
input:focus,
textarea:focus {
  outline: none;
}

.workspace {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 24px;
  padding: 24px;
  overflow: auto;
}
.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: hidden;
  position: relative;
  border-radius: 40px;
  background: #070c10 url('/splash.png') center / 160px no-repeat;
}
.workspace.phone-only {
  padding: 0;
  overflow: hidden;
}
.phone-only .phone {
  border-radius: 0;
}

.panel {
  flex: none;
  width: 400px;
  overflow: auto;
  padding: 4px 16px 16px;
  border-radius: 12px;
  background: #fff;
}
.panel h1 {
  font-size: 17px;
}
.panel fieldset {
  min-width: 0;
  margin: 12px 0;
  border: 1px solid #dde4e9;
  border-radius: 8px;
}
.panel legend {
  font-weight: 600;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}
.panel label span {
  flex: 1;
}
.panel input:focus {
  outline: revert;
}
.panel input[type='number'] {
  width: 80px;
}
.panel ol {
  margin: 0;
  padding-left: 24px;
  overflow-wrap: anywhere;
}

/* Phones take the highlight from the input's selectionColor, which browsers ignore. */
.phone ::selection {
  background: color-mix(in srgb, currentColor 25%, transparent);
}
