import { fold } from '@studio/core';
import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from './chips';
import type { FieldProps } from './FieldFrame';
import { GlyphButton } from '../buttons/GlyphButton';
import { layout } from '../layout/layout';
import { TextField } from './TextField';

const MOST_SUGGESTIONS = 6;

export interface TagsFieldProps extends FieldProps {
  value: readonly string[];
  onChange: (tags: string[]) => void;
  /** Tags already in use, offered as the user types. */
  suggestions?: readonly string[];
}

export function TagsField({
  value,
  onChange,
  suggestions = [],
  style,
  ...field
}: TagsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const offered = differenceBy(suggestions, value, fold)
    .filter((tag) => fold(tag).includes(fold(typed)))
    .slice(0, MOST_SUGGESTIONS);

  // What is typed counts as a tag at once, so pressing Save next never loses it.
  const [draft, setDraft] = useState<string | null>(null);
  const settled = draft === null ? value : without(value, draft);
  const withTags = (tags: string[]): string[] => {
    const spelt = tags.map(
      (tag) => suggestions.find((known) => fold(known) === fold(tag)) ?? tag.trim(),
    );
    return uniqBy([...settled, ...spelt.filter(Boolean)], fold);
  };
  const settle = (tags: string[]): void => {
    onChange(withTags(tags));
    setDraft(null);
    setTyped('');
  };
  const type = (text: string): void => {
    if (text.includes(',')) {
      settle(text.split(','));
      return;
    }
    const tags = withTags([text]);
    onChange(tags);
    setDraft(tags[settled.length] ?? null);
    setTyped(text);
  };

  return (
    <View style={style}>
      <TextField
        {...field}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => settle([typed])}
        submitBehavior="submit"
        autoCapitalize="none"
        trailing={
          typed !== '' && (
            <GlyphButton
              glyph="add"
              label={t('common.addNamed', { name: typed })}
              onPress={() => settle([typed])}
            />
          )
        }
      />
      <View style={layout.wrap}>
        {settled.map((tag) => (
          <Chip key={tag} label={tag} selected onPress={() => onChange(without(value, tag))} />
        ))}
        {offered.map((tag) => (
          <Chip key={tag} label={tag} glyph="add" selected={false} onPress={() => settle([tag])} />
        ))}
      </View>
    </View>
  );
}
