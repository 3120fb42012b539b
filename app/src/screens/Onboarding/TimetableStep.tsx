import type { ClassTemplate, Term } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  GlyphButton,
  GroupHeading,
  NothingYet,
  toast,
  Txt,
} from '../../components/common';
import { ClassFields } from '../../components/schedule/ClassFields';
import { Timetable } from '../../components/schedule/Timetable';
import { useClassForm } from '../../components/schedule/useClassForm';
import { useClassRemoval } from '../../components/schedule/useClassRemoval';
import { useMakeReady } from '../../components/schedule/useMakeReady';
import { useClasses } from '../../data/classes';
import { useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { planClass } from '../../utils/classes';
import { type StepProps, StepScreen } from './StepScreen';

export function TimetableStep({ term, ...props }: StepProps & { term?: Term }): ReactElement {
  const { t } = useTranslation();
  const [lastAdded, setLastAdded] = useState<ClassTemplate>();
  const { step, onBack, onNext } = props;

  if (term !== undefined) {
    return (
      <ClassEntry
        key={lastAdded?.id}
        {...props}
        term={term}
        lastAdded={lastAdded}
        onAdded={setLastAdded}
      />
    );
  }
  return (
    <StepScreen step={step} title={t('onboarding.timetable.title')} onBack={onBack} onSkip={onNext}>
      <NothingYet
        glyph="schedule"
        title={t('onboarding.timetable.noTermTitle')}
        message={t('onboarding.timetable.noTermMessage')}
        action={onBack && { label: t('terms.add'), onPress: onBack }}
      />
    </StepScreen>
  );
}

interface EntryProps extends StepProps {
  term: Term;
  lastAdded: ClassTemplate | undefined;
  /** Starts a fresh form. */
  onAdded: (template: ClassTemplate) => void;
}

function ClassEntry({ term, lastAdded, onAdded, onNext, ...frame }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const classes = useClasses(term.id).data ?? [];
  const editing = useClassForm(
    planClass(useToday(), lastAdded ? [...classes, lastAdded] : classes),
  );
  const { form } = editing;
  const { isDirty } = useFormState({ control: form.control });
  const { remove } = useClassRemoval();
  const makeReady = useMakeReady();
  const hasClasses = classes.length > 0 || lastAdded !== undefined;

  const leave = async (): Promise<void> => {
    if (await makeReady.run(term)) onNext();
  };

  const saveThen = (next: (saved: ClassTemplate) => unknown): (() => void) =>
    form.submit(async (values) => {
      const saved = await editing.save(term.id, values);
      if (saved === undefined) return;
      await next(saved);
      onAdded(saved);
    });

  return (
    <StepScreen
      {...frame}
      title={t('onboarding.timetable.title')}
      busy={editing.busy || makeReady.busy}
      onSkip={() => void leave()}
      onContinue={hasClasses && !isDirty ? (): void => void leave() : saveThen(leave)}
    >
      {hasClasses ? (
        <>
          <Timetable
            classes={classes}
            onOpen={({ id }) => navigation.navigate('ClassEditor', { classId: id })}
            trailingFor={(template) => (
              <GlyphButton
                glyph="delete"
                tone="muted"
                label={t('common.removeNamed', { name: template.name })}
                onPress={() => void remove(template)}
              />
            )}
          />
          <GroupHeading title={t('onboarding.timetable.another')} />
        </>
      ) : (
        <Txt tone="secondary">{t('onboarding.timetable.intro', { term: term.name })}</Txt>
      )}
      <ClassFields editing={editing} term={term} />
      <ActionButton
        kind="quiet"
        glyph="add"
        label={t('onboarding.timetable.addAnother')}
        disabled={editing.busy}
        onPress={saveThen(({ name }) => toast({ message: t('classes.added', { name }) }))}
      />
    </StepScreen>
  );
}
