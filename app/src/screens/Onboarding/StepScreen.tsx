import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, layout, Meter, Pill, Screen } from '../../components/common';
import { useStudio } from '../../data/sign-in';
import { formatCredits } from '../../utils/credits';

const STEP_COUNT = 4;

export interface StepProps {
  /** From 1. */
  step: number;
  onBack: (() => void) | undefined;
  onNext: () => void;
}

interface Props extends Omit<StepProps, 'onNext'> {
  title: string;
  onSkip?: () => void;
  onContinue?: () => void;
  busy?: boolean;
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of every step: progress, the credit balance, Back, Skip and Continue. */
export function StepScreen({ step, onSkip, onContinue, busy, ...screen }: Props): ReactElement {
  const { t } = useTranslation();
  const progress = t('onboarding.progress', { step, total: STEP_COUNT });
  return (
    <Screen
      {...screen}
      subtitle={progress}
      pinned={
        <View style={layout.row}>
          <View style={layout.fill}>
            <Meter label={progress} share={step / STEP_COUNT} />
          </View>
          <Pill tone="accent" glyph="credits" label={formatCredits(useStudio().credit_balance)} />
        </View>
      }
      footer={
        (onSkip ?? onContinue) && (
          <View style={layout.row}>
            {onSkip && (
              <ActionButton
                kind="outlined"
                label={t('common.skip')}
                disabled={busy}
                onPress={onSkip}
                style={!onContinue && layout.fill}
              />
            )}
            {onContinue && (
              <ActionButton
                kind="main"
                label={t(step === STEP_COUNT ? 'onboarding.finish' : 'common.continue')}
                busy={busy}
                onPress={onContinue}
                style={layout.fill}
              />
            )}
          </View>
        )
      }
    />
  );
}
