import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ContactImporter } from '../../components/clients/ContactImporter';
import { layout, Screen } from '../../components/common';
import { useNavigation } from '../../navigation/use-navigation';

export function ImportContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('intake.contacts.title')} scroll={false}>
      <SafeAreaView edges={['bottom']} style={layout.fill}>
        <ContactImporter onDone={() => navigation.goBack()} />
      </SafeAreaView>
    </Screen>
  );
}
