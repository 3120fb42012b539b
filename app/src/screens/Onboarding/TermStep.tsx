import type { Term } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt } from '../../components/common';
import { TermFields } from '../../components/schedule/TermFields';
import { useTermForm } from '../../components/schedule/useTermForm';
import { useToday } from '../../data/sign-in';
import { type StepProps, StepScreen } from './StepScreen';

interface Props extends StepProps {
  term: Term | undefined;
  onSaved: (term: Term) => void;
}

export function TermStep({ term, onSaved, onNext, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, save, busy } = useTermForm(term);

  const submit = form.submit(async (values) => {
    // Activating such a term would close it at once, and for good.
    if (values.end_date < today) {
      form.showProblems({ end_date: t('onboarding.term.over') });
      return;
    }
    const saved = await save(values);
    if (saved === undefined) return;
    onSaved(saved);
    onNext();
  });

  return (
    <StepScreen
      {...frame}
      title={t('onboarding.term.title')}
      busy={busy}
      onSkip={onNext}
      onContinue={submit}
    >
      <Txt tone="secondary">{t('onboarding.term.intro')}</Txt>
      <TermFields form={form} saved={term !== undefined} />
    </StepScreen>
  );
}
