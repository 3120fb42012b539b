import { groupBy } from 'lodash-es';
import type { JSX } from 'preact';

import type { Formats } from '../../formats';
import type { OpenPlace } from '../../features/signups/open-places';
import { placeValue } from './posted';

/** At or below this, the number of spaces is worth telling. */
const FEW_SPACES = 3;

export interface PlaceChoice {
  offers: OpenPlace[];
  chosen: OpenPlace | undefined;
  /** The offers are one class's, which the visitor came for. Otherwise they are everything. */
  linked: boolean;
}

type Props = PlaceChoice & { formats: Formats };

function whatIs({ term }: OpenPlace): string {
  if (!term) return 'One session';
  return term.begun ? 'Rest of term' : 'Whole term';
}

function whenIs({ term, date, start_time }: OpenPlace, formats: Formats): string {
  const time = formats.time(start_time);
  if (!term) return `${formats.day(date)}, ${time}`;
  if (term.sessions_left === 1) return `1 session, on ${formats.day(date)}`;
  const count = `${term.sessions_left} sessions from ${formats.date(date)}`;
  return `${formats.weekday(term.weekday)}s, ${time} · ${count}`;
}

function Spaces({ left }: { left: number }): JSX.Element | null {
  if (left > FEW_SPACES) return null;
  return <span class="pill warning">{left === 0 ? 'Full · waiting list' : `${left} left`}</span>;
}

function OneClass({ offers, chosen, formats }: Props): JSX.Element {
  return (
    <fieldset class="field">
      <legend class="unseen">What would you like to book?</legend>
      {offers.map((offer) => (
        <label class="choice offer">
          <input
            type="radio"
            name="place"
            value={placeValue(offer)}
            checked={offer === chosen}
            data-full={offer.spaces_left === 0 ? '' : undefined}
          />
          <b>{whatIs(offer)}</b> <b>{formats.price(offer.price)}</b>{' '}
          <span class="detail">
            {whenIs(offer, formats)} <Spaces left={offer.spaces_left} />
          </span>
        </label>
      ))}
    </fieldset>
  );
}

function EveryClass({ offers, chosen, formats }: Props): JSX.Element {
  const inBrief = (offer: OpenPlace): string =>
    [
      offer.name,
      offer.term ? whatIs(offer).toLowerCase() : whenIs(offer, formats),
      formats.price(offer.price),
      ...(offer.spaces_left === 0 ? ['full, waiting list'] : []),
    ].join(' · ');
  const heading = (ofClass: OpenPlace[]): string | undefined => {
    const { name, term, start_time } = ofClass.find((offer) => offer.term) ?? {};
    return term && start_time
      ? `${String(name)}, ${formats.weekday(term.weekday)}s ${formats.time(start_time)} (${term.name})`
      : undefined;
  };
  return (
    <div class="field">
      <label for="place">One session, or the whole term</label>
      <select id="place" name="place">
        <option value="">No class for now</option>
        {Object.values(groupBy(offers, 'class_id')).map((ofClass) => (
          <optgroup label={heading(ofClass)}>
            {ofClass.map((offer) => (
              <option
                value={placeValue(offer)}
                selected={offer === chosen}
                data-full={offer.spaces_left === 0 ? '' : undefined}
              >
                {inBrief(offer)}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
    </div>
  );
}

export function PlaceSection(props: Props): JSX.Element | null {
  const { offers, linked, formats } = props;
  const [first] = offers;
  if (!first) return null;
  return (
    <section class="card">
      <div>
        <h2>{linked ? first.name : 'Choose a class'}</h2>
        <p class="muted">{[linked && first.location, formats.zone].filter(Boolean).join(' · ')}</p>
      </div>
      {linked ? <OneClass {...props} /> : <EveryClass {...props} />}
    </section>
  );
}
