import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, Notice, RowGroup, Screen, SwitchRow, toast } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { LinkCard } from '../../components/sharing/LinkCard';
import { useOnline } from '../../data/connection';
import { endPublishInvite } from '../../data/nudges';
import { useStudio } from '../../data/session';
import { useUpdateStudio } from '../../data/studio';
import { EmptyPageNotice } from './EmptyPageNotice';
import { PageDetails } from './PageDetails';
import { SharingRows } from './SharingRows';

export function PublicScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, name, public_url, public_enabled: live } = useStudio();
  const online = useOnline();
  const update = useUpdateStudio();
  const state = t(live ? 'publishing.isOn' : 'publishing.isOff');

  async function turn(on: boolean): Promise<void> {
    if (!(await update.run({ body: { public_enabled: on } }))) return;
    endPublishInvite(id);
    if (on) toast({ message: t('publishing.published') });
  }

  const publishButton = (
    <OnlineButton
      kind="main"
      label={t('publishing.publish')}
      busy={update.busy}
      onPress={() => void turn(true)}
    />
  );

  return (
    <Screen
      title={t('publishing.title')}
      help={t('publishing.help')}
      footer={live ? undefined : publishButton}
    >
      <RowGroup>
        <SwitchRow
          glyph="globe"
          label={t('publishing.toggle')}
          detail={online ? state : t('shell.needsConnection')}
          value={live}
          disabled={!online || update.busy}
          onChange={(on) => void turn(on)}
        />
      </RowGroup>
      <EmptyPageNotice />
      {live ? (
        <>
          <LinkCard url={public_url} title={name} />
          <GroupHeading title={t('publishing.spread')} />
          <SharingRows />
        </>
      ) : (
        <Notice glyph="lock" message={t('publishing.privacy')} />
      )}
      <PageDetails />
    </Screen>
  );
}
