import type { Kysely, UnknownRow } from 'kysely';

import type { Engine } from './engine';

/** The tables as they were at that step, which today's types do not describe. */
export type UntypedDb = Kysely<Record<string, UnknownRow>>;

export interface MigrationTools {
  db: UntypedDb;
  engine: Engine['name'];
  /** Runs statements that both engines take, separated by semicolons. */
  run: (script: string) => Promise<void>;
  /**
   * Gives a table new columns and constraints. Its rows, its indexes and the rows that refer to it
   * stay. A column that the definition leaves out is dropped.
   */
  rebuild: (table: string, definition: string) => Promise<void>;
}

export type Migration = string | ((tools: MigrationTools) => Promise<void>);
