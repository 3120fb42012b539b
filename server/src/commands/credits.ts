import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { field, type ReceiptStore, receiptStores } from '@studio/core';
import { type Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { databaseFile, type Store } from '../db/store';
import { studioOwnedBy } from '../features/accounts/studio';
import { appendToLedger } from '../features/credits/ledger';
import { takeRefundNotice, transactionNamed } from '../features/credits/store-refunds';
import { WHOLE_SHARE } from '../gateways/receipts/verdict';
import { readSettings } from '../settings';
import { auditStudio } from '../workflows/audit';
import { openEnvironment } from './environment';

const MAX_GRANT = 100_000;

const creditCount = z
  .string()
  .regex(/^\d+$/, `Give a whole number from 1 to ${MAX_GRANT}.`)
  .transform(Number)
  .pipe(field.wholeNumber(1, MAX_GRANT));

function readAs<Value>(schema: z.ZodType<Value>): (typed: string) => Value {
  return (typed) => {
    const read = schema.safeParse(typed);
    if (!read.success) throw new InvalidArgumentError(read.error.issues[0]?.message ?? '');
    return read.data;
  };
}

async function withStore(work: (store: Store) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  // Opening would make an empty database, which passes any audit.
  if (settings.DATABASE_URL === undefined && !existsSync(databaseFile(settings))) {
    throw new Error(`Check DATA_DIR: there is no database in ${resolve(settings.DATA_DIR)}.`);
  }
  const { store } = await openEnvironment();
  await work(store).finally(store.close);
}

async function grant(store: Store, email: string, credits: number): Promise<void> {
  const studio = await studioOwnedBy(store.shared, email);
  if (!studio) throw new Error(`No studio belongs to ${email}.`);
  const balance = await store.write(studio.id, async (scope) => {
    await appendToLedger(scope, 'grant', [{ delta: credits }]);
    return scope.studio.credit_balance;
  });
  console.log(`Granted ${credits} to ${email}. The balance is now ${balance}.`);
}

async function revoke(store: Store, from: ReceiptStore, id: string, share: number): Promise<void> {
  const now = new Date().toISOString();
  const transaction_id = await transactionNamed(store.shared, from, id);
  const notice = { store: from, transaction_id, notice_id: randomUUID(), share, signed_at: now };
  const outcome = await takeRefundNotice(store, notice, now);
  if (outcome === null) {
    throw new Error(
      `No studio holds the ${from} purchase ${id}, so check the id. This is noted in case its receipt comes later.`,
    );
  }
  const { email, balance, owed } = outcome;
  const rest = owed > 0 ? ` ${owed} more will come out of the next purchase.` : '';
  console.log(`The balance of ${email} is now ${balance}.${rest}`);
}

async function audit(store: Store): Promise<void> {
  const studios = await store.shared.selectFrom('studios').select(['id', 'owner_email']).execute();
  let mismatches = 0;
  for (const { id, owner_email } of studios) {
    const found = await auditStudio(store, id);
    for (const mismatch of found) console.error(`${owner_email}: ${mismatch}`);
    mismatches += found.length;
  }
  console.log(`Studios audited: ${studios.length}. Mismatches: ${mismatches}.`);
  if (mismatches > 0) process.exitCode = 1;
}

export function addCreditCommands(program: Command): void {
  program
    .command('grant')
    .description('add credits to a studio')
    .argument('<email>', "the owner's email address", readAs(field.email))
    .argument('<credits>', `how many, from 1 to ${MAX_GRANT}`, readAs(creditCount))
    .action((email: string, credits: number) => withStore((store) => grant(store, email, credits)));
  program
    .command('revoke-purchase')
    .description('take back the credits of a purchase that its store refunded')
    .argument('<store>', receiptStores.join(', '), readAs(field.choice(receiptStores)))
    .argument('<transaction>', "its id; for Play, the order's id or the purchase token")
    .option('--undo', 'give the credits back')
    .action((from: ReceiptStore, id: string, { undo }: { undo?: boolean }) =>
      withStore((store) => revoke(store, from, id.trim(), undo ? 0 : WHOLE_SHARE)),
    );
  program
    .command('audit')
    .description("check every studio's credits and its clients' accounts")
    .action(() => withStore(audit));
}
