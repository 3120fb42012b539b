import type { Notice } from '@studio/core';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftNotice, useMarkTold, useUntold } from '../../data/client-pages';
import { useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { openDraft } from '../../services/messaging-apps';
import { GlyphButton, Sheet, StripeRow, toast, Txt } from '../common';

function UntoldRow({ notice, onLeave }: { notice: Notice; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = useStudio().name;
  const draft = useDraftNotice();
  const told = useMarkTold();
  const { id, client_id, client_name: name, news, channel } = notice;
  const app = channel && { channel: t(`messages.channels.${channel}`) };

  async function tell(): Promise<void> {
    if (!app) {
      onLeave();
      navigation.navigate('Client', { clientId: client_id });
      return;
    }
    const worded = await draft.run({ id });
    if (!worded) return;
    if (await openDraft(worded.channel, { ...worded, subject })) await told.run({ id });
    else toast({ message: t('messages.step.cannotOpen', app) });
  }

  return (
    <StripeRow
      title={name}
      detail={upperFirst(news)}
      pills={[
        channel && app
          ? { label: t('clientPages.untold.by', app), glyph: channel, tone: 'accent' }
          : { label: t('clientPages.untold.inPerson'), tone: 'warning' },
      ]}
      onPress={() => void tell()}
      trailing={
        <GlyphButton
          glyph="check"
          label={t('clientPages.untold.told', { name })}
          onPress={() => void told.run({ id })}
        />
      }
    />
  );
}

/** One tap opens the phone's own app with the notice written, and takes it off the list. */
export function UntoldSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const notices = useUntold().data ?? [];
  return (
    <Sheet title={t('clientPages.untold.title')} onClose={onClose}>
      {notices.map((notice) => (
        <UntoldRow key={notice.id} notice={notice} onLeave={onClose} />
      ))}
      {notices.length === 0 && <Txt tone="secondary">{t('clientPages.untold.done')}</Txt>}
    </Sheet>
  );
}
