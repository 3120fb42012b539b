import type { Generated } from 'kysely';

/** A studio's handle fills in and filters by `studio_id`; queries never name it. */
export interface OfStudio {
  studio_id: Generated<string>;
}

export interface Entity extends OfStudio {
  id: string;
}
