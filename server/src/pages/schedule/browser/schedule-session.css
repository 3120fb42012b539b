.back {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 6px;
  min-height: 44px;
  margin-block: -4px -8px;
  font: 600 0.9375rem var(--heading);
  text-decoration: none;
}

#live .session .banner {
  padding: 20px;
}

#live .session h1 {
  margin-block: 8px;
}

.session .banner time {
  margin-right: 4px;
  font: 600 1.125rem var(--heading);
}

.session.cancelled .banner time {
  text-decoration: line-through;
}

.session > .prose {
  padding-inline: 4px;
  font-size: 1rem;
}

.session #advice {
  margin-top: 8px;
}

.facts .venue .icon {
  display: none;
}

.facts .muted + .pill {
  margin-top: 4px;
}

.facts {
  padding-block: 4px;
}

.facts div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  padding-block: 12px;
}

.facts div + div,
#others li + li {
  border-top: 1px solid var(--border);
}

.facts dd {
  flex: 1 1 8rem;
}

.facts dt {
  width: 5rem;
  color: var(--muted);
  font-size: 0.875rem;
}

#actions .main {
  flex-basis: 100%;
  min-height: 52px;
  font-size: 1rem;
}

#others {
  margin-top: 8px;
}

#live #others ul {
  gap: 0;
  padding-inline: 16px;
}

#others a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 52px;
  color: inherit;
  text-decoration: none;
}

#others a:is(:hover, :active) {
  color: var(--accent-text);
}
