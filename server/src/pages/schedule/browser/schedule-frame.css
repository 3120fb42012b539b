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
  gap: 12px;
  padding: 16px;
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
  margin-top: 2px;
  font-size: min(1rem + 2.6vw, 2.75rem, 10vw);
  line-height: 1.12;
  letter-spacing: -0.02em;
}

.banner p {
  max-width: 40rem;
}

.identity {
  display: flex;
  align-items: center;
  gap: 14px;
}

.identity img {
  flex: none;
  width: clamp(56px, 18vw, 96px);
  height: auto;
  border: 2px solid #ffffff80;
  border-radius: 28%;
}

.identity + p {
  font-size: 0.9375rem;
}

.eyebrow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 10px;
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

.banner nav {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.banner nav a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 44px;
  padding-inline: 4px;
  border-radius: 12px;
  outline-color: currentColor;
  background: #00000038;
  color: inherit;
  font: 600 clamp(0.75rem, 3.4vw, 0.8125rem) var(--heading);
  text-decoration: none;
}

.banner nav a:is(:hover, :active) {
  background: #00000059;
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
  margin-block: 12px;
}

.address {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 6px;
}

#feed {
  flex: 1 1 10rem;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--raised);
  font: 0.8125rem/1.3 var(--body);
  user-select: all;
}

#copy {
  min-height: 44px;
  font-size: 0.875rem;
}

@media (scripting: none) {
  #copy {
    display: none;
  }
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
    grid-template:
      'banner banner'
      'timetable timetable'
      'tools sessions'
      'tools about'
      'tools footer' / 19rem minmax(0, 1fr);
    gap: 0 40px;
    max-width: 72rem;
    padding: 24px 32px 32px;
  }

  #live .schedule .banner {
    margin-bottom: 16px;
    padding: 24px 32px;
  }

  .schedule:not(.bare) .banner {
    grid-area: banner;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: end;
  }

  .schedule:not(.bare) .banner > :not(nav) {
    grid-column: 1;
  }

  .banner nav a {
    padding-inline: 16px;
  }

  .identity + p {
    font-size: 1.0625rem;
  }

  #tools {
    grid-area: tools;
  }

  .schedule:not(.bare) :is(#tools, #sessions) {
    margin-top: 24px;
  }

  .schedule:not(.bare) #sessions {
    grid-area: sessions;
  }

  .schedule:not(.bare) #about {
    grid-area: about;
  }

  .schedule:not(.bare) footer {
    grid-area: footer;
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
  .banner nav,
  .schedule .button {
    display: none;
  }

  .banner,
  #timetable {
    print-color-adjust: exact;
  }

  .row,
  .card {
    break-inside: avoid;
  }
}
