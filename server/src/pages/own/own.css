/* A client's own page, and the step between one of its rows and a change. */
.own,
.own main,
.own main > div,
.own section:not(.choice),
.own ul,
.own footer,
footer .card,
.choice,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}

#live p {
  text-wrap: pretty;
}

.own {
  max-width: 36rem;
  margin-inline: auto;
  padding: 16px 16px 32px;
}

.own main > div:empty {
  display: none;
}

.banner {
  gap: 6px;
  padding: 20px;
  background:
    radial-gradient(
      circle at 100% 0,
      #0000 4.5rem,
      #0000000d 0 8.5rem,
      #00000017 0 12.5rem,
      #0000001f 0
    ),
    var(--accent) linear-gradient(60deg, var(--accent-stops) 165%);
}

.banner h1 {
  font-size: min(1.25rem + 2.6vw, 2.5rem, 10vw);
  line-height: 1.15;
  letter-spacing: -0.02em;
}

.banner a {
  outline-color: currentColor;
  color: inherit;
}

.banner > a {
  display: grid;
  place-items: center;
  justify-self: start;
  min-height: 44px;
  margin-top: 8px;
  padding-inline: 20px;
  border-radius: 12px;
  background: #00000038;
  font: 600 0.875rem var(--heading);
  text-decoration: none;
}

.eyebrow {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 600 0.8125rem/1.4 var(--heading);
}

/* Keeps its room while hidden, so that nothing moves when the connection comes and goes. */
.signal {
  flex: none;
  padding: 2px 10px;
  border-radius: 99px;
  background: #00000038;
  font-size: 0.75rem;
  visibility: hidden;
}

.signal::before {
  content: '';
  display: inline-block;
  width: 7px;
  height: 7px;
  margin: 0 6px 1px 0;
  border-radius: 50%;
  background: #7dffa0;
}

[data-live] .signal {
  visibility: visible;
}

.news {
  --tone: var(--good);
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid var(--tone);
  border-radius: 16px;
  background: color-mix(in srgb, var(--tone) 7%, var(--surface));
}

.news.problem {
  --tone: var(--warning);
}

.news .icon {
  color: var(--tone);
}

.as-typed {
  white-space: pre-line;
}

#wallet dl {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
}

#wallet dl > div {
  flex: 1 1 auto;
}

#wallet :is(dt, dd) {
  color: var(--muted);
  font-size: 0.8125rem;
}

#wallet dt {
  color: var(--secondary);
  font-family: var(--heading);
  font-weight: 600;
}

#wallet strong {
  display: block;
  color: var(--text);
  font: 700 1.5rem/1.35 var(--display);
}

#wallet p {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  color: var(--secondary);
  font-size: 0.9375rem;
}

#wallet b {
  display: block;
  color: var(--text);
}

.own section:not(.card) > h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
  margin-top: 16px;
}

.own section:not(.card) > h2::before {
  content: '';
  align-self: center;
  width: 3px;
  height: 1em;
  border-radius: 2px;
  background: var(--accent-text);
}

.own h2 .muted {
  margin-left: auto;
  font: 0.8125rem var(--body);
}

.own ul {
  gap: 8px;
  padding: 0;
  list-style: none;
}

.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 10px;
  padding: 12px 12px 12px 24px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: var(--secondary);
  font-size: 0.875rem;
}

.swatch {
  position: absolute;
  top: 14px;
  left: 11px;
  width: 4px;
  height: calc(100% - 28px);
  border-radius: 2px;
}

.when {
  min-width: 3.75rem;
  color: var(--muted);
  font-size: 0.8125rem;
  white-space: nowrap;
}

.when strong {
  display: block;
  color: var(--text);
  font: 700 1rem/1.25 var(--display);
}

.what {
  flex: 1000 1 6.5rem;
}

.what h3 {
  color: var(--text);
  font-size: 0.9375rem;
}

.what .pill {
  margin-top: 4px;
}

/* Where there is no room beside the words, a button takes a whole line under them. */
.row > :is(.button, form) {
  flex: 1 0 6rem;
}

.row .button {
  min-height: 44px;
  padding: 4px 8px;
  font-size: 0.8125rem;
}

.row.off {
  border-style: dashed;
  background: none;
}

.off .swatch {
  fill: var(--border);
}

.off :is(strong, h3) {
  color: var(--muted);
  text-decoration: line-through;
}

.nothing {
  padding: 16px;
  border-radius: 20px;
  background: var(--raised);
  color: var(--secondary);
}

.paging {
  display: flex;
  justify-content: space-around;
}

.paging a,
.back {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  font: 600 0.875rem var(--heading);
  text-decoration: none;
}

.own footer {
  margin-top: 16px;
}

footer h2 {
  font-size: 1rem;
}

footer .card p,
.choice p,
#about {
  color: var(--secondary);
  font-size: 0.9375rem;
}

footer code {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--raised);
  font: 0.8125rem/1.3 var(--body);
  user-select: all;
}

footer > p,
.step > .muted {
  text-align: center;
}

.step {
  gap: 12px;
  max-width: 32rem;
}

.back {
  justify-self: start;
  margin-block: -8px -4px;
}

.step .banner p {
  display: flex;
  gap: 8px;
}

.choice {
  gap: 6px;
}

.choice h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.choice form {
  margin-top: 8px;
}

.offered {
  border-color: var(--accent-text);
  box-shadow: 0 0 0 1px var(--accent-text);
}

.offered .cost {
  color: var(--text);
  font-family: var(--heading);
  font-weight: 600;
}

.offered form {
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 8px;
}

.costly {
  border-color: var(--warning);
  background: color-mix(in srgb, var(--warning) 6%, var(--surface));
}

@media (min-width: 60rem) {
  .own {
    max-width: 68rem;
    gap: 20px;
    padding: 24px 32px 32px;
  }

  .own .banner {
    padding: 28px 32px;
  }

  .own main:not(:has(> div:empty)),
  .own footer {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    column-gap: 32px;
  }

  .own main #open h2,
  .own main > div > section:not(.card):first-child h2 {
    margin-top: 0;
  }

  .banner > a {
    display: none;
  }

  footer > p {
    grid-column: 1 / -1;
  }

  .step {
    padding-top: 48px;
  }
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(1.1);
  }

  .button.plain:hover {
    border-color: var(--accent-text);
    filter: none;
  }
}
