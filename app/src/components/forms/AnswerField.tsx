import { type Question, readAnswer } from '@studio/core';
import { type ReactElement, useCallback } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, Segments, type TextFieldProps } from '../common';
import { FormText } from '../editing';
import { type Binding, useField } from '../editing/use-field';
import type { FieldReader } from '../editing/use-zod-form';

type Props<Input extends FieldValues, Output> = Binding<Input, Output> & {
  question: Question;
  /** Highlights the field, as for a value that a scan was unsure of. */
  warning?: string;
};

const KEYBOARDS: Partial<Record<Question['type'], Partial<TextFieldProps>>> = {
  text: { multiline: true },
  number: { inputMode: 'decimal' },
  signature_name: { autoCapitalize: 'words', autoCorrect: false },
};

/** Anything but a clear yes or no shows as blank, and is saved as blank. */
const readYesNo: FieldReader = (typed) => {
  const reading = readAnswer('yes_no', typed);
  return { value: reading !== null && 'answer' in reading ? reading.answer : null };
};

function YesNoAnswer<Input extends FieldValues, Output>({
  question: { label },
  warning,
  ...binding
}: Props<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange } = useField(binding, readYesNo);
  const reading = readYesNo(value);
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
    { value: null, label: t('forms.answers.blank') },
  ];
  return (
    <FieldFrame label={label} error={error} warning={warning}>
      <Segments
        label={label}
        options={options}
        value={'value' in reading ? reading.value : null}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

/**
 * One question's input, for answers copied from paper: `name` is `answers.KEY`. It holds text as
 * typed or scanned, and submits the clean answer, or null when blank.
 */
export function AnswerField<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { question, ...field } = props;
  const { type, label } = question;
  const read = useCallback<FieldReader>(
    (typed) => {
      const reading = readAnswer(type, typed);
      return reading !== null && 'problem' in reading
        ? reading
        : { value: reading?.answer ?? null };
    },
    [type],
  );
  if (type === 'yes_no') return <YesNoAnswer {...props} />;
  const hint = type === 'date' ? t('forms.answers.dateHint') : undefined;
  return <FormText {...KEYBOARDS[type]} {...field} label={label} hint={hint} read={read} />;
}
