import { canBeFlagged, type formFields, questionTypes } from '@studio/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { Card, GlyphButton, layout } from '../../components/common';
import { FormChoice, FormSwitch, FormText, type ZodForm } from '../../components/editing';
import { space, TEXT_SCALE } from '../../theme';

interface Props {
  form: ZodForm<z.input<typeof formFields>, z.output<typeof formFields>>;
  index: number;
  last: boolean;
  onMove: (to: number) => void;
  onRemove: () => void;
}

export function QuestionCard({ form, index, last, onMove, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const type = useWatch({ control: form.control, name: `fields.${index}.type` });
  const number = index + 1;
  return (
    <Card style={styles.card}>
      <FormText
        form={form}
        name={`fields.${index}.label`}
        label={t('forms.editor.question', { number })}
        multiline
        minLines={2}
        submitBehavior="blurAndSubmit"
      />
      <FormChoice
        form={form}
        name={`fields.${index}.type`}
        label={t('forms.editor.type')}
        options={questionTypes.map((value) => ({ value, label: t(`forms.types.${value}`) }))}
      />
      {canBeFlagged(type) && (
        <FormSwitch
          form={form}
          name={`fields.${index}.flag`}
          label={t('forms.editor.flag')}
          detail={t(`forms.editor.flagDetail.${type}`)}
        />
      )}
      <View style={styles.foot}>
        <View style={styles.required}>
          <FormSwitch
            form={form}
            name={`fields.${index}.required`}
            label={t('forms.editor.required')}
          />
        </View>
        <View style={[layout.row, styles.tools]}>
          <GlyphButton
            glyph="chevronUp"
            label={t('forms.editor.moveUp', { number })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <GlyphButton
            glyph="chevronDown"
            label={t('forms.editor.moveDown', { number })}
            disabled={last}
            onPress={() => onMove(index + 1)}
          />
          <GlyphButton
            glyph="delete"
            tone="danger"
            label={t('forms.editor.remove', { number })}
            onPress={onRemove}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space.sm,
  },
  required: { flexBasis: 152 * TEXT_SCALE, flexShrink: 1 },
  tools: { gap: 0, marginLeft: 'auto', marginRight: -space.sm },
});
