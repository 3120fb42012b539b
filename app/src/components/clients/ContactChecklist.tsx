import { type Client, field, fullName, type ImportResult } from '@studio/core';
import type { TFunction } from 'i18next';
import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportContacts } from '../../data/clients';
import { useStudio } from '../../data/sign-in';
import type { PhoneContact } from '../../services/contacts.types';
import { type Candidate, candidatesFrom } from '../../utils/contacts';
import { dotted } from '../../utils/format';
import { Checklist, Chrome } from '../common';
import { OnlineButton } from '../data';

type Row = ComponentProps<typeof Checklist>['options'][number];

function rowOf(t: TFunction, { id, name, details, duplicateOf, unusablePhone }: Candidate): Row {
  const row = { value: id, label: name, detail: dotted(details.phone, details.email) };
  if (duplicateOf) {
    return {
      ...row,
      detail: dotted(t('intake.contacts.matches', { name: fullName(duplicateOf) }), row.detail),
      pill: { label: t('intake.contacts.duplicate'), tone: 'warning' },
      byHandOnly: true,
    };
  }
  return unusablePhone ? { ...row, pill: { label: t('intake.contacts.checkNumber') } } : row;
}

interface Props {
  contacts: PhoneContact[];
  clients: Client[];
  onImported: (result: ImportResult) => void;
}

export function ContactChecklist({ contacts, clients, onImported }: Props): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const [ticked, setTicked] = useState<string[]>([]);
  const importing = useImportContacts();
  const candidates = useMemo(
    () => candidatesFrom(contacts, clients, country),
    [contacts, clients, country],
  );
  const rows = useMemo(() => candidates.map((each) => rowOf(t, each)), [candidates, t]);
  const tooMany = ticked.length > field.MAX_CLIENTS_AT_ONCE;

  async function send(): Promise<void> {
    const wanted = new Set(ticked);
    const chosen = candidates.filter(({ id }) => wanted.has(id)).map(({ details }) => details);
    const result = await importing.run({ body: { contacts: chosen } });
    if (result) onImported(result);
  }

  return (
    <>
      <Checklist
        label={t('intake.contacts.search')}
        options={rows}
        value={ticked}
        onChange={setTicked}
      />
      <Chrome>
        <OnlineButton
          label={t('intake.contacts.import', { count: ticked.length })}
          note={
            tooMany
              ? t('intake.contacts.tooMany', { count: field.MAX_CLIENTS_AT_ONCE })
              : t('intake.contacts.privacy')
          }
          disabled={ticked.length === 0 || tooMany}
          busy={importing.busy}
          onPress={() => void send()}
        />
      </Chrome>
    </>
  );
}
