import { followUpReasons } from '@studio/core';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChoiceSheet, layout, type Option } from '../../components/common';
import { useClasses } from '../../data/classes';
import { useTags } from '../../data/clients';
import { useTerms } from '../../data/terms';
import { formatSlot } from '../../utils/classes';
import { dotted } from '../../utils/format';
import type { ClientFilter } from './useFilteredClients';

const KINDS = ['need', 'term', 'class', 'tag'] as const;

interface Props {
  filter: ClientFilter;
  onChange: (filter: ClientFilter) => void;
}

export const ClientFilters = memo(function ClientFilters({
  filter,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<keyof ClientFilter>();
  const terms = useTerms().data ?? [];
  const classes = useClasses(filter.term || undefined).data ?? [];
  const options: Record<keyof ClientFilter, Option[]> = {
    need: followUpReasons.map((value) => ({
      value,
      label: t(`clients.need.${value}`),
      detail: t(`clients.needDetail.${value}`),
    })),
    term: terms.map(({ id, name }) => ({ value: id, label: name })),
    class: classes.map((each) => ({
      value: each.id,
      label: each.name,
      detail: dotted(formatSlot(each), terms.find(({ id }) => id === each.term_id)?.name),
    })),
    tag: useTags().map((tag) => ({ value: tag, label: tag })),
  };
  // A filter in use stays, so that it can be cleared.
  const offered = KINDS.filter((kind) => options[kind].length > 0 || filter[kind] !== '');

  return (
    <View style={layout.wrap}>
      {offered.map((kind) => (
        <Chip
          key={kind}
          label={
            options[kind].find(({ value }) => value === filter[kind])?.label ??
            t(`clients.filter.${kind}`)
          }
          selected={filter[kind] !== ''}
          role="button"
          endGlyph="chevronDown"
          onPress={() => setOpen(kind)}
        />
      ))}
      {open && (
        <ChoiceSheet
          title={t(`clients.filter.${open}`)}
          options={[{ value: '', label: t('clients.filter.any') }, ...options[open]]}
          value={filter[open]}
          onChange={(value) =>
            onChange({ ...filter, ...(open === 'term' && { class: '' }), [open]: value })
          }
          onClose={() => setOpen(undefined)}
        />
      )}
    </View>
  );
});
