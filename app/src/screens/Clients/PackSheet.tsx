import { type Day, type Pack, packFields } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, ask, layout, Sheet } from '../../components/common';
import { OnlineButton } from '../../components/data';
import {
  FormDate,
  FormMoney,
  FormNumber,
  FormText,
  useGuardedClose,
  useZodForm,
} from '../../components/editing';
import { useDeletePack, usePacks, useSellPack, useUpdatePack } from '../../data/packs';
import { useToday } from '../../data/sign-in';
import { formatDate } from '../../utils/format';

interface Props {
  clientId: string;
  pack: Pack | undefined;
  onClose: () => void;
}

/** Edits a pack, or sells one that starts out like the last one sold. */
export function PackSheet({ clientId, pack, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const latest = usePacks().data?.at(-1);
  const model = pack ?? latest;
  const form = useZodForm(packFields, {
    name: model?.name ?? t('clients.packs.defaultName'),
    sessions_total: model?.sessions_total ?? 10,
    sessions_left: null,
    price: model?.price ?? '',
    expires_on: pack?.expires_on ?? null,
  });
  const close = useGuardedClose(form, onClose);
  const sale = useSellPack({ form });
  const change = useUpdatePack({ form });
  const removal = useDeletePack();

  function agreesToExpired(day: Day): Promise<boolean> {
    return ask({
      title: t('payments.expiredPack.title'),
      message: t('payments.expiredPack.message', { date: formatDate(day) }),
      confirmLabel: t('payments.expiredPack.confirm'),
    });
  }

  const save = form.submit(async (body) => {
    const { expires_on } = body;
    if (!pack && expires_on && expires_on < today && !(await agreesToExpired(expires_on))) return;
    const saving = pack
      ? change.run({ id: pack.id, body })
      : sale.run({ body: { ...body, client_id: clientId } });
    if (await saving) onClose();
  });

  async function remove({ id, name }: Pack): Promise<void> {
    const agreed = await ask({
      title: t('clients.packs.removeTitle', { name }),
      message: t('clients.packs.removeMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed && (await removal.run({ id }))) onClose();
  }

  const buttons = (
    <>
      <OnlineButton
        kind="main"
        label={t('common.save')}
        busy={sale.busy || change.busy}
        onPress={save}
      />
      {pack && pack.sessions_left === pack.sessions_total && (
        <ActionButton
          kind="quiet"
          label={t('clients.packs.remove')}
          busy={removal.busy}
          onPress={() => void remove(pack)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={t(pack ? 'clients.packs.edit' : 'clients.packs.sell')}
      onClose={close}
      footer={buttons}
    >
      <FormText form={form} name="name" label={t('clients.packs.name')} />
      <View style={layout.pair}>
        <FormNumber
          form={form}
          name="sessions_total"
          label={t('clients.packs.sessions')}
          style={layout.half}
        />
        <FormMoney form={form} name="price" label={t('clients.packs.price')} style={layout.half} />
      </View>
      <FormNumber
        optional
        form={form}
        name="sessions_left"
        label={t('clients.packs.sessionsLeft')}
        placeholder={pack && String(pack.sessions_left)}
        hint={pack ? undefined : t('clients.packs.partUsed')}
      />
      <FormDate form={form} name="expires_on" label={t('clients.packs.expiry')} clearable />
    </Sheet>
  );
}
