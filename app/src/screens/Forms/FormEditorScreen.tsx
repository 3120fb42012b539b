import {
  canBeFlagged,
  type Form,
  formFields,
  formKinds,
  MAX_QUESTIONS,
  READY_MADE_INTAKE,
} from '@studio/core';
import omit from 'lodash/omit';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  FieldFrame,
  GroupHeading,
  Screen,
  Segments,
  Txt,
} from '../../components/common';
import { OnlineButton } from '../../components/data';
import { FormText, useLeaveGuard, useZodForm } from '../../components/editing';
import { useShareLink } from '../../components/forms/useShareLink';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { useClient } from '../../data/clients';
import { useCreateForm, useSavedForm, useUpdateForm } from '../../data/forms';
import type { ScreenProps } from '../../navigation/routes';
import { newId } from '../../services/ids';
import { QuestionCard } from './QuestionCard';

type Design = Pick<Form, 'title' | 'kind' | 'fields'>;

const BLANK: Design = { title: '', kind: 'intake', fields: [] };

interface BuilderProps {
  start: Design;
  /** Left out for a new form. */
  formId?: string;
  saveLabel?: string;
  onSaved: (form: Form) => void;
}

function Builder({
  start: { title, kind, fields },
  formId,
  saveLabel,
  onSaved,
}: BuilderProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(formFields, { title, kind, fields });
  const questions = useFieldArray({ control: form.control, name: 'fields' });
  const chosenKind = useWatch({ control: form.control, name: 'kind' });
  const create = useCreateForm({ form });
  const update = useUpdateForm({ form });
  useLeaveGuard(form);

  const save = form.submit(async (typed) => {
    // A question's flag is out of sight while its kind of answer cannot raise an alert.
    const asked = typed.fields.map((each) => (canBeFlagged(each.type) ? each : omit(each, 'flag')));
    const body = { ...typed, fields: asked };
    const saved = await (formId === undefined
      ? create.run({ body })
      : update.run({ id: formId, body }));
    if (saved) onSaved(saved);
  });
  const count = questions.fields.length;
  const atLimit = count >= MAX_QUESTIONS;
  const addQuestion = (): void => {
    const question = {
      key: `q${newId().slice(0, 8)}`,
      label: '',
      type: 'text',
      required: false,
    } as const;
    questions.append(question, { focusName: `fields.${count}.label` });
  };

  return (
    <Screen
      title={t(formId === undefined ? 'forms.add' : 'forms.editor.edit')}
      footer={
        <OnlineButton
          kind="main"
          label={saveLabel ?? t('common.save')}
          busy={create.busy || update.busy}
          onPress={save}
        />
      }
    >
      <FormText form={form} name="title" label={t('forms.editor.title')} />
      <FieldFrame label={t('forms.editor.kind')} hint={t(`forms.editor.kindHint.${chosenKind}`)}>
        <Segments
          label={t('forms.editor.kind')}
          options={formKinds.map((value) => ({ value, label: t(`forms.kinds.${value}`) }))}
          value={chosenKind}
          onChange={(value) => form.setValue('kind', value, { shouldDirty: true })}
        />
      </FieldFrame>
      <GroupHeading title={t('forms.editor.questions')} count={count} />
      <Txt variant="detail" tone="muted">
        {t('forms.editor.always')}
      </Txt>
      {questions.fields.map(({ id }, index) => (
        <QuestionCard
          key={id}
          form={form}
          index={index}
          last={index === count - 1}
          onMove={(to) => questions.move(index, to)}
          onRemove={() => questions.remove(index)}
        />
      ))}
      <ActionButton
        kind="outlined"
        glyph="add"
        label={t('forms.editor.addQuestion')}
        note={atLimit ? t('forms.editor.atLimit', { count }) : undefined}
        disabled={atLimit}
        onPress={addQuestion}
      />
    </Screen>
  );
}

export function FormEditorScreen({ route, navigation }: ScreenProps<'FormEditor'>): ReactElement {
  const { t } = useTranslation();
  const { formId, readyMade, sendToClientId } = route.params ?? {};
  const saved = useSavedForm(formId);
  const recipient = useClient(sendToClientId).data;
  const share = useShareLink();

  function created({ id }: Form): void {
    if (recipient) {
      navigation.goBack();
      void share(id, recipient);
    } else {
      navigation.replace('FormShare', { formId: id });
    }
  }

  if (formId === undefined) {
    return (
      <Builder
        start={readyMade ? READY_MADE_INTAKE : BLANK}
        saveLabel={recipient && t('forms.intake.saveAndSend')}
        onSaved={created}
      />
    );
  }
  return (
    <ReadScreen title={t('forms.editor.edit')} read={saved}>
      {(form) => <Builder start={form} formId={formId} onSaved={() => navigation.goBack()} />}
    </ReadScreen>
  );
}
