import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactImporter } from '../../components/clients/ContactImporter';
import { useClients } from '../../data/clients';
import { useUpdateStudio } from '../../data/studio';
import { type StepProps, StepScreen } from './StepScreen';

export function ClientsStep(frame: Omit<StepProps, 'onNext'>): ReactElement {
  const { t } = useTranslation();
  const hasClients = (useClients().data?.length ?? 0) > 0;
  const update = useUpdateStudio();
  const finish = (): void => void update.run({ body: { onboarded: true } });

  return (
    <StepScreen
      {...frame}
      title={t('onboarding.clients.title')}
      scroll={false}
      busy={update.busy}
      onSkip={hasClients ? undefined : finish}
      onContinue={hasClients ? finish : undefined}
    >
      <ContactImporter onDone={finish} />
    </StepScreen>
  );
}
