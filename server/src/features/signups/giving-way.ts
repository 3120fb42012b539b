import { compact, sortBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SignupRow } from '../../db/tables/signups';
import { listAsUntold } from './notices';
import { changeRequests, NO_OFFER } from './outcomes';
import { holdsSeats, type Queue } from './queue';
import { asItStands } from './telling';

async function withdrawOffer(scope: Scope, queue: Queue, request: SignupRow): Promise<void> {
  const wasTold = request.told_at !== null;
  await queue.release(scope, queue.heldFor(request));
  await changeRequests(scope, [request], NO_OFFER);
  if (wasTold) await listAsUntold(scope, asItStands(request, queue), 'withdrawn');
}

/** Whether she has given the term place away, as against filling one of its sessions. */
async function termPlaceTaken(scope: Scope, queue: Queue, offer: SignupRow): Promise<boolean> {
  const { id, capacity } = queue.place.template;
  const places = await scope.db
    .selectFrom('bookings')
    .select('created_at')
    .where((eb) => eb.and({ class_id: id, type: 'term', status: 'booked' }))
    .execute();
  if (places.some(({ created_at }) => created_at === scope.now)) return true;
  // An invitation is to last term's place, which may have been an override.
  if (offer.reply_by !== null) return false;
  const offers = queue.requests.filter((each) => each.session_id === null && holdsSeats(each));
  return places.length + offers.length > capacity;
}

/**
 * Held seats never block the instructor, so where she has taken one, the newest offer is withdrawn.
 * A term offer outlives the loss of one session, which it will then overfill as her override.
 */
export async function giveWay(scope: Scope, queue: Queue, keepTermOffers: boolean): Promise<void> {
  const newestFirst = sortBy(queue.requests.filter(holdsSeats), 'offered_at').reverse();
  for (const session of queue.place.ahead) {
    while (session.booked_count + session.held_count > session.capacity) {
      const holders = newestFirst.filter(
        (each) => queue.seatIn(session.id, each)?.request_id === each.id,
      );
      const [newest] = holders;
      if (!newest) break;
      const mayBeWithdrawn =
        newest.session_id !== null ||
        (!keepTermOffers && (await termPlaceTaken(scope, queue, newest)));
      const loser = mayBeWithdrawn ? newest : holders.find(({ session_id }) => session_id !== null);
      if (loser) await withdrawOffer(scope, queue, loser);
      else await queue.release(scope, compact([queue.seatIn(session.id, newest)]));
    }
  }
}
