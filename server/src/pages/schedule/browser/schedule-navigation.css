#filter {
  position: relative;
  display: flex;
  gap: 8px;
  margin-inline: -16px;
  padding: 4px 16px;
  overflow-x: auto;
  scrollbar-width: none;
}

#filter a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  max-width: min(100%, 15rem);
  min-height: 44px;
  padding: 4px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--secondary);
  font: 600 0.8125rem/1.25 var(--heading);
  text-decoration: none;
}

#filter [aria-current] {
  border-color: var(--text);
  background: var(--text);
  color: var(--surface);
}

#filter .swatch {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
}

#weeks a {
  color: var(--secondary);
  font: 600 0.75rem/1.25 var(--heading);
  text-decoration: none;
}

#weeks a:active {
  background: var(--raised);
}

#weeks a[aria-current='true'] {
  background: var(--raised);
  background: color-mix(in srgb, currentColor 12%, var(--surface));
  color: var(--accent-text);
}

/* A mouse cannot swipe, so the classes wrap instead. */
@media (min-width: 40rem), (pointer: fine) and (min-width: 30rem) {
  #filter {
    flex-wrap: wrap;
  }
}

/* The app's floating bar. Each week shows a pip for each day with a class. */
@media (max-width: 63.99rem) {
  html {
    scroll-padding-bottom: 96px;
  }

  #weeks {
    position: fixed;
    z-index: 2;
    inset: auto 16px 16px;
    display: flex;
    max-width: 28rem;
    margin-inline: auto;
    padding: 6px;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--surface);
    background: color-mix(in srgb, var(--surface) 90%, transparent);
    box-shadow: 0 8px 32px #0000002e;
    backdrop-filter: blur(20px);
  }

  .embedded #weeks {
    position: static;
    max-width: none;
    margin-top: 8px;
    box-shadow: none;
  }

  #weeks a {
    display: grid;
    flex: 1;
    place-content: center;
    justify-items: center;
    gap: 6px;
    min-height: 52px;
    border-radius: 18px;
    /* Five share the screen's width, however large the text is set. */
    font-size: min(0.75rem, 4.5vw);
    text-align: center;
  }

  .marks {
    display: flex;
    gap: 2px;
  }

  .marks span {
    width: 4px;
    height: 4px;
    border-radius: 50%;
    background: var(--border);
    font-size: 0;
  }

  .marks .on {
    background: var(--accent-text);
  }

  .initials {
    display: none;
  }
}

/* The same links as the rows of a calendar. */
@media (min-width: 64rem) {
  #tools {
    position: sticky;
    top: 24px;
    display: flex;
    flex-direction: column;
    align-self: start;
    gap: 16px;
  }

  #weeks {
    order: -1;
    padding: 8px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--surface);
  }

  #weeks a {
    display: flex;
    align-items: center;
    border-radius: 12px;
  }

  #weeks a:hover {
    color: var(--accent-text);
  }

  .label {
    width: 4rem;
    padding-left: 10px;
  }

  .marks {
    display: grid;
    flex: 1;
    grid-template-columns: repeat(7, 1fr);
    padding-right: 4px;
    font: 0.875rem/44px var(--body);
    text-align: center;
  }

  .initials {
    padding-left: 4rem;
    color: var(--muted);
    font-size: 0.75rem;
    line-height: 28px;
  }

  .marks .on {
    background: radial-gradient(circle at 50% 36px, var(--accent-text) 2px, #0000 2.5px);
    color: var(--text);
  }

  .marks .today {
    font-family: var(--display);
    font-weight: 700;
  }

  #filter {
    max-height: max(12rem, 100vh - 22rem);
  }
}
