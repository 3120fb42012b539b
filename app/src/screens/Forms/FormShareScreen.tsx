import { type Form } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ask, IconRow, RowGroup, Screen, SwitchRow, Txt } from '../../components/common';
import { QueryView } from '../../components/data';
import { LinkCard } from '../../components/sharing/LinkCard';
import { useDeleteForm, useSavedForm, useUpdateForm } from '../../data/forms';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';

function FormActions({ form: { id, title, fields, open } }: { form: Form }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateForm();
  const remove = useDeleteForm();

  async function confirmDelete(): Promise<void> {
    const sure = await ask({
      title: t('forms.editor.deleteTitle', { title }),
      message: t('forms.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (sure && (await remove.run({ id }))) navigation.goBack();
  }

  return (
    <RowGroup>
      <SwitchRow
        glyph="form"
        label={t('forms.open')}
        detail={t('forms.openDetail')}
        value={open}
        disabled={update.busy}
        onChange={(next) => void update.run({ id, body: { open: next } })}
      />
      <IconRow
        glyph="edit"
        label={t('forms.editor.edit')}
        detail={t('forms.questions', { count: fields.length })}
        onPress={() => navigation.navigate('FormEditor', { formId: id })}
      />
      <IconRow
        danger
        glyph="delete"
        label={t('forms.editor.delete')}
        disabled={remove.busy}
        onPress={() => void confirmDelete()}
      />
    </RowGroup>
  );
}

export function FormShareScreen({ route }: ScreenProps<'FormShare'>): ReactElement {
  const { t } = useTranslation();
  const saved = useSavedForm(route.params.formId);
  return (
    <Screen title={saved.data?.title ?? t('forms.title')}>
      <QueryView read={saved} quiet>
        {(form) => (
          <>
            <LinkCard url={form.url} title={form.title} />
            <Txt variant="detail" tone="muted">
              {t('forms.shareHint')}
            </Txt>
            <FormActions form={form} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
