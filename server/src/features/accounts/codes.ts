import { randomInt, randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { addMs, CODE_LENGTH, MINUTE_MS } from '@studio/core';

import { Refusal, unauthorized } from '../../refusal';
import type { Services } from '../../services';
import { clearAttempts, countAttempt } from './attempts';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;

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
    throw new Refusal(503, {
      code: 'mail_unavailable',
      message: 'The code could not be emailed. Check the address and try again.',
    });
  }
}

export async function sendCode(services: Services, email: string): Promise<void> {
  await countAttempt(services, email, 'code');
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    code_hash: await hash(code),
    tries: 0,
    expires_at: addMs(services.clock(), LIFETIME_MINUTES * MINUTE_MS),
  };
  await services.store.shared
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((clash) => clash.column('email').doUpdateSet(fresh))
    .execute();
  await deliver(services, email, code);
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
