/* The form page and its confirmation. */
form,
form .card,
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}

.field {
  gap: 6px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
}

.field > label:not(.choice),
.field > legend {
  font: 600 0.875rem/1.4 var(--heading);
}

.field .muted {
  font-family: var(--body);
  font-weight: 400;
}

.back {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 4px;
  min-height: 44px;
  margin-block: -8px;
  font: 600 0.875rem var(--heading);
  text-decoration: none;
}

.banner {
  gap: 2px;
}

.details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 16px;
}

.field > input,
textarea,
select,
.choice {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid var(--muted);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  line-height: 1.375;
  text-overflow: ellipsis;
  /* A link from the list of problems leaves the label in view. */
  scroll-margin-top: 96px;
}

.field > :focus-visible {
  outline-offset: -1px;
}

textarea {
  resize: vertical;
}

/* The browser's own arrow ignores padding. Two small triangles make one that does not. */
select {
  padding-right: 36px;
  background:
    linear-gradient(45deg, transparent 50%, var(--muted) 50%) right 21px center / 6px 6px no-repeat,
    linear-gradient(135deg, var(--muted) 50%, transparent 50%) right 15px center / 6px 6px no-repeat
      var(--surface);
  appearance: none;
}

.field > .short {
  max-width: 14rem;
}

.field > .signature {
  font-style: italic;
}

.field > [aria-invalid],
[aria-invalid] .choice {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}

.problem,
.summary p {
  display: flex;
  gap: 6px;
}

.problem {
  font-size: 0.875rem;
}

.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr));
  gap: 8px;
}

.choice,
.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.choice input,
.tick input {
  flex: none;
  width: 22px;
  height: 22px;
}

.choice:has(:checked) {
  border-color: var(--accent-text);
  background: color-mix(in srgb, var(--accent) 6%, var(--surface));
  box-shadow: 0 0 0 1px var(--accent-text);
}

.offer {
  flex-wrap: wrap;
  row-gap: 2px;
  padding-left: 46px;
  border-radius: 12px;
}

.offer input {
  margin-left: -34px;
}

/* With large text the price moves to a line of its own. */
.offer input + b {
  flex: 1 1 5rem;
}

.offer + .offer {
  margin-top: 4px;
}

.offer .detail {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  color: var(--secondary);
  font-size: 0.875rem;
}

.notice {
  display: grid;
  justify-items: start;
  border-color: var(--warning);
  background: color-mix(in srgb, var(--warning) 6%, var(--surface));
  outline: 0;
  scroll-margin-top: 16px;
}

.notice a {
  display: block;
  width: fit-content;
  margin-bottom: -9px;
  padding-block: 11px;
}

.trap,
.if-full {
  display: none;
}

form:has([data-full]:checked) .if-open {
  display: none;
}

form:has([data-full]:checked) .if-full {
  display: inline;
}

form .button {
  min-height: 52px;
  font-size: 1rem;
}

.footnote {
  text-align: center;
}

.summary {
  display: grid;
  justify-self: stretch;
  gap: 6px;
  margin-bottom: 8px;
  text-align: start;
}

.summary p {
  margin: 0;
}

.summary .cost {
  color: var(--text);
  font-family: var(--heading);
  font-weight: 600;
}

.summary section {
  margin-top: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  text-wrap: wrap;
}

.summary section p,
.as-typed {
  display: block;
  white-space: pre-line;
}
