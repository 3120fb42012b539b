import type { Form } from '@studio/core';
import { t } from 'i18next';

import type { Option } from '../common';

export function formOption({ id, title, fields }: Form): Option {
  return { value: id, label: title, detail: t('forms.questions', { count: fields.length }) };
}
