:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* Wraps Korean between words, as `lineBreakStrategyIOS` does in AppText. */
  word-break: keep-all;
}

#root {
  display: flex;
}

/* A phone draws no focus ring in a text input. TextField marks its own focus. */
input[dir],
textarea {
  outline: none;
}

#status {
  margin: auto;
  font-family: system-ui, sans-serif;
}

.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-width: 0;
  background: light-dark(#eef0f3, #0d0d0d);
  color: light-dark(#111111, #ffffff);
  font:
    14px/1.5 Pretendard-Regular,
    sans-serif;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid light-dark(#111111, #2c2c2e);
  border-radius: 32px;
}

.side-panel {
  display: grid;
  grid-template-columns: minmax(0, 372px);
  align-items: start;
  gap: 12px 24px;
  max-height: calc(100vh - 28px);
  overflow-y: auto;
}

@media (width >= 1130px) {
  .side-panel {
    grid-template-columns: 372px 280px;
  }
}

.side-panel header {
  grid-column: 1 / -1;
}

.panel-column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.side-panel strong {
  font-family: Pretendard-Bold, sans-serif;
  font-weight: normal;
}

.side-panel button {
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid light-dark(#e5e7eb, #393939);
  border-radius: 12px;
  background: light-dark(#f5f7fa, #242424);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.side-panel h1 {
  margin: 0;
  font:
    24px Pretendard-Bold,
    sans-serif;
}

.side-panel h2 {
  margin: 0;
  font:
    15px Pretendard-Bold,
    sans-serif;
}

.side-panel p {
  margin: 4px 0 0;
  color: light-dark(#5f6368, #a0aab5);
}

.side-panel section {
  padding: 16px;
  border: 1px solid light-dark(#e5e7eb, #393939);
  border-radius: 16px;
  background: light-dark(#ffffff, #161616);
}

.side-panel code {
  display: block;
  margin-top: 8px;
  font-size: 12px;
}

.side-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  cursor: pointer;
}

.side-panel [role='switch'] {
  width: 20px;
  height: 20px;
  accent-color: #ffcc00;
}

.system-dialog[open] {
  display: grid;
  justify-items: center;
  gap: 12px;
  width: 260px;
  border: 1px solid light-dark(#e5e7eb, #393939);
  border-radius: 16px;
  font:
    14px/1.5 Pretendard-Regular,
    sans-serif;
}

.system-dialog :is(h2, p) {
  margin: 0;
  font-size: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.system-dialog img {
  max-width: 100%;
  max-height: 55vh;
}

.system-dialog button {
  min-width: 96px;
  min-height: 44px;
  margin: 0 4px;
}

/* A wide window that is narrowed keeps the running app and drops the frame. */
@media (width < 760px) {
  .phone-frame {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .side-panel {
    display: none;
  }
}
