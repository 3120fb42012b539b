import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { ContactImporter } from '../../components/clients/ContactImporter';
import { layout, Notice } from '../../components/common';
import { useClients } from '../../data/clients';
import { useUpdateStudio } from '../../data/studio';
import { space } from '../../theme';
import { type StepProps, StepScreen } from './StepScreen';

export function ClientsStep(frame: Omit<StepProps, 'onNext'>): ReactElement {
  const { t } = useTranslation();
  const count = useClients().data?.length ?? 0;
  const hasClients = count > 0;
  const [isImporting, setImporting] = useState(false);
  // Under a list of ticked names, Finish would be mistaken for Import. A browser lists no contacts.
  const offersFinish = !isImporting && (hasClients || Platform.OS === 'web');
  const update = useUpdateStudio();
  const finish = (): void => void update.run({ body: { onboarded: true } });

  return (
    <StepScreen
      {...frame}
      title={t('onboarding.clients.title')}
      scroll={false}
      busy={update.busy}
      onSkip={hasClients || isImporting ? undefined : finish}
      onContinue={offersFinish ? finish : undefined}
    >
      {hasClients && !isImporting && (
        <View style={[layout.column, styles.added]}>
          <Notice
            tone="good"
            glyph="checkCircle"
            message={t('onboarding.clients.added', { count })}
          />
        </View>
      )}
      <ContactImporter onDone={finish} onUnderWay={setImporting} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  added: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
