import type { Client, MergePreview } from '@studio/core';

import type { Scope } from '../db/store';
import type { Tables } from '../db/tables';
import type { ClientRow } from '../db/tables/clients';
import { bookingsWhere } from '../features/bookings/bookings';
import { cancelDoubles, findDoubles, moveBookings } from '../features/bookings/doubles';
import { returnPackSession } from '../features/bookings/packs';
import { settleBookings } from '../features/bookings/settle';
import { currentId, findClient } from '../features/clients/clients';
import { endLinks } from '../features/clients/links';
import { belongingsOf, joinRecords } from '../features/clients/merge';
import { mergedDetails } from '../features/clients/merged-details';
import { moveAnswers } from '../features/forms/merge';
import { moveMessages } from '../features/messages/merge';
import { moveAccount } from '../features/money/account';
import { moveSeats } from '../features/seats/merge';
import { moveRequests } from '../features/signups/merge';
import { invalid } from '../refusal';

type Move = (scope: Scope, fromId: string, toId: string) => Promise<void>;

const moveAttendance: Move = async (scope, fromId, toId) => {
  for (const packId of await moveSeats(scope, fromId, toId)) await returnPackSession(scope, packId);
};

/** In order. A test fails when a table that names a client is missing here. */
export const MOVES: [tables: (keyof Tables)[], move: Move][] = [
  [['account_entries', 'purchases'], moveAccount],
  [['bookings', 'packs'], moveBookings],
  [['signup_requests', 'notices', 'client_changes', 'recent_submissions'], moveRequests],
  [['seats', 'attendance', 'make_ups'], moveAttendance],
  [['form_responses', 'personal_links'], moveAnswers],
  [['message_deliveries', 'message_exclusions'], moveMessages],
  [['client_links'], endLinks],
];

async function mergedRecord(scope: Scope, id: string, otherId: string): Promise<ClientRow> {
  const [kept, other] = [await findClient(scope, id), await findClient(scope, otherId)];
  if (kept.id === other.id) throw invalid({ other_id: 'Choose another client.' });
  return mergedDetails(kept, other);
}

export async function previewMerge(
  scope: Scope,
  id: string,
  otherId: string,
): Promise<MergePreview> {
  return {
    client: await mergedRecord(scope, id, otherId),
    moves: await belongingsOf(scope, otherId),
    doubles: (await findDoubles(scope, [id, otherId])).length,
  };
}

/** Moves everything of the other client to this one. Doing it again changes nothing. */
export async function mergeClients(scope: Scope, id: string, otherId: string): Promise<Client> {
  if (otherId !== id && (await currentId(scope, otherId)) === id) return findClient(scope, id);
  const merged = await mergedRecord(scope, id, otherId);
  const doubles = await findDoubles(scope, [id, otherId]);
  await joinRecords(scope, merged, otherId);
  for (const [, move] of MOVES) await move(scope, otherId, id);
  await cancelDoubles(scope, id, doubles);
  await settleBookings(scope, await bookingsWhere(scope, { client_id: id }));
  return findClient(scope, id);
}
