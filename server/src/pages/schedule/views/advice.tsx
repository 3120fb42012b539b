import { normalisePhone } from '@studio/core';
import type { ComponentChildren, JSX } from 'preact';

import { cancellationPolicy } from '../../../features/listing/wording';
import { Icon, type IconName } from '../../frame/icons';
import type { View } from './live-page';

const EMAIL = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/;
const WEB = /(?:https?:\/\/|www\.)\S*[\w/]/;
const PHONE = /[+(]?\d[\d ().-]{5,}\d/;
const REACHABLE = new RegExp(`(${WEB.source}|${EMAIL.source}|${PHONE.source})`);

function linkTo(found: string, country: string): string | null {
  if (found.startsWith('www.')) return `https://${found}`;
  if (/^https?:\/\//.test(found)) return found;
  if (found.includes('@')) return `mailto:${found}`;
  // Hours such as 9.00-17.00 would pass for a number.
  if (found.includes('.') && found.includes('-')) return null;
  const phone = normalisePhone(found, country);
  return phone && `tel:${phone}`;
}

/** Her words as typed, with each number, email and web address ready to tap. */
export function ContactLine({ text, country }: { text: string; country: string }): JSX.Element {
  const parts = text.split(REACHABLE).map((part, at) => {
    const href = at % 2 === 1 && linkTo(part, country);
    if (!href) return part;
    return (
      <a href={href} {...(href.startsWith('http') && { target: '_blank', rel: 'noopener' })}>
        {part}
      </a>
    );
  });
  return <>{parts}</>;
}

interface TopicProps {
  icon: IconName;
  title: string;
  children: ComponentChildren;
}

function Topic({ icon, title, children }: TopicProps): JSX.Element {
  return (
    <div class="topic">
      <span class="emblem">
        <Icon name={icon} />
      </span>
      <h3>{title}</h3>
      <p class="prose" dir="auto">
        {children}
      </p>
    </div>
  );
}

export function Advice({ view }: { view: View }): JSX.Element {
  const { studio } = view.listing;
  return (
    <section id="advice" class="week">
      <h2>Good to know</h2>
      <div class="card">
        {studio.good_to_know && (
          <Topic icon="bag" title="Before you come">
            {studio.good_to_know}
          </Topic>
        )}
        <Topic icon="calendar" title="If you cannot come">
          {cancellationPolicy(studio)}
        </Topic>
        {studio.contact && (
          <Topic icon="chat" title="Get in touch">
            <ContactLine text={studio.contact} country={studio.country} />
          </Topic>
        )}
      </div>
    </section>
  );
}
