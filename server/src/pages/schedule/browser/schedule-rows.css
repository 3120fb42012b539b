#live ul {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.week {
  display: grid;
  gap: 16px;
  margin-top: 36px;
  scroll-margin-top: 20px;
}

#zone + .week {
  margin-top: 16px;
}

.week h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  font: 700 1.5rem/1.25 var(--display);
  letter-spacing: -0.01em;
}

.week .muted {
  font: 0.875rem var(--body);
  letter-spacing: 0;
}

.day > :first-child {
  display: flex;
  align-items: baseline;
  gap: 8px;
  margin-bottom: 8px;
  font-size: 0.9375rem;
}

.day > :first-child::before {
  content: '';
  align-self: center;
  width: 3px;
  height: 1em;
  border-radius: 2px;
  background: var(--accent-text);
}

.row {
  position: relative;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: start;
  gap: 10px 12px;
  padding: 14px 12px 12px 26px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: var(--secondary);
  font-size: 0.875rem;
}

.row .swatch {
  position: absolute;
  top: 16px;
  left: 11px;
  width: 4px;
  height: calc(100% - 32px);
  border-radius: 2px;
}

.when {
  min-width: 3.25rem;
  color: var(--muted);
  white-space: nowrap;
}

.when strong {
  display: block;
  color: var(--text);
  font: 700 1.125rem/1.375rem var(--display);
}

.when small {
  font-size: 0.6875rem;
}

.twelve-hour,
.twelve-hour ~ .offer p:first-child {
  min-width: 4.25rem;
}

.what :is(h3, h4) {
  color: var(--text);
}

.what a {
  color: inherit;
  text-decoration: none;
}

/* The whole row opens the session. */
.what a::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 20px;
}

.what a:active::after {
  background: #80808014;
}

.spaces {
  white-space: nowrap;
}

.offer {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  gap: 8px 12px;
}

.offer p {
  min-width: 3.25rem;
  color: var(--muted);
  font-size: 0.75rem;
  line-height: 1.3;
}

.offer b {
  display: block;
  color: var(--text);
  font-size: 0.875rem;
}

.offer .button {
  position: relative;
  min-width: 6.5rem;
  min-height: 44px;
  margin-left: auto;
  padding: 4px 12px;
  font-size: 0.8125rem;
}

.row.cancelled {
  padding-bottom: 14px;
  border-style: dashed;
  background: none;
}

.row.cancelled .swatch {
  fill: var(--border);
}

.row.cancelled :is(strong, h4) {
  color: var(--muted);
  text-decoration: line-through;
}

.gap {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--raised);
  color: var(--secondary);
  font-size: 0.875rem;
}

.gap .emblem {
  background: var(--surface);
  font-size: 1.1rem;
}

.gap b {
  display: block;
  color: var(--text);
  font-size: 0.9375rem;
}

/* On the narrowest screens the name takes a line of its own. */
@media (max-width: 22.4rem) {
  .row {
    grid-template-columns: minmax(0, 1fr) auto;
    row-gap: 4px;
  }

  .when {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: 8px;
  }

  .what {
    grid-area: 2 / 1 / auto / -1;
  }

  .offer {
    column-gap: 8px;
    margin-top: 4px;
  }

  .offer .button {
    width: min-content;
    padding-inline: 8px;
    font-size: 0.75rem;
  }
}

@media (min-width: 44rem) {
  .row {
    grid-template-columns: auto minmax(0, 1fr) auto minmax(18.5rem, auto);
    align-items: center;
    column-gap: 20px;
    padding-block: 14px;
  }

  .offer {
    grid-column: 4;
  }

  .offer .button {
    min-width: 8.75rem;
  }

  .cancelled .spaces {
    grid-column: 4;
    justify-self: end;
  }
}

@media (hover: hover) {
  .what a:hover {
    color: var(--accent-text);
  }

  .button:hover {
    filter: brightness(1.1);
  }
}
