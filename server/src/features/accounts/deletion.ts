import type { Store } from '../../db/store';

/** The account is out of reach, and its address free, before the first row is erased. */
export async function deleteAccount(store: Store, id: string): Promise<void> {
  await store.write(id, async ({ db, now }) => {
    await db.deleteFrom('sign_in_tokens').execute();
    await db.updateTable('studios').set({ erasing_since: now, owner_email: id }).execute();
  });
  await store.erase(id);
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
