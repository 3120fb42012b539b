import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { hash, verify } from '@node-rs/argon2';
import { addMs, CODE_LENGTH, MINUTE_MS } from '@studio/core';

import { SendFailure } from '../../gateways/messaging/gateway';
import { Refusal, unauthorized } from '../../refusal';
import type { Services } from '../../services';
import { clearAttempts, countAttempt, uncountAttempt } from './attempts';
import { requireAdmitted } from './admission';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;
/** The app gives up at 15 seconds. A slower mail server goes on with the code after the reply. */
const WAIT_FOR_MAIL_MS = 10_000;

async function deliver({ gateways, log }: Services, email: string, code: string): Promise<void> {
  const mail = gateways.messaging.email;
  if (!mail) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return;
  }
  try {
    await mail.send({
      id: randomUUID(),
      channel: 'email',
      to: email,
      sender: 'Fitness Studio Admin',
      subject: 'Your sign-in code',
      body: `Your sign-in code is ${code}\n\nIt works once, for ${LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.`,
    });
  } catch (error) {
    log('sending a sign-in code failed', error);
    const refused = error instanceof SendFailure && error.kind === 'permanent';
    const advice = refused
      ? 'Check the address and try again.'
      : 'Try again later, or use your password.';
    throw new Refusal(503, {
      code: 'mail_unavailable',
      message: `The code could not be emailed. ${advice}`,
    });
  }
}

/**
 * A code that was never sent does not count towards the limit. It is not kept either, or each
 * failure would give five free guesses.
 */
export async function sendCode(services: Services, email: string): Promise<void> {
  const db = services.store.shared;
  await requireAdmitted(services, email);
  const attemptId = await countAttempt(services, email, 'code');
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const code_hash = await hash(code);
  const sending = deliver(services, email, code);
  try {
    await Promise.race([sending, sleep(WAIT_FOR_MAIL_MS, null, { ref: false })]);
  } catch (error) {
    await uncountAttempt(db, attemptId);
    throw error;
  }

  const expires_at = addMs(services.clock(), LIFETIME_MINUTES * MINUTE_MS);
  const fresh = { code_hash, tries: 0, expires_at };
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((clash) => clash.column('email').doUpdateSet(fresh))
    .execute();
  sending
    .catch(async () => {
      // It failed after the reply, and counts only if somebody has been guessing at it.
      const untried = await db
        .deleteFrom('sign_in_codes')
        .where((eb) => eb.and({ email, code_hash, tries: 0 }))
        .returning('email')
        .executeTakeFirst();
      if (untried) await uncountAttempt(db, attemptId);
    })
    .catch((error: unknown) => services.log('withdrawing a sign-in code failed', error));
}

export async function spendCode(
  { store, clock }: Services,
  email: string,
  code: string,
): Promise<void> {
  const wrong = (): Refusal =>
    unauthorized('That code is wrong or has expired. Check it, or ask for a new one.');
  // The try is counted before it is checked, so guesses sent together gain nothing.
  const { code_hash } = await store.shared
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expires_at', '>', clock())
    .returning('code_hash')
    .executeTakeFirstOrThrow(wrong);
  if (!(await verify(code_hash, code))) throw wrong();
  await store.shared
    .deleteFrom('sign_in_codes')
    .where((eb) => eb.and({ email, code_hash }))
    .returning('email')
    .executeTakeFirstOrThrow(wrong);
  await clearAttempts(store.shared, email, 'code');
}
