import difference from 'lodash/difference';
import union from 'lodash/union';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../theme';
import { ActionButton } from '../buttons/ActionButton';
import { layout } from '../layout/layout';
import { toggled, useMatches } from './option';
import type { Option } from './option';
import { OptionList } from './OptionList';
import type { PillProps } from '../rows/Pill';
import { SearchField } from './TextField';
import { CheckRow } from './toggles';
import { Chrome, Txt } from '../layout/Txt';

export interface ChecklistOption extends Option {
  pill?: PillProps;
  /** Left out of "Select all", as a likely duplicate is, but can still be ticked. */
  byHandOnly?: boolean;
}

interface Props {
  /** Labels the search field. */
  label: string;
  options: readonly ChecklistOption[];
  value: readonly string[];
  onChange: (values: string[]) => void;
  /** Adds the page margins, for use as the whole body of a screen. */
  inset?: boolean;
}

/** Fills its parent. "Select all" and "Select none" act on the rows that the search shows. */
export function Checklist({ label, options, value, onChange, inset }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMatches(options, query);
  const ticked = useMemo(() => new Set(value), [value]);
  const changeable = matches.filter(({ disabled }) => !disabled);
  const toTick = changeable
    .filter((option) => !option.byHandOnly && !ticked.has(option.value))
    .map((option) => option.value);
  const toUntick = changeable.map((option) => option.value).filter((id) => ticked.has(id));

  return (
    <View style={[layout.fill, layout.column, inset && styles.inset]}>
      <Chrome>
        <SearchField label={label} value={query} onChangeText={setQuery} />
        <View style={styles.bulk}>
          <Txt aria-live="polite" variant="detail" tone="secondary" style={styles.count}>
            {t('common.selected', { count: value.length })}
          </Txt>
          <View style={styles.actions}>
            <ActionButton
              kind="quiet"
              compact
              label={t('common.selectAll')}
              disabled={toTick.length === 0}
              onPress={() => onChange(union(value, toTick))}
            />
            <ActionButton
              kind="quiet"
              compact
              label={t('common.selectNone')}
              disabled={toUntick.length === 0}
              onPress={() => onChange(difference(value, toUntick))}
            />
          </View>
        </View>
      </Chrome>
      <OptionList
        options={matches}
        renderOption={(option) => (
          <CheckRow
            label={option.label}
            detail={option.detail}
            pill={option.pill}
            disabled={option.disabled}
            value={ticked.has(option.value)}
            onChange={() => onChange(toggled(value, option.value))}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingTop: space.xs },
  bulk: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  count: { flexGrow: 1 },
  // With large text the two move to the next line together.
  actions: { flexDirection: 'row', marginHorizontal: -space.md },
});
