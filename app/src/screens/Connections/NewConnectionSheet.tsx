import { type IssuedMcpToken, mcpScopes, newMcpToken } from '@studio/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckRow, FieldFrame, Sheet, toggled } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { FormText, useField, useGuardedClose, useZodForm } from '../../components/editing';
import { useConnections, useCreateConnection } from '../../data/connections';
import { newId } from '../../services/ids';
import { SCOPE_KEYS } from './scopes';

interface Props {
  onIssued: (issued: IssuedMcpToken) => void;
  onClose: () => void;
}

export function NewConnectionSheet({ onIssued, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(newMcpToken, { label: '', scopes: ['read'] });
  const scopes = useWatch({ control: form.control, name: 'scopes' });
  const { onChange, error } = useField({ form, name: 'scopes' });
  const close = useGuardedClose(form, onClose);
  const create = useCreateConnection({ form });
  // This write ignores idempotency keys, and a browser may resend it unasked.
  const [id] = useState(newId);
  const save = form.submit(async (body) => {
    const issued = await create.run({ body: { ...body, id } });
    if (!issued) return;
    onClose();
    onIssued(issued);
  });

  // After a lost reply the connection exists, and can only be revoked from the list behind.
  const exists = useConnections().data?.some((connection) => connection.id === id);
  useEffect(() => {
    if (exists) onClose();
  }, [exists, onClose]);

  return (
    <Sheet
      title={t('connections.add')}
      onClose={close}
      footer={
        <OnlineButton
          kind="main"
          label={t('connections.create')}
          busy={create.busy}
          onPress={save}
        />
      }
    >
      <FormText
        form={form}
        name="label"
        label={t('connections.label')}
        hint={t('connections.labelHint')}
      />
      <FieldFrame
        label={t('connections.allow')}
        error={error}
        warning={
          scopes.length > 0 && !scopes.includes('read') ? t('connections.withoutRead') : undefined
        }
      >
        {mcpScopes.map((scope) => (
          <CheckRow
            key={scope}
            label={t(`connections.scopes.${SCOPE_KEYS[scope]}`)}
            detail={t(`connections.scopeDetails.${SCOPE_KEYS[scope]}`)}
            value={scopes.includes(scope)}
            onChange={() => onChange(toggled(scopes, scope))}
          />
        ))}
      </FieldFrame>
    </Sheet>
  );
}
