.prose {
  color: var(--secondary);
  font-size: 0.9375rem;
  white-space: pre-line;
}

#timetable {
  display: grid;
  gap: 8px;
  margin-top: 24px;
  border-radius: 24px;
  scroll-margin-top: 20px;
}

#timetable h2 {
  font: 700 min(1.5rem, 10vw) / 1.25 var(--display);
  letter-spacing: -0.01em;
}

#timetable hgroup p {
  color: var(--accent-text);
  font: 600 0.9375rem/1.4 var(--heading);
}

#timetable div {
  display: grid;
  grid-template-columns: 2.5rem minmax(0, 1fr);
  align-items: center;
  gap: 4px 8px;
  padding-block: 8px;
  border-bottom: 1px solid var(--border);
}

#timetable dt {
  font: 600 0.8125rem var(--heading);
}

#timetable dd {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  grid-column: 2;
  align-items: baseline;
  column-gap: 8px;
  padding: 7px 10px;
  overflow: hidden;
  border-radius: 10px;
  font-size: 0.9375rem;
}

#timetable .swatch {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0.18;
}

#timetable small {
  flex-basis: 100%;
  color: var(--secondary);
  font-size: 0.75rem;
}

#timetable > p {
  font-size: 0.75rem;
  text-align: center;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
  gap: 12px;
}

.cards .card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  border-radius: 20px;
}

.cards h3 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: -4px;
  font-size: 1.125rem;
}

.cards .swatch {
  flex: none;
  width: 12px;
  height: 12px;
  border-radius: 4px;
}

.time {
  display: grid;
  gap: 4px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  color: var(--secondary);
  font-size: 0.875rem;
}

/* Cards side by side end level. */
.time:first-of-type {
  margin-top: auto;
}

.time b {
  color: var(--text);
  font-size: 0.9375rem;
}

.venue {
  display: flex;
  gap: 4px;
}

.venue .icon {
  height: 1.4em;
}

/* With a thumb's room around it. */
.venue a {
  flex: none;
  align-self: start;
  margin: -12px -8px -12px auto;
  padding: 12px 8px;
  font: 600 0.8125rem/1.25rem var(--heading);
}

.deal {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 6px;
}

.deal p {
  flex: auto;
}

.deal p:not(:nth-last-child(2)) {
  flex-basis: 100%;
}

.deal b {
  font: 700 1.125rem var(--display);
}

.deal .button {
  min-height: 44px;
  margin-left: auto;
  padding: 4px 14px;
  font-size: 0.8125rem;
}

#advice .card {
  display: grid;
  gap: 20px;
  border-radius: 20px;
}

.topic {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 2px 12px;
}

.topic .emblem {
  grid-row: span 2;
}

@media (max-width: 22.4rem) {
  .topic,
  #timetable div {
    grid-template-columns: minmax(0, 1fr);
  }

  .deal .button {
    flex-basis: 100%;
  }

  .topic .emblem {
    display: none;
  }

  #timetable dd {
    grid-column: 1;
  }
}

/* The days stand side by side, above the dated list. */
@media (min-width: 64rem) {
  .schedule:not(.bare) #timetable {
    grid-area: timetable;
    gap: 12px;
    margin: 0;
    padding: 20px 24px 24px;
  }

  .schedule:not(.bare) #timetable p {
    display: none;
  }

  .schedule:not(.bare) #timetable dl {
    display: grid;
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 12px;
  }

  .schedule:not(.bare) #timetable div {
    display: flex;
    flex-direction: column;
    align-items: stretch;
    gap: 6px;
    padding: 0;
    border: 0;
  }

  .schedule:not(.bare) #timetable dd {
    flex-direction: column;
    flex-wrap: nowrap;
  }
}
