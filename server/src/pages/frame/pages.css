/* Shared by every server-rendered page. The colour variables come from theme.ts. */
:root {
  --display: Poppins, system-ui, sans-serif;
  --heading: Montserrat, system-ui, sans-serif;
  --body: Outfit, system-ui, sans-serif;
  color-scheme: light dark;
  accent-color: var(--accent);
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 var(--body);
  word-spacing: 0.05em;
  overflow-wrap: anywhere;
}

h1 {
  font: 700 min(1.5rem, 10vw) / 1.25 var(--display);
}

h2 {
  font: 600 1.125rem/1.33 var(--heading);
}

h3,
h4 {
  font: 600 1rem/1.375 var(--heading);
}

b,
strong {
  font: 600 0.94em var(--heading);
}

a {
  color: var(--accent-text);
  text-underline-offset: 0.2em;
}

.whole,
a[href^='tel:'] {
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* One narrow column of blocks. */
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 36rem;
  margin-inline: auto;
  padding: 16px 16px 32px;
}

.banner {
  display: grid;
  gap: 8px;
  padding: 24px;
  border-radius: 24px;
  background: var(--accent) linear-gradient(135deg, var(--accent-stops) 130%);
  color: var(--on-accent);
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.pill,
.emblem {
  background: var(--raised);
  background: color-mix(in srgb, currentColor 10%, var(--surface));
}

.pill {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 99px;
  color: var(--secondary);
  font: 600 0.75rem/1.5 var(--heading);
}

.good {
  color: var(--good);
}

.warning {
  color: var(--warning);
}

.danger {
  color: var(--danger);
}

/* Filled by default. `main` is a page's one main action; `plain` is quieter. */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font: 600 0.9375rem/1.25 var(--heading);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.main {
  background: var(--accent) linear-gradient(100deg, var(--accent-stops) 130%) border-box;
}

.button.plain {
  color: var(--accent-text);
  border-color: var(--border);
  background: var(--surface);
}

.button:active {
  opacity: 0.85;
  transform: scale(0.97);
}

.emblem {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 0.8em;
  color: var(--accent-text);
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 28rem;
  margin-inline: auto;
  padding: 96px 24px;
  text-align: center;
  text-wrap: balance;
}

.message .emblem {
  margin-bottom: 8px;
  font-size: 1.6rem;
}

.message p {
  margin-bottom: 8px;
  color: var(--secondary);
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: transform 0.15s;
  }
}
