import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, Notice, RowGroup, Screen } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { PublishSwitch } from '../../components/publishing/PublishSwitch';
import { usePublishing } from '../../components/publishing/usePublishing';
import { LinkCard } from '../../components/sharing/LinkCard';
import { useStudio } from '../../data/sign-in';
import { EmptyPageNotice } from './EmptyPageNotice';
import { PageDetails } from './PageDetails';
import { SharingRows } from './SharingRows';

export function PublicScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, public_url, public_enabled: live } = useStudio();
  const { turn, busy } = usePublishing();

  const publishButton = (
    <OnlineButton
      kind="main"
      label={t('publishing.publish')}
      busy={busy}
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
        <PublishSwitch />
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
