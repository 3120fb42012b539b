import { type classApi, classFields, type ClassTemplate, field } from '@studio/core';
import { useState } from 'react';
import type { z } from 'zod';

import type { Write } from '../../data/cache';
import { useClasses, useCreateClass, useUpdateClass } from '../../data/classes';
import { newId } from '../../services/ids';
import type { ClassPlan } from '../../utils/classes';
import { useZodForm, type ZodForm } from '../editing';

/** With a `date` it is a one-off, and the server takes no notice of its weekday or term price. */
const classForm = classFields.extend({ date: field.day.nullable() });

export type ClassValues = z.output<typeof classForm>;

export interface ClassEditing extends Pick<Write<typeof classApi.update>, 'changesIn'> {
  id: string;
  isNew: boolean;
  form: ZodForm<z.input<typeof classForm>, ClassValues>;
  save: (termId: string, values: ClassValues) => Promise<ClassTemplate | undefined>;
  busy: boolean;
}

/** Edits a class, or makes one from a plan. It keeps one id, so saving again never makes a second. */
export function useClassForm(first: ClassPlan & { id?: string }): ClassEditing {
  const form = useZodForm(classForm, first);
  const create = useCreateClass({ form });
  const update = useUpdateClass({ form });
  const [id] = useState(() => first.id ?? newId());
  const isListed = useClasses().data?.some((template) => template.id === id) ?? false;
  return {
    id,
    isNew: first.id === undefined,
    form,
    changesIn: update.changesIn,
    busy: create.busy || update.busy,
    save: (term_id, body) =>
      first.id !== undefined || isListed
        ? update.run({ id, body: { ...body, reprice_draft_places: true } })
        : create.run({ body: { ...body, id, term_id } }),
  };
}
