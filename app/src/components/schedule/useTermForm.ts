import { type Term, type termApi, termFields } from '@studio/core';
import { useState } from 'react';
import type { z } from 'zod';

import type { Write } from '../../data/cache';
import { useToday } from '../../data/sign-in';
import { useCreateTerm, useTerms, useUpdateTerm } from '../../data/terms';
import { newId } from '../../services/ids';
import { planTerm } from '../../utils/terms';
import { useZodForm, type ZodForm } from '../editing';

export type TermValues = z.output<typeof termFields>;
export type TermForm = ZodForm<z.input<typeof termFields>, TermValues>;

export interface TermEditing extends Pick<Write<typeof termApi.update>, 'changesIn'> {
  form: TermForm;
  save: (values: TermValues) => Promise<Term | undefined>;
  busy: boolean;
}

/** Edits `term`, or makes one. A new term keeps one id, so saving again never makes a second. */
export function useTermForm(term: Term | undefined): TermEditing {
  const today = useToday();
  const terms = useTerms().data ?? [];
  const form = useZodForm(termFields, term ?? planTerm(today, terms.at(-1)));
  const create = useCreateTerm({ form });
  const update = useUpdateTerm({ form });
  const [freshId] = useState(newId);
  const saved = term ?? terms.find(({ id }) => id === freshId);
  return {
    form,
    changesIn: update.changesIn,
    busy: create.busy || update.busy,
    save: (body) =>
      saved ? update.run({ id: saved.id, body }) : create.run({ body: { ...body, id: freshId } }),
  };
}
