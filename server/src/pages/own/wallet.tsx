import { minBy, sumBy } from 'lodash-es';
import type { JSX } from 'preact';

import type { Overview } from '../../features/signups/own/overview';
import { HowToPay } from '../frame/typed-text';
import type { View } from './shell';

interface Figure {
  label: string;
  value: string | number;
  note?: string | false;
}

function figuresOf({ formats }: View, { owed, on_account, wallet }: Overview): Figure[] {
  const { makeUps, packs, packDays } = wallet;
  const useBy = (items: { expires_on: string | null }[]): string | false => {
    const day = minBy(items, 'expires_on')?.expires_on;
    return day != null && `${items.length > 1 ? 'First ends' : 'Use by'} ${formats.date(day)}`;
  };
  const packNotes = [packDays.length > 0 && `${packDays.length} booked`, useBy(packs)];
  return [
    Number(owed) > 0 && { label: 'To pay', value: formats.price(owed) },
    Number(on_account) > 0 && {
      label: 'On account',
      value: formats.price(on_account),
      note: 'Pays for your next booking',
    },
    makeUps.length > 0 && {
      label: makeUps.length === 1 ? 'Make-up' : 'Make-ups',
      value: makeUps.length,
      note: useBy(makeUps),
    },
    packs.length > 0 && {
      label: 'Pack classes',
      value: sumBy(packs, 'sessions_left'),
      note: packNotes.filter(Boolean).join(' · '),
    },
  ].filter((figure) => figure !== false);
}

/** What they owe, and what they have to spend. */
export function WalletCard({
  view,
  overview,
}: {
  view: View;
  overview: Overview;
}): JSX.Element | null {
  const figures = figuresOf(view, overview);
  if (figures.length === 0) return null;
  const { how_to_pay, name, country } = view.studio;
  return (
    <section id="wallet" class="card" aria-label="Your account">
      <dl>
        {figures.map(({ label, value, note }) => (
          <div>
            <dt>{label}</dt>
            <dd>
              <strong>{value}</strong> {note}
            </dd>
          </div>
        ))}
      </dl>
      {Number(overview.owed) > 0 && (
        <p class="as-typed" dir="auto">
          <b>How to pay</b>{' '}
          <HowToPay text={how_to_pay || `Ask ${name} at your next class.`} country={country} />
        </p>
      )}
    </section>
  );
}
