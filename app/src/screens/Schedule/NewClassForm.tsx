import { type ClassTemplate, type Term } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, GroupHeading, Screen, Segments, toast, Txt } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { useLeaveGuard } from '../../components/editing';
import { ClassFields } from '../../components/schedule/ClassFields';
import { NewcomerFields } from '../../components/schedule/NewcomerFields';
import { TermFields } from '../../components/schedule/TermFields';
import { useClassForm } from '../../components/schedule/useClassForm';
import { useMakeReady } from '../../components/schedule/useMakeReady';
import { useTermForm } from '../../components/schedule/useTermForm';
import { useGenerateSessions } from '../../data/sessions';
import { useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { planClass } from '../../utils/classes';
import { formatDateRange } from '../../utils/format';
import { isOpen, termAround } from '../../utils/terms';

const NEW_TERM = 'new';
const KINDS = ['weekly', 'oneOff'] as const;

interface Props {
  terms: readonly Term[];
  classes: readonly ClassTemplate[];
  termId: string | undefined;
}

export function NewClassForm({ terms, classes, termId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const openTerms = terms.filter(isOpen);
  const [hadNoTerm] = useState(openTerms.length === 0);
  const [choice, setChoice] = useState(termId ?? termAround(openTerms, today)?.id ?? NEW_TERM);
  const chosen = terms.find(({ id }) => id === choice);
  const siblings = classes.filter(({ term_id }) => term_id === choice);
  const editing = useClassForm(planClass(today, [...classes, ...siblings]));
  const newTerm = useTermForm(undefined);
  const generate = useGenerateSessions();
  const makeReady = useMakeReady();
  const isOneOff = useWatch({ control: editing.form.control, name: 'date' }) !== null;
  useLeaveGuard(editing.form);

  const setKind = (kind: (typeof KINDS)[number]): void => {
    const firstDay = chosen && chosen.start_date > today ? chosen.start_date : today;
    editing.form.setValue('date', kind === 'oneOff' ? firstDay : null);
  };

  const saveNewTerm = async (): Promise<Term | undefined> =>
    (await newTerm.form.trigger()) ? newTerm.save(newTerm.form.getValues()) : undefined;

  const save = editing.form.submit(async (values) => {
    const term = chosen ?? (await saveNewTerm());
    const saved = term && (await editing.save(term.id, values));
    if (!term || !saved) return;
    // As in the wizard, her only term is left ready to teach.
    if (hadNoTerm) await makeReady.run(term);
    else if (term.status === 'active' || siblings.some(({ generated }) => generated)) {
      await generate.run({ body: { term_id: term.id } });
    }
    toast({ message: t('classes.added', { name: saved.name }) });
    navigation.goBack();
  });

  const busy = editing.busy || newTerm.busy || generate.busy || makeReady.busy;
  return (
    <Screen
      title={t('classes.add')}
      footer={<OnlineButton kind="main" label={t('common.save')} busy={busy} onPress={save} />}
    >
      {!hadNoTerm && (
        <ChoiceField
          label={t('terms.term')}
          options={[
            ...openTerms.map(({ id, name, start_date, end_date }) => ({
              value: id,
              label: name,
              detail: formatDateRange(start_date, end_date),
            })),
            { value: NEW_TERM, label: t('classes.newTerm') },
          ]}
          value={choice}
          onChange={setChoice}
        />
      )}
      <Segments
        label={t('classes.repeats')}
        options={KINDS.map((value) => ({ value, label: t(`classes.${value}`) }))}
        value={isOneOff ? 'oneOff' : 'weekly'}
        onChange={setKind}
      />
      <ClassFields editing={editing} term={chosen} />
      <NewcomerFields form={editing.form} />
      {!chosen && (
        <>
          <GroupHeading title={t('classes.itsTerm')} />
          {!isOneOff && <Txt tone="secondary">{t('classes.itsTermHint')}</Txt>}
          <TermFields form={newTerm.form} />
        </>
      )}
    </Screen>
  );
}
