import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '../editing';
import type { ClassEditing } from './useClassForm';

/** What the public page says about a class. The wizard leaves these for later. */
export function NewcomerFields({ form }: Pick<ClassEditing, 'form'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        form={form}
        name="address"
        label={t('publishing.class.address')}
        hint={t('publishing.class.addressHint')}
        autoCapitalize="words"
      />
      <FormText
        multiline
        form={form}
        name="description"
        label={t('publishing.class.description')}
        hint={t('publishing.class.descriptionHint')}
      />
    </>
  );
}
