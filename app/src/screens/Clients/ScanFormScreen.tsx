import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Loading, NothingYet, Notice, Screen } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { useForms } from '../../data/forms';
import type { ScreenProps } from '../../navigation/routes';
import { openSystemSettings } from '../../services/system-settings';
import { ClientForm } from './ClientForm';
import { useScan } from './useScan';

export function ScanFormScreen({
  navigation,
}: Pick<ScreenProps<'ScanForm'>, 'navigation'>): ReactElement {
  const { t } = useTranslation();
  const forms = useForms();
  const { state, start, reset } = useScan();
  const title = t('intake.scan.title');

  if (state.step === 'start' || state.step === 'reading') {
    const buttons = (
      <>
        <OnlineButton
          kind="main"
          glyph="camera"
          label={t('intake.scan.camera')}
          onPress={() => void start('camera')}
        />
        <OnlineButton
          kind="outlined"
          glyph="image"
          label={t('intake.scan.library')}
          onPress={() => void start('library')}
        />
        <ActionButton
          kind="quiet"
          label={t('intake.byHand')}
          onPress={() => navigation.replace('ClientEditor')}
        />
      </>
    );
    return state.step === 'reading' ? (
      <Screen title={title} subtitle={t('intake.scan.reading')}>
        <Loading />
      </Screen>
    ) : (
      <Screen title={title} footer={buttons}>
        <NothingYet
          glyph="scan"
          title={t('intake.scan.introTitle')}
          message={t('intake.scan.introMessage')}
        />
      </Screen>
    );
  }

  const draft = state.step === 'read' ? state.draft : undefined;
  return (
    <ReadScreen title={title} read={forms}>
      {(all) => (
        <ClientForm
          title={title}
          draft={draft?.fields}
          paper={all.find(({ id, kind }) => (draft ? id === draft.form_id : kind === 'intake'))}
          onSaved={({ id }) => navigation.replace('Client', { clientId: id })}
        >
          {draft && <Notice message={t('intake.scan.review')} />}
          {state.step === 'failed' && (
            <Notice
              tone="warning"
              message={state.reason}
              action={{ label: t('intake.scan.again'), onPress: reset }}
            />
          )}
          {state.step === 'denied' && (
            <Notice
              tone="warning"
              message={t('intake.scan.denied')}
              action={{ label: t('intake.openSettings'), onPress: () => void openSystemSettings() }}
            />
          )}
        </ClientForm>
      )}
    </ReadScreen>
  );
}
