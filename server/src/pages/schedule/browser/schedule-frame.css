.schedule {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 46rem;
  margin-inline: auto;
  padding: 16px 16px 112px;
}

.schedule.embedded,
.schedule.bare {
  padding-bottom: 16px;
}

/* Rings spread from the corner. They darken the gradient, so the text keeps its contrast. */
#live .banner {
  gap: 20px;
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

#live .banner h1 {
  margin-block: 16px 6px;
  font-size: min(1rem + 4.6vw, 3.25rem, 12vw);
  line-height: 1.12;
  letter-spacing: -0.02em;
}

.banner p {
  max-width: 36rem;
}

.eyebrow {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 600 0.8125rem/1.4 var(--heading);
}

/* Keeps its room while hidden, so that nothing moves when the connection comes and goes. */
.signal {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: 2px 10px 2px 8px;
  border-radius: 99px;
  background: #00000038;
  font-size: 0.75rem;
  visibility: hidden;
}

.signal::before {
  content: '';
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: #7dffa0;
}

[data-live] .signal {
  visibility: visible;
}

.next {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 12px 10px 16px;
  border-radius: 16px;
  outline-color: currentColor;
  background: #00000038;
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}

.next:active {
  background: #00000059;
}

.next b {
  display: block;
  font-size: 1rem;
}

.next .icon {
  transform: scaleX(-1);
}

#zone {
  display: flex;
  align-items: center;
  gap: 6px;
}

#empty {
  max-width: none;
  margin-bottom: 16px;
  padding: 40px 24px 32px;
  border-radius: 24px;
}

#empty p {
  max-width: 26rem;
}

footer {
  margin-top: 12px;
}

footer h2 {
  font-size: 1rem;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

footer .actions {
  margin-top: 12px;
}

.actions .button {
  flex: auto;
  padding-inline: 12px;
}

.actions .plain {
  font-size: 0.875rem;
}

@media (min-width: 64rem) {
  .schedule:not(.bare) {
    grid-template-columns: 19rem minmax(0, 1fr);
    gap: 28px 40px;
    max-width: 72rem;
    padding: 32px;
  }

  #live .schedule .banner {
    grid-column: 1 / -1;
    padding: 40px;
  }

  .schedule:not(.bare) .banner {
    grid-template-columns: minmax(0, 1fr) 19rem;
    align-items: end;
    font-size: 1.125rem;
  }

  .schedule:not(.bare) footer {
    grid-column: 2;
    margin: 0;
  }

  footer .actions .button {
    flex: none;
    padding-inline: 20px;
  }

  .schedule.bare {
    padding-block: 32px;
  }
}

@media print {
  #tools,
  footer,
  .row .button {
    display: none;
  }

  .banner {
    print-color-adjust: exact;
  }

  .row {
    break-inside: avoid;
  }
}
