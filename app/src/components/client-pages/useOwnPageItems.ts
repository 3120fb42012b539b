import type { Client } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useClientLink, useResetClientLink } from '../../data/client-pages';
import { useStudio } from '../../data/sign-in';
import { shareText } from '../../services/sharing';
import { ask, type MenuItem, toast } from '../common';

/** For a client's menu: share the link to their own page, or end the links they have. */
export function useOwnPageItems({ id, first_name: name }: Client): MenuItem[] {
  const { t } = useTranslation();
  const studio = useStudio().name;
  const link = useClientLink();
  const resetLink = useResetClientLink();

  async function offer(url: string): Promise<void> {
    const outcome = await shareText(t('clientPages.link.message', { name, studio, url }));
    if (outcome === 'copied') toast({ message: t('clientPages.link.copied', { name }) });
  }

  async function share(): Promise<void> {
    const made = await link.run({ id });
    if (made) await offer(made.url);
  }

  async function reset(): Promise<void> {
    const agreed = await ask({
      title: t('clientPages.link.resetTitle', { name }),
      message: t('clientPages.link.resetMessage'),
      confirmLabel: t('clientPages.link.resetConfirm'),
    });
    const made = agreed && (await resetLink.run({ id }));
    if (!made) return;
    toast({
      message: t('clientPages.link.resetDone'),
      action: { label: t('clientPages.link.shareNew'), onPress: () => void offer(made.url) },
    });
  }

  return [
    { glyph: 'share', label: t('clientPages.link.share'), onPress: () => void share() },
    { glyph: 'refresh', label: t('clientPages.link.reset'), onPress: () => void reset() },
  ];
}
