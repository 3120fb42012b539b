import type { ComponentChildren, JSX } from 'preact';

import { type PageOptions, type RenderedPage, renderPage } from './document';
import { Icon, type IconName } from './icons';

interface MessageProps {
  title: string;
  text: string;
  /** `check` for a confirmation. */
  icon?: IconName;
  /** What to do next: links or a form, with the `button` class. */
  actions?: ComponentChildren;
}

export function Message({ title, text, icon = 'info', actions }: MessageProps): JSX.Element {
  return (
    <main class="message">
      <span class="emblem">
        <Icon name={icon} />
      </span>
      <h1>{title}</h1>
      <p>{text}</p>
      {actions}
    </main>
  );
}

/** A page that says one thing. */
export function messagePage(message: MessageProps & PageOptions): RenderedPage {
  return renderPage(message, <Message {...message} />);
}
