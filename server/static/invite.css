@font-face {
  font-family: Outfit;
  font-weight: 700;
  font-display: swap;
  src: url('Outfit-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --body-font: Pretendard, system-ui, sans-serif;
  --display-font: Outfit, var(--body-font);
  --accent: #ffcc00;
  --accent-text: #7a6200;
  --background: #ffffff;
  --surface: #ffffff;
  --inset: #f5f7fa;
  --text: #111111;
  --secondary-text: #5f6368;
  --border: #e5e7eb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent-text: #ffcc00;
    --background: #000000;
    --surface: #161616;
    --inset: #1a1a1a;
    --text: #ffffff;
    --secondary-text: #a0aab5;
    --border: rgb(255 255 255 / 15%);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 430px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 8px 16px 24px;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.45 var(--body-font);
  overflow-wrap: anywhere;
  word-break: keep-all;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

header a {
  padding: 12px 0 12px 16px;
  color: var(--accent-text);
  font-weight: 700;
}

.wordmark {
  font: 700 1.5rem var(--display-font);
}

.wordmark span {
  color: var(--accent-text);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 20px;
  padding: 16px 0 24px;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.5rem;
  line-height: 1.25;
}

h2 {
  font-size: 1rem;
}

p,
footer {
  color: var(--secondary-text);
}

footer {
  font-size: 0.8125rem;
  text-align: center;
}

.app-icon {
  align-self: center;
}

.introduction {
  text-align: center;
  text-wrap: balance;
}

/* The ticket has one palette in both themes. */
.ticket {
  color: #ffffff;
}

.ticket-header {
  display: flex;
  justify-content: space-between;
  padding: 12px 20px;
  border-bottom: 2px solid var(--accent);
  border-radius: 20px 20px 0 0;
  background: #1f232b;
}

.ticket-header strong {
  color: var(--accent);
}

.ticket-header,
.team small,
.stub dt {
  font: 700 0.75rem var(--display-font);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.matchup {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  padding: 20px 12px;
  background: #15181e;
}

.matchup::before {
  content: 'VS';
  grid-area: 1 / 2;
  color: var(--accent);
  font: 700 1.75rem/64px var(--display-font);
}

.team {
  display: flex;
  flex-direction: column;
  align-items: center;
  line-height: 1.3;
  text-align: center;
}

.team svg {
  width: 64px;
  height: 64px;
}

.team circle {
  stroke: rgb(255 255 255 / 35%);
  stroke-width: 3;
}

.team text {
  fill: #ffffff;
  font: 700 33px var(--display-font);
  text-anchor: middle;
}

.team small {
  margin: 8px 0 4px;
  color: #a0aab5;
}

.stub {
  position: relative;
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: baseline;
  gap: 8px 16px;
  padding: 20px;
  border-top: 2px dashed #15181e;
  border-radius: 0 0 20px 20px;
  background: #f4efe1;
  color: #111111;
  font-weight: 700;
}

.stub::before,
.stub::after {
  content: '';
  position: absolute;
  top: -13px;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--background);
}

.stub::before {
  left: -12px;
}

.stub::after {
  right: -12px;
}

.stub dt {
  color: #7a6200;
}

.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  border: 1px solid var(--border);
  border-radius: 12px;
  color: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
}

.button:active {
  opacity: 0.7;
}

.button.primary {
  position: sticky;
  bottom: 16px;
  border: 0;
  background: var(--accent);
  color: #000000;
}

.fallback {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.fallback code {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--inset);
  font-size: 0.8125rem;
  -webkit-user-select: all;
  user-select: all;
}
