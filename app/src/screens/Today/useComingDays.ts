import type { Day, Session } from '@studio/core';
import { startTransition, useState } from 'react';

/** More than fill any screen, so there is always something to scroll. */
const ROWS_AT_A_TIME = 20;

/**
 * The days after today that are drawn so far. A busy week comes as it is scrolled to, since each
 * row slows every later tap. A windowed list cannot place items as tall and uneven as these days.
 */
export function useComingDays(
  today: Day,
  sessions: readonly Session[] = [],
): { days: Day[]; showMore: () => void } {
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const days = new Set(sessions.slice(0, rows).map(({ date }) => date));
  const drawn = sessions.filter(({ date }) => days.has(date)).length;
  return {
    days: [...days].filter((day) => day > today),
    showMore: () => startTransition(() => setRows(drawn + ROWS_AT_A_TIME)),
  };
}
