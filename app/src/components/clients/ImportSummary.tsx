import { fullName, type ImportResult } from '@studio/core';
import truncate from 'lodash/truncate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, NothingYet, Notice, Sheet } from '../common';
import { ClassThenPrice } from '../schedule/EnrolSheet';
import { ConsentSheet } from './ConsentSheet';

interface Props {
  result: ImportResult;
  onDone: () => void;
}

export function ImportSummary({ result: { items, flagged }, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'consent' | 'class'>();
  const close = (): void => setAsking(undefined);
  const clientIds = items.map(({ id }) => id);
  const flaggedIds = new Set(flagged.map(({ client_id }) => client_id));
  const toCheck = items.filter(({ id }) => flaggedIds.has(id)).map(fullName);
  const names = truncate(toCheck.join(', '), { length: 200, separator: ', ' });
  return (
    <>
      {toCheck.length > 0 && (
        <Notice tone="warning" message={t('intake.contacts.flagged', { names })} />
      )}
      <NothingYet
        glyph="checkCircle"
        tone="good"
        title={t('intake.contacts.done', { count: items.length })}
        message={t('intake.contacts.consent')}
        action={{ label: t('clients.consent.record'), onPress: () => setAsking('consent') }}
      >
        <ActionButton
          kind="outlined"
          label={t('intake.contacts.enrol')}
          onPress={() => setAsking('class')}
        />
        <ActionButton kind="quiet" label={t('common.done')} onPress={onDone} />
      </NothingYet>
      {asking === 'consent' && (
        <ConsentSheet clientIds={clientIds} onClose={close} onRecorded={close} />
      )}
      {asking === 'class' && (
        <Sheet title={t('intake.contacts.enrol')} onClose={close}>
          <ClassThenPrice imported clientIds={clientIds} onClose={close} />
        </Sheet>
      )}
    </>
  );
}
