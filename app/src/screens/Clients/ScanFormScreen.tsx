import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ChoiceField, NothingYet, Notice, Screen } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { useGuardedClose } from '../../components/editing';
import { formOption } from '../../components/forms/formOption';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { useIntakeForms } from '../../data/forms';
import type { ScreenProps } from '../../navigation/routes';
import { openSystemSettings } from '../../services/system-settings';
import { ClientForm } from './ClientForm';
import type { ClientValuesForm } from './clientValues';
import { CropStep } from './CropStep';
import { type ScanOutcome, useScan } from './useScan';

function OutcomeNotice({
  form,
  outcome,
  onRetry,
}: {
  form: ClientValuesForm;
  outcome: ScanOutcome;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const retry = useGuardedClose(form, onRetry);
  switch (outcome.step) {
    case 'read':
      return <Notice message={t('intake.scan.review')} />;
    case 'failed':
      return (
        <Notice
          tone="warning"
          message={outcome.reason}
          action={{ label: t('intake.scan.again'), onPress: retry }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          message={t('intake.scan.denied')}
          action={{ label: t('intake.openSettings'), onPress: () => void openSystemSettings() }}
        />
      );
  }
}

export function ScanFormScreen({
  navigation,
}: Pick<ScreenProps<'ScanForm'>, 'navigation'>): ReactElement {
  const { t } = useTranslation();
  const forms = useIntakeForms();
  const { photo, reading, outcome, pick, read, dropPhoto, tryAgain } = useScan();
  const [chosenId, setChosenId] = useState<string>();
  const options = forms.data?.map(formOption) ?? [];
  const formId = chosenId ?? options[0]?.value;
  const title = t('intake.scan.title');

  if (outcome) {
    const draft = outcome.step === 'read' ? outcome.draft : undefined;
    return (
      <ReadScreen title={title} read={forms}>
        {(all) => (
          <ClientForm
            title={title}
            draft={draft?.fields}
            paper={all.find(({ id }) => id === (draft ? draft.form_id : formId))}
            onSaved={({ id }) => navigation.replace('Client', { clientId: id })}
          >
            {(form) => <OutcomeNotice form={form} outcome={outcome} onRetry={tryAgain} />}
          </ClientForm>
        )}
      </ReadScreen>
    );
  }
  if (photo) {
    return (
      <CropStep
        photo={photo}
        reading={reading}
        onRead={(crop) => void read(photo, crop, formId)}
        onRetake={dropPhoto}
      />
    );
  }

  const buttons = (
    <>
      <OnlineButton
        kind="main"
        glyph="camera"
        label={t('intake.scan.camera')}
        onPress={() => void pick('camera')}
      />
      <OnlineButton
        kind="outlined"
        glyph="image"
        label={t('intake.scan.library')}
        onPress={() => void pick('library')}
      />
    </>
  );
  return (
    <Screen title={title} footer={buttons}>
      {options.length > 1 && (
        <ChoiceField
          label={t('forms.intake.which')}
          options={options}
          value={formId ?? null}
          onChange={setChosenId}
        />
      )}
      <NothingYet
        glyph="scan"
        title={t('intake.scan.introTitle')}
        message={t('intake.scan.introMessage')}
      >
        <ActionButton
          kind="quiet"
          label={t('intake.byHand')}
          onPress={() => navigation.replace('ClientEditor')}
        />
      </NothingYet>
    </Screen>
  );
}
