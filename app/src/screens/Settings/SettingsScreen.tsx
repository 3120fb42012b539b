import { PRIVACY_PATH } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AbsenceSetting } from '../../components/absences/AbsenceSetting';
import { SelfBookingRows } from '../../components/client-pages/SelfBookingRows';
import {
  BrandMark,
  Card,
  FieldFrame,
  GroupHeading,
  IconRow,
  RowGroup,
  Screen,
  Segments,
  Txt,
} from '../../components/common';
import { PublishSwitch } from '../../components/publishing/PublishSwitch';
import { AccentPicker } from '../../components/studio/AccentPicker';
import { signOut, useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { apiUrl, appVersion } from '../../services/app-config';
import { openWebLink } from '../../services/links';
import { appearances, space, useAppearance } from '../../theme';
import { bareAddress } from '../../utils/links';
import { DeleteAccountPrompt } from './DeleteAccountPrompt';
import { ExportRow } from './ExportRow';
import { SignOutOthersRow } from './SignOutOthersRow';

function StudioRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  return (
    <RowGroup>
      <IconRow
        glyph="studio"
        label={t('settings.studio.title')}
        detail={studio.name}
        onPress={() => navigation.navigate('StudioDetails')}
      />
      <IconRow
        glyph="credits"
        label={t('settings.billing')}
        value={t('settings.credits', { count: studio.credit_balance })}
        onPress={() => navigation.navigate('Billing')}
      />
      <IconRow
        glyph="form"
        label={t('settings.forms')}
        detail={t('settings.formsDetail')}
        onPress={() => navigation.navigate('Forms')}
      />
      <IconRow
        glyph="assistant"
        label={t('settings.connections')}
        detail={t('settings.connectionsDetail')}
        onPress={() => navigation.navigate('Connections')}
      />
    </RowGroup>
  );
}

function PublishingRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { public_url } = useStudio();
  return (
    <RowGroup>
      <PublishSwitch />
      <IconRow
        glyph="link"
        label={t('publishing.title')}
        detail={bareAddress(public_url)}
        onPress={() => navigation.navigate('PublicSchedule')}
      />
    </RowGroup>
  );
}

function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const { appearance, setAppearance } = useAppearance();
  const options = appearances.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <Card>
      <FieldFrame label={t('settings.theme')}>
        <Segments
          label={t('settings.theme')}
          options={options}
          value={appearance}
          onChange={setAppearance}
        />
      </FieldFrame>
      <AccentPicker />
    </Card>
  );
}

function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <RowGroup>
        <IconRow
          glyph="key"
          label={t('settings.password.title')}
          value={t(studio.has_password ? 'settings.password.isSet' : 'settings.password.notSet')}
          onPress={() => navigation.navigate('Password')}
        />
        <ExportRow />
        <IconRow
          glyph="lock"
          label={t('settings.privacy')}
          onPress={() => void openWebLink(apiUrl + PRIVACY_PATH)}
        />
        <SignOutOthersRow />
        <IconRow
          glyph="signOut"
          label={t('settings.signOut')}
          detail={studio.owner_email}
          onPress={() => void signOut()}
        />
        <IconRow
          danger
          glyph="delete"
          label={t('settings.deletion.open')}
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      {deleting && <DeleteAccountPrompt onClose={() => setDeleting(false)} />}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <GroupHeading title={t('settings.groups.studio')} />
      <StudioRows />
      <GroupHeading title={t('absences.settings.group')} />
      <RowGroup>
        <AbsenceSetting name="notice_hours" />
        <AbsenceSetting name="make_ups_per_term" />
      </RowGroup>
      <GroupHeading title={t('settings.groups.online')} />
      <PublishingRows />
      <SelfBookingRows />
      <GroupHeading title={t('settings.groups.appearance')} />
      <AppearanceCard />
      <GroupHeading title={t('settings.groups.account')} />
      <AccountRows />
      <View style={styles.colophon}>
        <BrandMark size={40} />
        <Txt variant="label">{t('signIn.appName')}</Txt>
        <Txt variant="caption" tone="muted">
          {t('settings.version', { version: appVersion })}
        </Txt>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  colophon: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
});
