import { once } from 'lodash-es';

import type { RenderedPage } from '../../frame/document';
import { Message } from '../../frame/message-page';
import type { CurrentListing } from '../listing-cache';
import { schedulePath } from '../links';
import { SWITCHED_OFF } from '../protocol';
import { livePage } from './live-page';

export const NOT_AVAILABLE = 'Schedule not available';

/** The same bytes for a schedule that is switched off and for one that never existed. */
export const unavailablePage = once(() =>
  livePage(
    { title: NOT_AVAILABLE, version: SWITCHED_OFF, frameable: true },
    <Message
      icon="calendar"
      title={NOT_AVAILABLE}
      text="Check the link, or ask your instructor when classes are on."
    />,
  ),
);

export function sessionGonePage({ listing, version }: CurrentListing): RenderedPage {
  const title = 'Session not listed';
  return livePage(
    { title, version, accent: listing.studio.accent },
    <Message
      icon="clock"
      title={title}
      text="It may have started already, or be more than four weeks away."
      actions={
        <a class="button" href={schedulePath(listing)}>
          See the schedule
        </a>
      }
    />,
  );
}
