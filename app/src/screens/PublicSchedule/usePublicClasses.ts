import type { ClassTemplate } from '@studio/core';

import { useClasses } from '../../data/classes';
import { useToday } from '../../data/sign-in';
import { useTerms } from '../../data/terms';

/** The classes that the page describes. Undefined until they are known. */
export function usePublicClasses(): ClassTemplate[] | undefined {
  const today = useToday();
  const active = useTerms().data?.filter(({ status }) => status === 'active');
  const classes = useClasses().data;
  if (active === undefined) return undefined;
  return classes?.filter(
    ({ listed, ended, date, term_id }) =>
      listed && !ended && (date ?? today) >= today && active.some(({ id }) => id === term_id),
  );
}
