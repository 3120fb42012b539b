import type { Term } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { FormDate, FormText, useLeaveGuard } from '../../components/editing';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { TermFields } from '../../components/schedule/TermFields';
import { type TermValues, useTermForm } from '../../components/schedule/useTermForm';
import { useToday } from '../../data/sign-in';
import { useTerm } from '../../data/terms';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { isOpen } from '../../utils/terms';
import { useTermChange } from './useTermChange';

export function TermEditorScreen({ route }: ScreenProps<'TermEditor'>): ReactElement {
  const termId = route.params?.termId;
  return termId === undefined ? <TermForm /> : <SavedTerm termId={termId} />;
}

function SavedTerm({ termId }: { termId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ReadScreen title={t('terms.edit')} read={useTerm(termId)}>
      {(term) => <TermForm term={term} />}
    </ReadScreen>
  );
}

function TermForm({ term }: { term?: Term }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const editing = useTermForm(term);
  const { form, save, busy } = editing;
  const change = useTermChange(editing);
  useLeaveGuard(form);

  const add = async (values: TermValues): Promise<void> => {
    const added = await save(values);
    if (added) navigation.replace('Term', { termId: added.id });
  };

  const submit = form.submit((values) => (term ? change(term, values) : add(values)));
  return (
    <Screen
      title={t(term ? 'terms.edit' : 'terms.add')}
      footer={<OnlineButton kind="main" label={t('common.save')} busy={busy} onPress={submit} />}
    >
      {term && !isOpen(term) ? (
        <FormText form={form} name="name" label={t('terms.name')} />
      ) : (
        <TermFields form={form} saved={term !== undefined} />
      )}
      {term?.closed_by === 'last_day' && (
        <FormDate
          form={form}
          name="end_date"
          label={t('terms.end')}
          hint={t('terms.reopenHint')}
          min={today}
        />
      )}
    </Screen>
  );
}
