import { type Term } from '@studio/core';

import { useGenerateSessions } from '../../data/sessions';
import { useActivateTerm } from '../../data/terms';

interface MakeReady {
  run: (term: Term) => Promise<boolean>;
  busy: boolean;
}

/** Generates a term's sessions and activates it. For a term with no clients yet, which is free. */
export function useMakeReady(): MakeReady {
  const generate = useGenerateSessions();
  const activate = useActivateTerm();
  return {
    busy: generate.busy || activate.busy,
    run: async ({ id, status }) =>
      (await (status === 'draft'
        ? activate.run({ id })
        : generate.run({ body: { term_id: id } }))) !== undefined,
  };
}
