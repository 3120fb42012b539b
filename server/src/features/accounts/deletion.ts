import { setTimeout as sleep } from 'node:timers/promises';

import type { Store } from '../../db/store';
import { orphanTokens } from './tokens';
import type { Services } from '../../services';

/** A usual studio is gone by then. A large one is erased after the reply. */
const WAIT_FOR_ERASING_MS = 3000;

/** The account is out of reach, and its address free, before the first row is erased. */
export async function deleteAccount({ store, log }: Services, id: string): Promise<void> {
  await store.write(id, async (scope) => {
    await orphanTokens(scope);
    await scope.db
      .updateTable('studios')
      .set({ erasing_since: scope.now, owner_email: id })
      .execute();
  });
  const erasing = store.erase(id).catch((error: unknown) => {
    log('erasing a deleted account was interrupted', error);
  });
  await Promise.race([erasing, sleep(WAIT_FOR_ERASING_MS, null, { ref: false })]);
}

/** Takes up what a stopped server left half erased. */
export async function finishErasing(store: Store): Promise<void> {
  const studios = await store.shared
    .selectFrom('studios')
    .select('id')
    .where('erasing_since', 'is not', null)
    .execute();
  for (const { id } of studios) await store.erase(id);
}
