import type { Form } from '@studio/core';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph, MenuSheet, RowList, Screen, StripeRow } from '../../components/common';
import { QueryView } from '../../components/data';
import { useForms } from '../../data/forms';
import { useNavigation } from '../../navigation/use-navigation';
import { useTextRoom } from '../../theme';
import { dotted } from '../../utils/format';

/** The public schedule leads to the oldest sign-up form, an open one for preference. */
function FormRow({ form, onSchedule }: { form: Form; onSchedule: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cramped } = useTextRoom();
  return (
    <StripeRow
      title={form.title}
      detail={dotted(
        t(`forms.kinds.${form.kind}`),
        t('forms.questions', { count: form.fields.length }),
      )}
      pills={compact([
        onSchedule && { label: t('forms.onSchedule'), tone: 'accent' },
        !form.open && { label: t('forms.closed'), tone: 'warning' },
      ] as const)}
      leading={!cramped && <Glyph name="qr" tone="accent" weight="duotone" size={28} />}
      onPress={() => navigation.navigate('FormShare', { formId: form.id })}
    />
  );
}

export function FormsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forms = useForms();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title={t('forms.title')}
      help={t('forms.help')}
      add={{ label: t('forms.add'), onPress: () => setAdding(true) }}
      scroll={false}
    >
      <QueryView read={forms}>
        {(all) => (
          <RowList
            items={all}
            keyOf={({ id }) => id}
            renderRow={(form) => (
              <FormRow
                form={form}
                onSchedule={
                  sortBy(all, ({ open }) => !open).find(({ kind }) => kind === 'signup') === form
                }
              />
            )}
            onRefresh={forms.refetch}
          />
        )}
      </QueryView>
      <MenuSheet
        visible={adding}
        title={t('forms.add')}
        onClose={() => setAdding(false)}
        items={[
          {
            glyph: 'form',
            label: t('forms.start.readyMade'),
            detail: t('forms.start.readyMadeDetail'),
            onPress: () => navigation.navigate('FormEditor', { readyMade: true }),
          },
          {
            glyph: 'add',
            label: t('forms.start.blank'),
            detail: t('forms.start.blankDetail'),
            onPress: () => navigation.navigate('FormEditor'),
          },
        ]}
      />
    </Screen>
  );
}
