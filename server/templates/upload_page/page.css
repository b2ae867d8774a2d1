/* The colors are those of the app's palette.json. */
:root {
  color-scheme: light dark;
  --background: #fafbfc;
  --card: #ffffff;
  --foreground: #0f172a;
  --muted-foreground: #55657c;
  --primary: #2563eb;
  --link: #1d4ed8;
  --border: #e2e8f0;
  --info: #1e3a8a;
  --info-fill: #dbeafe;
  --success: #15803d;
  --success-fill: #dcfce7;
  --warning: #9a4a06;
  --warning-fill: #fef3c7;
  --destructive: #b91c1c;
  --destructive-fill: #fee2e2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --card: #1e293b;
    --foreground: #f8fafc;
    --muted-foreground: #a3b1c5;
    --link: #93c5fd;
    --border: #334155;
    --info: #dbeafe;
    --info-fill: #1e3a8a;
    --success: #4ade80;
    --success-fill: #143d2a;
    --warning: #fcd34d;
    --warning-fill: #45330f;
    --destructive: #fca5a5;
    --destructive-fill: #4c1d1d;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 16px 20px 40px;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
li,
.with-icon {
  display: flex;
  align-items: center;
  gap: 10px;
}
section,
fieldset,
ol {
  display: grid;
  gap: 12px;
}
h1 {
  margin-top: 20px;
  outline: none;
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-wrap: balance;
}
p {
  color: var(--muted-foreground);
}
strong {
  flex: 1;
  font-weight: 600;
}
header {
  flex-wrap: wrap;
}
header strong {
  flex-basis: 10rem;
}
time {
  white-space: nowrap;
}
a {
  padding: 13px 0 13px 8px;
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}
svg {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

fieldset {
  margin-top: 4px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  border: 0;
  background: var(--primary);
  color: #ffffff;
}
a:active,
button:active,
button:disabled {
  opacity: 0.6;
}
progress {
  width: 100%;
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 5px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

.initials,
.thumbnail,
.tile {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 40px;
  height: 40px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--info-fill);
  color: var(--info);
  font-size: 16px;
  font-weight: 700;
}
.thumbnail,
.thumbnail img {
  width: 52px;
  height: 52px;
  object-fit: cover;
}
.thumbnail {
  border: 1px solid var(--border);
}
.hint,
.footnote,
.error {
  font-size: 0.875rem;
}
.hint {
  text-align: center;
}
.error {
  padding: 12px;
  border-radius: 12px;
  background: var(--destructive-fill);
  color: var(--destructive);
}

.result {
  justify-items: center;
  padding-top: 14vh;
  text-align: center;
}
.result button {
  margin-top: 12px;
}
.tile {
  width: 88px;
  height: 88px;
  border-radius: 28px;
}
.tile svg {
  scale: 2;
}
.success {
  background: var(--success-fill);
  color: var(--success);
}
.warning {
  background: var(--warning-fill);
  color: var(--warning);
}
