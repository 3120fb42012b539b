import { type Client, clientApi, formatPhone, fullName } from '@studio/core';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ask, Checklist, Sheet, toast } from '../../components/common';
import { quoteNote } from '../../components/credits/quoteNote';
import { OnlineButton } from '../../components/data';
import { useDeleteClients } from '../../data/clients';
import { planned } from '../../data/credits';
import { useStudio } from '../../data/sign-in';
import { dotted } from '../../utils/format';

interface Props {
  clients: Client[];
  onClose: () => void;
}

export function BulkDelete({ clients, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const [ticked, setTicked] = useState<string[]>([]);
  const removal = useDeleteClients();
  const count = ticked.length;
  const options = useMemo(
    () =>
      clients.map((client) => ({
        value: client.id,
        label: fullName(client),
        detail:
          dotted(client.phone && formatPhone(client.phone, country), client.email) || undefined,
      })),
    [clients, country],
  );

  async function remove(): Promise<void> {
    const request = { body: { client_ids: ticked } };
    const agreed = await ask({
      title: t('clients.many.removeTitle', { count }),
      message: t('clients.page.removeMessage'),
      note: quoteNote(planned(clientApi.removeMany, request)),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed || !(await removal.run(request))) return;
    toast({ message: t('clients.many.removed', { count }) });
    onClose();
  }

  const button = (
    <OnlineButton
      kind="danger"
      label={t('clients.many.removeTicked', { count })}
      disabled={count === 0}
      busy={removal.busy}
      onPress={() => void remove()}
    />
  );
  return (
    <Sheet tall title={t('clients.many.remove')} onClose={onClose} footer={button}>
      <Checklist
        label={t('clients.search')}
        options={options}
        value={ticked}
        onChange={setTicked}
      />
    </Sheet>
  );
}
