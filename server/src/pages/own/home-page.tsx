import type { JSX } from 'preact';

import { cancellationPolicy } from '../../features/listing/wording';
import { awaitsAnswer, type Overview } from '../../features/signups/own/overview';
import type { RenderedPage } from '../frame/document';
import { Icon } from '../frame/icons';
import { ContactLine } from '../frame/typed-text';
import { type LastPost, News } from './news';
import { OfferCard, RequestRow } from './requests';
import { named, OpenRow, type OpenSession, OwnRow } from './rows';
import { livePage, type View } from './shell';
import { WalletCard } from './wallet';

/** Each list shows this many at a time, so the page is as light in a large studio as a small one. */
export const ROWS_SHOWN = 12;

/** Which part of each list is shown, counted from 0. */
export interface Parts {
  mine: number;
  open: number;
}

interface Home extends LastPost {
  view: View;
  overview: Overview;
  parts: Parts;
  /** The part shown, and one more if there is more. */
  toBook: OpenSession[];
}

function Paging({
  view,
  parts,
  list,
  more,
}: Home & { list: keyof Parts; more: boolean }): JSX.Element | null {
  const at = parts[list];
  const to = (part: number): string => `${view.home}?${list}=${part}#${list}`;
  if (at === 0 && !more) return null;
  return (
    <p class="paging">
      {at > 0 && <a href={to(at - 1)}>Earlier classes</a>}
      {more && <a href={to(at + 1)}>Later classes</a>}
    </p>
  );
}

function Banner({ view, overview, toBook }: Home): JSX.Element {
  const next = overview.sessions.find(({ state }) => state === 'booked');
  return (
    <header class="banner">
      <p class="eyebrow">
        <span dir="auto">{view.studio.name}</span>
        <span class="signal">Live</span>
      </p>
      <h1>
        Hi <bdi>{overview.first_name}</bdi>
      </h1>
      <p>{next ? `Next: ${named(view, next)}` : 'You have nothing booked yet.'}</p>
      {toBook.length > 0 && next && <a href="#open">Book a class</a>}
    </header>
  );
}

function Mine(home: Home): JSX.Element {
  const { view, overview, parts } = home;
  const { sessions } = overview;
  const requests = overview.requests.filter((request) => !awaitsAnswer(request));
  const rest = sessions.slice(parts.mine * ROWS_SHOWN);
  return (
    <>
      {requests.length > 0 && (
        <section id="requests">
          <h2>Your requests</h2>
          <ul>
            {requests.map((request) => (
              <RequestRow view={view} request={request} />
            ))}
          </ul>
        </section>
      )}
      {sessions.length > 0 && (
        <section id="mine">
          <h2>
            Your classes <span class="muted">{view.formats.zone}</span>
          </h2>
          <ul>
            {rest.slice(0, ROWS_SHOWN).map((session) => (
              <OwnRow view={view} session={session} />
            ))}
          </ul>
          <Paging {...home} list="mine" more={rest.length > ROWS_SHOWN} />
        </section>
      )}
    </>
  );
}

function Open(home: Home): JSX.Element {
  const { view, overview, toBook } = home;
  const { name, public_enabled } = view.studio;
  return (
    <section id="open">
      <h2>Book a class</h2>
      {toBook.length > 0 ? (
        <ul>
          {toBook.slice(0, ROWS_SHOWN).map((session) => (
            <OpenRow view={view} session={session} wallet={overview.wallet} />
          ))}
        </ul>
      ) : (
        <p class="nothing">
          {public_enabled
            ? 'There are no other classes to book just now. New ones will show here.'
            : `Booking online is closed for now. To book, ask ${name}.`}
        </p>
      )}
      <Paging {...home} list="open" more={toBook.length > ROWS_SHOWN} />
    </section>
  );
}

function Footer({ view }: { view: View }): JSX.Element {
  const { studio, origin, home } = view;
  const feed = `${origin}${home}/calendar.ics`;
  const notes = [
    ["If you can't come", `${cancellationPolicy(studio)} To leave a term, ask ${studio.name}.`],
    ['Good to know', studio.good_to_know],
    ['Contact', studio.contact && <ContactLine text={studio.contact} country={studio.country} />],
  ];
  return (
    <footer>
      <div class="card">
        <h2>Your classes in your calendar</h2>
        <p>It keeps itself up to date. For Google or Outlook, add this address as a calendar.</p>
        <code>{feed}</code>
        <a class="button plain" href={feed.replace(/^https?/, 'webcal')}>
          <Icon name="calendarAdd" />
          Subscribe
        </a>
      </div>
      <div class="card">
        {notes.map(
          ([heading, text]) =>
            text && (
              <div>
                <h2>{heading}</h2>
                <p class="as-typed" dir="auto">
                  {text}
                </p>
              </div>
            ),
        )}
      </div>
      <p class="muted">Anyone with this link can change your bookings, so keep it to yourself.</p>
    </footer>
  );
}

export function homePage(home: Home): RenderedPage {
  return livePage(
    home.view,
    'Your page',
    <div class="own">
      <Banner {...home} />
      <main>
        <div>
          <News {...home} />
          {home.overview.requests.filter(awaitsAnswer).map((request) => (
            <OfferCard view={home.view} request={request} />
          ))}
          <WalletCard {...home} />
          <Mine {...home} />
        </div>
        <Open {...home} />
      </main>
      <Footer {...home} />
    </div>,
  );
}
