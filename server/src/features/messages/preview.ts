import {
  fillPlaceholders,
  fullName,
  hasUnpairedBrace,
  isSameCopy,
  MAX_RECIPIENTS,
  type Message,
  type MessagePreview,
  MY_LINK_DUMMY,
  PERSONAL_PLACEHOLDERS,
  placeholdersIn,
  type PlaceholderValues,
  reach,
} from '@studio/core';
import { uniqWith } from 'lodash-es';

import { decimal } from '../../amounts';
import type { Scope } from '../../db/store';
import { formatsFor } from '../../formats';
import { invalid } from '../../refusal';
import type { Services } from '../../services';
import { scheduleUrl } from '../accounts/studio';
import { balancesOf } from '../money/balances';
import { membersOf } from './audience';

function requireFillable({ body, audience }: Message, values: PlaceholderValues): void {
  const unfilled = placeholdersIn(body).find(
    (name) => !PERSONAL_PLACEHOLDERS.includes(name) && !values[name],
  );
  if (!unfilled) return;
  if (unfilled === 'how_to_pay') {
    throw invalid({
      body: '{how_to_pay} cannot be filled in until you say how to pay in Settings.',
    });
  }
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
  const values = {
    ...members.values,
    studio: studio.name,
    link,
    my_link: MY_LINK_DUMMY,
    how_to_pay: studio.how_to_pay,
  };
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
  const used = placeholdersIn(body);
  const named = used.includes('amount') ? reached : [];
  const balances = await balancesOf(
    scope,
    named.map(({ client_id }) => client_id),
  );
  const { amount } = formatsFor(studio);
  const owedBy = (id: string): string => amount(decimal(scope, balances.get(id)?.owed ?? 0));
  const recipients = reached.map(({ first_name, ...recipient }) => ({
    ...recipient,
    body: fillPlaceholders(body, { ...values, first_name, amount: owedBy(recipient.client_id) }),
  }));
  const isPersonal = used.some((name) => PERSONAL_PLACEHOLDERS.includes(name));
  return {
    route: services.gateways.messaging[channel] ? 'server' : 'phone',
    audience_name: members.name,
    audience_when: members.when ?? '',
    recipient_count: recipients.length,
    copy_count: uniqWith(recipients, isSameCopy).length,
    recipients,
    excluded: outcomes.filter((outcome) => 'reason' in outcome),
    link_is_off: !studio.public_enabled && used.includes('link'),
    cancelled_before_date: used.includes('date') ? (members.cancelledFirst ?? null) : null,
    unpaired_brace: hasUnpairedBrace(body),
    group_body: isPersonal ? null : fillPlaceholders(body, values),
    reusable_body: fillPlaceholders(body, members.values ?? {}),
  };
}
