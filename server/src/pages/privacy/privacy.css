main {
  display: grid;
  gap: 12px;
  max-width: 40rem;
  margin-inline: auto;
  padding: 32px 16px;
}

section {
  display: grid;
  gap: 8px;
}

section p {
  color: var(--secondary);
}
