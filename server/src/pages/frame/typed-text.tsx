import { normalisePhone } from '@studio/core';
import type { JSX } from 'preact';

const EMAIL = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/;
const WEB = /(?:https?:\/\/|www\.)\S*[\w/]/;
const PHONE = /[+(]?\d[\d ().-]{5,}\d/;
const REACHABLE = new RegExp(`(${WEB.source}|${EMAIL.source}|${PHONE.source})`);
const SORT_CODE = /\d+(?:-\d+)+/;
const PAYABLE = new RegExp(`(${WEB.source}|${SORT_CODE.source})`);

function linkTo(found: string, country: string): string | null {
  if (found.startsWith('www.')) return `https://${found}`;
  if (/^https?:\/\//.test(found)) return found;
  if (found.includes('@')) return `mailto:${found}`;
  // Hours such as 9.00-17.00 would pass for a number.
  if (found.includes('.') && found.includes('-')) return null;
  const phone = normalisePhone(found, country);
  return phone && `tel:${phone}`;
}

function Link({ href, text }: { href: string; text: string }): JSX.Element {
  return (
    <a href={href} {...(href.startsWith('http') && { target: '_blank', rel: 'noopener' })}>
      {text}
    </a>
  );
}

interface Props {
  text: string;
  country: string;
}

/** Her words as typed, with each number, email and web address ready to tap. */
export function ContactLine({ text, country }: Props): JSX.Element {
  const parts = text.split(REACHABLE).map((part, at) => {
    const href = at % 2 === 1 && linkTo(part, country);
    return href ? <Link href={href} text={part} /> : part;
  });
  return <>{parts}</>;
}

/** A payment link is ready to tap. A bank's numbers are no phone's, and stay on one line. */
export function HowToPay({ text, country }: Props): JSX.Element {
  const parts = text.split(PAYABLE).map((part, at) => {
    if (at % 2 === 0) return part;
    const href = WEB.test(part) && linkTo(part, country);
    return href ? <Link href={href} text={part} /> : <span class="whole">{part}</span>;
  });
  return <>{parts}</>;
}
