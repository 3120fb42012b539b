import { isTeachingDay, type Session, type Term } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { FormText, useLeaveGuard } from '../../components/editing';
import { confirmRemoval } from '../../components/schedule/confirmRemoval';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import {
  listDays,
  offerNoClassesMessage,
  readBookedOn,
} from '../../components/schedule/tellBooked';
import { TermFields } from '../../components/schedule/TermFields';
import { type TermValues, useTermForm } from '../../components/schedule/useTermForm';
import { allOf } from '../../data/cache';
import { useNow } from '../../data/sign-in';
import { useSessionsOf } from '../../data/sessions';
import { useTerm } from '../../data/terms';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { isOpen, isToCome } from '../../utils/terms';

export function TermEditorScreen({ route }: ScreenProps<'TermEditor'>): ReactElement {
  const termId = route.params?.termId;
  return termId === undefined ? <TermForm /> : <SavedTerm termId={termId} />;
}

function SavedTerm({ termId }: { termId: string }): ReactElement {
  const { t } = useTranslation();
  const read = allOf({ term: useTerm(termId), sessions: useSessionsOf({ term_id: termId }) });
  return (
    <ReadScreen title={t('terms.edit')} read={read}>
      {(loaded) => <TermForm {...loaded} />}
    </ReadScreen>
  );
}

function TermForm({ term, sessions = [] }: { term?: Term; sessions?: Session[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { form, save, busy } = useTermForm(term);
  useLeaveGuard(form);

  const add = async (values: TermValues): Promise<void> => {
    const added = await save(values);
    if (added) navigation.replace('Term', { termId: added.id });
  };

  const change = async (saved: Term, changes: TermValues): Promise<void> => {
    const lost = sessions.filter(
      (session) =>
        isToCome(session, now) &&
        session.booked_count > 0 &&
        !isTeachingDay({ ...saved, ...changes }, session.date),
    );
    const confirmed =
      lost.length === 0 ||
      (await confirmRemoval(
        { term_id: saved.id, changes },
        {
          title: t('terms.lose.title', { count: lost.length }),
          effects: [
            t('terms.lose.message', { days: listDays(lost) }),
            t('schedule.cancel.paidDropIns'),
          ],
          confirmLabel: t('terms.lose.confirm'),
        },
      ));
    // Nobody has been told a draft's dates yet.
    const bookedOn = confirmed && (await readBookedOn(saved.status === 'active' ? lost : []));
    if (!bookedOn || !(await save(changes))) return;
    navigation.goBack();
    void offerNoClassesMessage(t('terms.lose.saved'), lost, bookedOn);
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
    </Screen>
  );
}
