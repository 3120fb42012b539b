import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, RowGroup, Txt } from '../../components/common';
import { useClients } from '../../data/clients';
import { useUpdateStudio } from '../../data/studio';
import { useNavigation } from '../../navigation/use-navigation';
import { type StepProps, StepScreen } from './StepScreen';

export function ClientsStep(frame: Omit<StepProps, 'onNext'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useClients().data?.length ?? 0;
  const update = useUpdateStudio();
  const finish = (): void => void update.run({ body: { onboarded: true } });

  return (
    <StepScreen
      {...frame}
      title={t('onboarding.clients.title')}
      busy={update.busy}
      onSkip={count === 0 ? finish : undefined}
      onContinue={finish}
    >
      <Txt tone="secondary">{t('onboarding.clients.intro', { count })}</Txt>
      <RowGroup>
        <IconRow
          glyph="contacts"
          label={t('enrolment.importClients')}
          onPress={() => navigation.navigate('ImportContacts')}
        />
        <IconRow
          glyph="addClient"
          label={t('enrolment.addClient')}
          onPress={() => navigation.navigate('ClientEditor')}
        />
      </RowGroup>
    </StepScreen>
  );
}
