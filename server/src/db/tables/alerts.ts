import type { Instant } from '@studio/core';

import type { OfStudio } from './columns';

export interface AlertTables {
  /** It belongs to whichever client its response does. */
  alerts: OfStudio & {
    response_id: string;
    question_key: string;
    label: string;
    /** Null for a yes. */
    words: string | null;
    dismissed_at: Instant | null;
  };
}
