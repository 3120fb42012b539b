import { hash, verify } from '@node-rs/argon2';

import type { Scope } from '../../db/store';
import { unauthorized } from '../../refusal';
import type { Services } from '../../services';
import { clearAttempts, countAttempt } from './attempts';
import { studioOwnedBy } from './studio';
import { revokeOtherTokens } from './tokens';

/** Keyboards differ in how they compose accented letters. */
function normalised(password: string): string {
  return password.normalize('NFKC');
}

/** Signs out everyone but the holder of `keptToken`, as the old password may be in other hands. */
export async function setPassword(
  { store }: Services,
  { studio }: Scope,
  password: string,
  keptToken = '',
): Promise<void> {
  const password_hash = await hash(normalised(password));
  await store.write(studio.id, async (scope) => {
    await scope.db.updateTable('studios').set({ password_hash }).execute();
    await revokeOtherTokens(scope, keptToken);
  });
}

export async function checkPassword(
  services: Services,
  email: string,
  password: string,
): Promise<void> {
  await countAttempt(services, email, 'password');
  const stored = (await studioOwnedBy(services.store.shared, email))?.password_hash;
  // With no password to check, the same work is done, so timing reveals no account.
  const matches = stored
    ? await verify(stored, normalised(password))
    : await hash(password).then(() => false);
  if (!matches)
    throw unauthorized('That email and password do not match. Try again, or use a code.');
  await clearAttempts(services.store.shared, email, 'password');
}
