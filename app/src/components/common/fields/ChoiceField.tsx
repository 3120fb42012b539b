import { fold } from '@studio/core';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../buttons/ActionButton';
import type { FieldProps } from './FieldFrame';
import { useMatches } from './option';
import type { Option } from './option';
import { OptionList } from './OptionList';
import { PickerBox } from './PickerBox';
import { Sheet } from '../overlays/Sheet';
import { SearchField } from './TextField';
import { CheckRow } from './toggles';

/** Up to this many options are quicker to read than to search. */
const SHORT_LIST = 7;

interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Offers to add what was typed, when no option has that name. */
  onAdd?: (typed: string) => void;
}

interface ChoiceSheetProps<Value> extends Choice<Value> {
  title: string;
  onClose: () => void;
}

/** Shown while mounted. Closes itself once something is chosen. */
export function ChoiceSheet<Value>({
  title,
  onClose,
  options,
  value,
  onChange,
  onAdd,
}: ChoiceSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMatches(options, query);
  const typed = query.trim();

  const row = (option: Option<Value>): ReactElement => (
    <CheckRow
      key={String(option.value)}
      radio
      label={option.label}
      detail={option.detail}
      disabled={option.disabled}
      value={option.value === value}
      onChange={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  // In a long list the current choice would otherwise be out of sight.
  const chosenFirst = sortBy(matches, (option) => option.value !== value);

  if (options.length <= SHORT_LIST && !onAdd) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>{options.map(row)}</View>
      </Sheet>
    );
  }
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      {onAdd && typed !== '' && !matches.some(({ label }) => fold(label) === fold(typed)) && (
        <ActionButton
          kind="outlined"
          compact
          glyph="add"
          label={t('common.addNamed', { name: typed })}
          onPress={() => {
            onClose();
            onAdd(typed);
          }}
        />
      )}
      <OptionList options={chosenFirst} renderOption={row} />
    </Sheet>
  );
}

export interface ChoiceFieldProps<Value> extends FieldProps, Choice<Value> {
  placeholder?: string;
  disabled?: boolean;
  onClear?: () => void;
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  onAdd,
  placeholder,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...field}
        glyph="chevronDown"
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onAdd={onAdd}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
