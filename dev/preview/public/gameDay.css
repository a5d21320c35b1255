/* The widget and the lock screen, with the lengths and colours of their native views. */

.surface {
  --background: #15181e;
  --accent: #ffcc00;
  --text: #ffffff;
  --text-secondary: #a0aab5;

  display: flex;
  box-sizing: border-box;
  margin: 0;
  padding: 16px;
  border-radius: 22px;
  outline: 1px solid light-dark(transparent, #393939);
  background: var(--background);
  color: var(--text);
  line-height: 1.25;
  white-space: nowrap;
}

.surface[data-win='true'] {
  --background: #ffcc00;
  --accent: #15181e;
  --text: #15181e;
  --text-secondary: #15181e;
}

.surface strong,
.surface small {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

.surface small {
  color: var(--text-secondary);
  font-size: 12px;
}

.crest,
.widget-disc {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 50%;
  font-family: Outfit-Bold, sans-serif;
}

.crest {
  width: 36px;
  box-shadow: inset 0 0 0 1px rgb(255 255 255 / 35%);
  color: #ffffff;
  font-size: 12px;
}

.widget-grid {
  display: grid;
  grid-template: 158px 158px / 158px minmax(0, 1fr);
  gap: 12px;
  margin-top: 12px;
}

.task-buttons {
  display: grid;
  gap: 12px;
}

.square-widget {
  flex-direction: column;
  font-size: 13px;
}

.widget-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: auto;
}

.widget-badge {
  padding: 3px 8px;
  border: 1px solid;
  border-radius: 999px;
  color: var(--accent);
  font:
    11px Pretendard-Bold,
    sans-serif;
}

.widget-headline {
  color: var(--accent);
  font:
    36px Outfit-Bold,
    sans-serif;
}

.wide-widget {
  grid-column: span 2;
  align-items: center;
  gap: 8px;
}

.widget-details {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
  min-width: 0;
}

.widget-opponent {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 100%;
  margin: 8px 0;
  font-size: 15px;
}

.widget-disc {
  width: 96px;
  background: var(--accent);
  color: var(--background);
  font-size: 24px;
}

.live-score {
  flex-direction: column;
  gap: 4px;
  margin-top: 12px;
  padding-bottom: 4px;
}

.live-score[data-stale='true'] {
  --accent: #a0aab5;
  --text: #a0aab5;
}

.score-row,
.score-status {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.score-team {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  width: 72px;
  font-size: 11px;
}

.score-team strong {
  max-width: none;
}

.score-pair {
  color: var(--text-secondary);
  font:
    36px Outfit-Bold,
    sans-serif;
}

.score-pair [data-leading='false'] {
  color: var(--text);
}

.score-pair [data-leading='true'] {
  color: var(--accent);
}

.score-status {
  gap: 8px;
}

.score-status small {
  flex: 1;
  white-space: normal;
  word-break: keep-all;
}

.score-period {
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--background);
  font-size: 12px;
}

.score-clock {
  font:
    15px Outfit-Bold,
    sans-serif;
}

.side-panel .score-status button {
  padding: 0 4px;
  border: 0;
  background: none;
  color: #ffcc00;
}

.side-panel .notification {
  display: grid;
  width: 100%;
  margin-top: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  text-align: start;
}

.game-buttons {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
  margin-top: 12px;
}

.game-buttons button:disabled {
  opacity: 0.4;
  cursor: default;
}
