import {
  fillPlaceholders,
  fullName,
  MAX_RECIPIENTS,
  type Message,
  type MessagePreview,
  MY_LINK_DUMMY,
  placeholdersIn,
  type PlaceholderValues,
  reach,
} from '@studio/core';

import type { Scope } from '../../db/store';
import { invalid } from '../../refusal';
import type { Services } from '../../services';
import { scheduleUrl } from '../accounts/studio';
import { membersOf } from './audience';

function requireFillable({ body, audience }: Message, values: PlaceholderValues): void {
  const unfilled = placeholdersIn(body).find((name) => name !== 'first_name' && !values[name]);
  if (!unfilled) return;
  const cause =
    audience.type === 'class'
      ? 'this class has no session to come'
      : 'the audience is not a class or a session';
  throw invalid({ body: `{${unfilled}} cannot be filled in, because ${cause}.` });
}

/** Sending runs this again, so the two can never disagree about the rules. */
export async function previewMessage(
  scope: Scope,
  services: Services,
  message: Message,
): Promise<MessagePreview> {
  const { channel, audience, body } = message;
  const { studio } = scope;
  const members = await membersOf(scope, audience);
  const link = scheduleUrl(services.publicUrl(), studio);
  const values = { ...members.values, studio: studio.name, link, my_link: MY_LINK_DUMMY };
  requireFillable(message, values);

  const outcomes = members.clients.map((client) => ({
    client_id: client.id,
    name: fullName(client),
    first_name: client.first_name,
    ...reach(client, channel),
  }));
  const reached = outcomes.filter((outcome) => 'to' in outcome);
  if (reached.length > MAX_RECIPIENTS) {
    throw invalid({
      audience: `That is ${reached.length} recipients, and the limit is ${MAX_RECIPIENTS}. Choose a smaller group.`,
    });
  }
  return {
    route: services.gateways.messaging[channel] ? 'server' : 'phone',
    audience_name: members.name,
    recipient_count: reached.length,
    recipients: reached.map(({ first_name, ...recipient }) => ({
      ...recipient,
      body: fillPlaceholders(body, { ...values, first_name }),
    })),
    excluded: outcomes.filter((outcome) => 'reason' in outcome),
    link_is_off: !studio.public_enabled && placeholdersIn(body).includes('link'),
    reusable_body: fillPlaceholders(body, members.values ?? {}),
  };
}
