import { useIsFocused } from '@react-navigation/native';
import type { Studio, Term } from '@studio/core';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layout } from '../../components/common';
import { useDismissKey } from '../../components/common/overlays/useDismissKey';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { useStudio } from '../../data/sign-in';
import { useTerms } from '../../data/terms';
import { useCovered } from '../../theme';
import { ClientsStep } from './ClientsStep';
import type { StepProps } from './StepScreen';
import { isUntouched, StudioStep } from './StudioStep';
import { TermStep } from './TermStep';
import { TimetableStep } from './TimetableStep';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ReadScreen title={t('onboarding.studio.title')} read={useTerms()}>
      {(terms) => <Steps listed={terms[0]} />}
    </ReadScreen>
  );
}

/** Each step saves to the server, so that is where a reopened wizard finds its place. */
function stepToResume(studio: Studio, term: Term | undefined): number {
  if (term !== undefined) return term.status === 'draft' ? 3 : 4;
  return isUntouched(studio) ? 1 : 2;
}

function Steps({ listed }: { listed: Term | undefined }): ReactElement {
  const studio = useStudio();
  const [step, setStep] = useState(stepToResume(studio, listed));
  const [furthest, setFurthest] = useState(step);
  // Stands in until the list of terms has been read again.
  const [justSaved, setJustSaved] = useState<Term>();
  const term = listed ?? justSaved;

  const back = useCallback(() => {
    Keyboard.dismiss();
    setStep((current) => current - 1);
  }, []);
  const covered = useCovered();
  useDismissKey(useIsFocused() && !covered && step > 1, back);

  const propsOf = (number: number): StepProps => ({
    step: number,
    onBack: number > 1 ? back : undefined,
    onNext: () => {
      Keyboard.dismiss();
      setStep(number + 1);
      setFurthest(Math.max(furthest, number + 1));
    },
  });

  const steps = [
    <StudioStep key="studio" {...propsOf(1)} />,
    <TermStep key="term" {...propsOf(2)} term={term} onSaved={setJustSaved} />,
    <TimetableStep key="timetable" {...propsOf(3)} term={term} />,
    <ClientsStep key="clients" step={4} onBack={back} />,
  ];

  // Visited steps stay mounted, so going back and forth loses nothing that was typed.
  return (
    <>
      {steps.slice(0, furthest).map((screen, index) => (
        <View key={screen.key} style={index + 1 === step ? layout.fill : styles.hidden}>
          {screen}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
