import {
  channels,
  type Client,
  type ClientChanges,
  type Form,
  formatPhone,
  fullName,
  normalisePhone,
} from '@studio/core';
import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';

import { ask } from '../../components/common';
import { useUpdateClient } from '../../data/clients';
import { useSaveResponse } from '../../data/forms';
import { useStudio } from '../../data/sign-in';
import { type ClientValues, type ClientValuesForm, hasAnswers } from './clientValues';

interface Adding {
  /** Resolves to whether all of it was saved. */
  run: (known: Client, typed: ClientValues) => Promise<boolean>;
  busy: boolean;
}

/** What is blank or switched off takes nothing away. */
function additionsTo(known: Client, typed: ClientValues): ClientChanges {
  const { notes = '', tags = [] } = typed;
  const consents = channels.map((channel) => `${channel}_opt_in` as const);
  return pickBy({
    ...Object.fromEntries(consents.map((consent) => [consent, typed[consent]])),
    notes: known.notes.includes(notes) ? undefined : compact([known.notes, notes]).join('\n'),
    tags: tags.length > 0 ? union(known.tags, tags) : undefined,
  });
}

/** Adds a paper form, and all that was typed with it, to a client already on the list. */
export function useAddToClient(form: ClientValuesForm, paper: Form | undefined): Adding {
  const { t } = useTranslation();
  const { country } = useStudio();
  const update = useUpdateClient();
  const addAnswers = useSaveResponse({ form });

  async function changesTo(known: Client, typed: ClientValues): Promise<ClientChanges> {
    const changes = additionsTo(known, typed);
    const phone = typed.phone && (normalisePhone(typed.phone, country) ?? typed.phone);
    const details = { phone, email: typed.email };
    for (const detail of ['phone', 'email'] as const) {
      const [kept, read] = [known[detail], details[detail]];
      if (!read || read === kept) continue;
      const wanted =
        kept === null ||
        (await ask({
          title: t(`intake.scan.replace.${detail}`, { name: fullName(known) }),
          message: t('intake.scan.replace.message', {
            kept: formatPhone(kept, country),
            read: formatPhone(read, country),
          }),
          confirmLabel: t('intake.scan.replace.confirm'),
          cancelLabel: t('intake.scan.replace.keep'),
        }));
      if (wanted) changes[detail] = read;
    }
    return changes;
  }

  return {
    busy: update.busy || addAnswers.busy,
    async run(known, typed) {
      const changes = await changesTo(known, typed);
      if (!isEmpty(changes) && !(await update.run({ id: known.id, body: changes }))) return false;
      if (!paper || !hasAnswers(typed)) return true;
      const body = { client_id: known.id, form_id: paper.id, answers: typed.answers };
      return (await addAnswers.run({ body })) !== undefined;
    },
  };
}
