import { studioChanges } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStudio } from '../../data/sign-in';
import { useUpdateStudio } from '../../data/studio';
import { Sheet } from '../common';
import { OnlineButton } from '../data';
import { FormText, useGuardedClose, useZodForm } from '../editing';

export function HowToPaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(studioChanges, { how_to_pay: useStudio().how_to_pay });
  const update = useUpdateStudio({ form });
  const close = useGuardedClose(form, onClose);
  const save = form.submit(async (body) => {
    if (await update.run({ body })) onClose();
  });
  return (
    <Sheet
      title={t('clientPages.settings.howToPay')}
      onClose={close}
      footer={
        <OnlineButton kind="main" label={t('common.save')} busy={update.busy} onPress={save} />
      }
    >
      <FormText
        form={form}
        name="how_to_pay"
        label={t('clientPages.settings.howToPayField')}
        hint={t('clientPages.settings.howToPayHint')}
        multiline
      />
    </Sheet>
  );
}
