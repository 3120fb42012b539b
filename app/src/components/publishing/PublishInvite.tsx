import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { endPublishInvite, useNudges } from '../../data/nudges';
import { useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { ActionButton, Card, Glyph, layout, Txt } from '../common';

export function PublishInvite(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  const answered = useNudges(({ invitedStudios }) => invitedStudios.includes(studio.id));
  if (studio.public_enabled || answered) return null;

  return (
    <Card>
      <View style={layout.row}>
        <Glyph name="globe" tone="accent" weight="duotone" />
        <Txt role="heading" variant="strong" style={layout.fill}>
          {t('publishing.invite.title')}
        </Txt>
      </View>
      <Txt variant="detail" tone="secondary">
        {t('publishing.invite.message')}
      </Txt>
      <View style={layout.wrap}>
        <ActionButton
          compact
          label={t('publishing.invite.start')}
          onPress={() => navigation.navigate('PublicSchedule')}
        />
        <ActionButton
          compact
          kind="quiet"
          label={t('publishing.invite.dismiss')}
          onPress={() => endPublishInvite(studio.id)}
        />
      </View>
    </Card>
  );
}
