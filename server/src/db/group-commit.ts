import { CompiledQuery } from 'kysely';

import type { Transact } from './engine';
import type { Db } from './tables';

/** Bounds how long a read can wait behind one transaction. */
const MOST_IN_A_GROUP = 32;

const BEGIN = CompiledQuery.raw('savepoint work');
const UNDO = CompiledQuery.raw('rollback to work');
const END = CompiledQuery.raw('release work');

interface Waiting {
  /** Does the work, and returns how to tell its caller. */
  run: (transaction: Db) => Promise<() => void>;
  reject: (error: unknown) => void;
}

/**
 * Writes that arrive together share one commit, and so one wait for the disk. Each is undone
 * alone if it throws, and no caller hears anything until the commit is durable.
 */
export function groupCommits(db: Db): Transact {
  const waiting: Waiting[] = [];

  async function commitGroup(): Promise<void> {
    const group = waiting.splice(0, MOST_IN_A_GROUP);
    if (waiting.length > 0) setImmediate(() => void commitGroup());
    try {
      const answers = await db.transaction().execute(async (transaction) => {
        const held: (() => void)[] = [];
        for (const { run } of group) held.push(await run(transaction));
        return held;
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      async function run(transaction: Db): Promise<() => void> {
        await transaction.executeQuery(BEGIN);
        const outcome = work(transaction);
        await outcome.catch(async (error: unknown) => {
          // A full disk ends the whole transaction, and the group must fail for that reason.
          await transaction.executeQuery(UNDO).catch(() => {
            throw error;
          });
        });
        await transaction.executeQuery(END);
        return () => {
          resolve(outcome);
        };
      }
      if (waiting.push({ run, reject }) === 1) setImmediate(() => void commitGroup());
    });
}
