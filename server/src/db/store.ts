import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { type Channel, type Day, dayIn, type Instant } from '@studio/core';
import { Kysely } from 'kysely';

import type { Log } from '../log';
import { notFound, unauthorized } from '../refusal';
import type { Clock } from '../services';
import type { Settings } from '../settings';
import { ChangeFeed } from './change-feed';
import { decodeRows } from './decode-rows';
import type { Engine, Transact } from './engine';
import { eraseStudio } from './erase';
import { WriteRecorder } from './footprint';
import { migrate } from './migrate';
import type { UntypedDb } from './migration';
import { postgresEngine } from './postgres';
import { recordWrite } from './recent-writes';
import { sqliteEngine } from './sqlite';
import { studioFilter } from './studio-filter';
import type { Db, Tables } from './tables';
import type { StudioRow } from './tables/accounts';

/** What this process can send by itself. */
interface Sending {
  channels: readonly Channel[];
  /** For each studio, in 24 hours. */
  dailyLimit: number;
}

/** What an operation works with: one studio at one moment. */
export interface Scope {
  /** Sees and writes only this studio's rows. */
  db: Db;
  /** The same connection with no filter, for the few tables that span studios. */
  shared: Db;
  studio: StudioRow;
  now: Instant;
  today: Day;
  sending: Sending;
  /** A client is acting for themselves, on their own page or a form. */
  byClient?: true;
  /** The classes in which this write may have changed the room, for any reason. */
  roomChanged: Set<string>;
}

export class Store {
  /** Set by the server. A command sends nothing. */
  sending: Sending = { channels: [], dailyLimit: 0 };
  /** The last step of every write, inside its transaction. The server serves the waiting lists here. */
  finishWrite: (scope: Scope) => Promise<void> = () => Promise.resolve();
  private readonly transact: Transact;
  private closed = false;

  constructor(
    /**
     * Unfiltered, and never for use inside `write`: SQLite has one connection. Phones do not hear
     * of what is written through it.
     */
    readonly shared: Db,
    readonly changes: ChangeFeed,
    private readonly engine: Engine,
    private readonly clock: Clock,
    private readonly release: () => Promise<void>,
  ) {
    this.transact = engine.transactions(shared);
  }

  /** For reading. Pass a transaction only to fill a studio that it has just inserted. */
  scope(studio: StudioRow, shared: Db = this.shared): Scope {
    if (studio.erasing_since !== null) throw notFound('studio');
    const now = this.clock();
    const db = shared.withPlugin(studioFilter(studio.id));
    const today = dayIn(now, studio.timezone);
    return { db, shared, studio, now, today, sending: this.sending, roomChanged: new Set() };
  }

  /** One transaction. Its first statement locks the studio, so its writes happen one at a time. */
  async write<Result>(studioId: string, work: (scope: Scope) => Promise<Result>): Promise<Result> {
    const result = await this.transact(async (transaction) => {
      const studio = await transaction
        .updateTable('studios')
        .set((eb) => ({ revision: eb('revision', '+', 1) }))
        .where('id', '=', studioId)
        .where('erasing_since', 'is', null)
        .returningAll()
        // The announcement rides on the lock, which saves each write a round trip.
        .returning(this.engine.announcement.as('announced'))
        .executeTakeFirst();
      if (!studio) throw unauthorized('This account has been deleted.');
      const recorder = new WriteRecorder();
      const scope = this.scope(studio, transaction.withPlugin(recorder));
      const outcome = await work(scope);
      await this.finishWrite(scope);
      await recordWrite(transaction, studio, recorder.footprint);
      return outcome;
    });
    this.changes.emit('changed', studioId);
    return result;
  }

  /** Closing the store cuts this short, which is no fault: housekeeping takes it up again. */
  async erase(studioId: string): Promise<void> {
    try {
      await eraseStudio(this.shared, this.engine.rowId, studioId);
      this.changes.emit('changed', studioId);
    } catch (error) {
      if (!this.closed) throw error;
    }
  }

  readonly close = (): Promise<void> => {
    this.closed = true;
    return this.release();
  };
}

/** Makes the folder, for its owner alone, if it is not there. */
export function databaseFile(settings: Settings): string {
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  return join(settings.DATA_DIR, 'studio.db');
}

export function engineFrom(settings: Settings, log: Log): Engine {
  if (settings.DATABASE_URL !== undefined) return postgresEngine(settings.DATABASE_URL, log);
  return sqliteEngine(databaseFile(settings));
}

export async function openStore(engine: Engine, clock: Clock): Promise<Store> {
  const db = new Kysely<Tables>({ dialect: engine.dialect, plugins: [decodeRows] });
  try {
    await migrate(db.withoutPlugins() as unknown as UntypedDb, engine);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const changes = new ChangeFeed();
  const unfollow = await engine.follow(changes);
  return new Store(db, changes, engine, clock, async () => {
    await unfollow();
    await db.destroy();
  });
}
