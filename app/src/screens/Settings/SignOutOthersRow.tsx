import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ask, IconRow, toast } from '../../components/common';
import { useSignOutOthers } from '../../data/account';

export function SignOutOthersRow(): ReactElement {
  const { t } = useTranslation();
  const signOutOthers = useSignOutOthers();

  async function confirm(): Promise<void> {
    const agreed = await ask({
      title: t('settings.others.title'),
      message: t('settings.others.message'),
      confirmLabel: t('settings.others.confirm'),
    });
    if (agreed && (await signOutOthers.run({}))) toast({ message: t('settings.others.done') });
  }

  return <IconRow glyph="phone" label={t('settings.others.open')} onPress={() => void confirm()} />;
}
