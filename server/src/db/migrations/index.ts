import type { Migration } from '../migration';
import { accounts } from './001-accounts';
import { schedule } from './002-schedule';
import { clients } from './003-clients';
import { bookings } from './004-bookings';
import { credits } from './005-credits';
import { storeTransactions } from './006-store-transactions';
import { signups } from './007-signups';
import { messages } from './008-messages';
import { assistants } from './009-assistants';
import { sessionsToCome } from './010-sessions-to-come';
import { studioPolicies } from './011-studio-policies';
import { clientAccounts } from './012-client-accounts';
import { seats } from './013-seats';
import { live } from './014-live';
import { alerts } from './015-alerts';
import { studioPhotos } from './016-studio-photos';
import { clientPages } from './017-client-pages';
import { storeRefunds } from './018-store-refunds';
import { oneRecord } from './019-clients';
import { assistantSignIn } from './020-assistant-sign-in';
import { erasing } from './021-erasing';
import { waitingList } from './022-waiting-list';
import { notReached } from './024-not-reached';
import { leanerIndexes } from './025-leaner-indexes';

/** Run in order of name, on both engines. A released step never changes. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-schedule': schedule,
  '003-clients': clients,
  '004-bookings': bookings,
  '005-credits': credits,
  '006-store-transactions': storeTransactions,
  '007-signups': signups,
  '008-messages': messages,
  '009-assistants': assistants,
  '010-sessions-to-come': sessionsToCome,
  '011-studio-policies': studioPolicies,
  '012-client-accounts': clientAccounts,
  '013-seats': seats,
  '014-live': live,
  '015-alerts': alerts,
  '016-studio-photos': studioPhotos,
  '017-client-pages': clientPages,
  '018-store-refunds': storeRefunds,
  '019-clients': oneRecord,
  '020-assistant-sign-in': assistantSignIn,
  '021-erasing': erasing,
  '022-waiting-list': waitingList,
  '024-not-reached': notReached,
  '025-leaner-indexes': leanerIndexes,
};
