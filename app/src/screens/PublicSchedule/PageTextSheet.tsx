import { studioChanges } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type TextFieldProps } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { FormText, useGuardedClose, useZodForm } from '../../components/editing';
import { useUpdateStudio } from '../../data/studio';

interface Props extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  title: string;
  name: 'public_slug' | 'about' | 'good_to_know' | 'contact';
  initial: string;
  onClose: () => void;
}

const ONE_LINE = { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' } as const;

/** Edits one text of the public page. */
export function PageTextSheet({ title, name, initial, onClose, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(studioChanges, { [name]: initial });
  const close = useGuardedClose(form, onClose);
  const update = useUpdateStudio({ form, whole: true });

  const save = form.submit(async (body) => {
    if (await update.run({ body })) onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<OnlineButton label={t('common.save')} busy={update.busy} onPress={save} />}
    >
      <FormText
        {...input}
        form={form}
        name={name}
        {...(name !== 'good_to_know' && { ...ONE_LINE, onSubmitEditing: save })}
      />
    </Sheet>
  );
}
