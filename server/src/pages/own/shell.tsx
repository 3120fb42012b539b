import { classColour, type Day } from '@studio/core';
import type { ComponentChildren, JSX } from 'preact';

import type { StudioRow } from '../../db/tables/accounts';
import type { Formats } from '../../formats';
import { type RenderedPage, renderPage } from '../frame/document';
import { Message } from '../frame/message-page';
import { SWITCHED_OFF } from '../schedule/protocol';

/** What every view of a client's own page is drawn with. */
export interface View {
  studio: Pick<
    StudioRow,
    | 'name'
    | 'accent'
    | 'contact'
    | 'country'
    | 'good_to_know'
    | 'how_to_pay'
    | 'notice_hours'
    | 'make_ups_per_term'
    | 'public_enabled'
  >;
  formats: Formats;
  /** An amount in minor units, as a price. */
  price: (minor: number) => string;
  today: Day;
  origin: string;
  /** The page's own path, with its token. */
  home: string;
  version: string;
}

const LIVE = { style: 'own.css', script: 'own.js' };

export function livePage(view: View, title: string, content: JSX.Element): RenderedPage {
  const { studio, version } = view;
  return renderPage(
    { ...LIVE, title: `${title} · ${studio.name}`, accent: studio.accent },
    <div id="live" data-version={version}>
      {content}
    </div>,
  );
}

export const DEAD_LINK = 'This link no longer works. Ask your instructor for a new one.';

/** In the same shell, so that a page which is open when its link is reset empties itself. */
export function deadLinkPage(): RenderedPage {
  const title = 'Link not in use';
  return renderPage(
    { ...LIVE, title },
    <div id="live" data-version={SWITCHED_OFF}>
      <Message title={title} text={DEAD_LINK} />
    </div>,
  );
}

interface RowProps {
  id: string;
  name: string;
  /** The small line and the large one of the first column. */
  when: [string, string];
  detail: string;
  /** It is not going ahead, at least for them. */
  off?: boolean;
  pill?: JSX.Element | false;
  children?: ComponentChildren;
}

export function Row({ id, name, when, detail, off, pill, children }: RowProps): JSX.Element {
  return (
    <li id={id} class={off ? 'row off' : 'row'}>
      <svg class="swatch" aria-hidden="true" fill={classColour(name)}>
        <rect width="100%" height="100%" />
      </svg>
      <p class="when">
        {when[0]} <strong>{when[1]}</strong>
      </p>
      <div class="what">
        <h3 dir="auto">{name}</h3>
        <p>{detail}</p>
        {pill}
      </div>
      {children}
    </li>
  );
}

interface PostProps {
  view: View;
  to: string;
  fields: Record<string, string>;
  children: ComponentChildren;
}

/** Every change is a form's post, because mail scanners follow links. */
export function Post({ view, to, fields, children }: PostProps): JSX.Element {
  return (
    <form method="post" action={`${view.home}/${to}`}>
      {Object.entries(fields).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      {children}
    </form>
  );
}

export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}
