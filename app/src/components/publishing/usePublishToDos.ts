import { useTranslation } from 'react-i18next';

import { endPublishInvite, useNudges } from '../../data/nudges';
import { useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import type { ToDo } from '../to-do/to-do';

export function usePublishToDos(): ToDo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  const answered = useNudges(({ invitedStudios }) => invitedStudios.includes(studio.id));
  if (studio.public_enabled || answered) return [];
  return [
    {
      id: 'publish',
      urgency: 'later',
      glyph: 'globe',
      label: t('publishing.invite.title'),
      detail: t('publishing.invite.message'),
      onPress: () => navigation.navigate('PublicSchedule'),
      dismiss: {
        label: t('publishing.invite.dismiss'),
        onPress: () => endPublishInvite(studio.id),
      },
    },
  ];
}
