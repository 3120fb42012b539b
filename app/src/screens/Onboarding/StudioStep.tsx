import { FIRST_STUDIO_DETAILS, type Studio, studioChanges, type StudioChanges } from '@studio/core';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Txt } from '../../components/common';
import { useZodForm } from '../../components/editing';
import { StudioFields } from '../../components/studio/StudioFields';
import { useStudio } from '../../data/sign-in';
import { useUpdateStudio } from '../../data/studio';
import { phoneRegion } from '../../services/region';
import { type StepProps, StepScreen } from './StepScreen';

export function isUntouched(studio: Studio): boolean {
  return isMatch(studio, FIRST_STUDIO_DETAILS);
}

export function StudioStep({ onNext, ...frame }: StepProps): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const region = isUntouched(studio)
    ? phoneRegion()
    : pick(studio, 'timezone', 'currency', 'country');
  const name = studio.name === FIRST_STUDIO_DETAILS.name ? '' : studio.name;
  const form = useZodForm(studioChanges, { name, ...region });
  const update = useUpdateStudio({ form, whole: true });

  const save = async (body: StudioChanges): Promise<void> => {
    if (await update.run({ body })) onNext();
  };

  return (
    <StepScreen
      {...frame}
      title={t('onboarding.studio.title')}
      busy={update.busy}
      onSkip={() => void save(region)}
      onContinue={form.submit(save)}
    >
      <Txt tone="secondary">{t('onboarding.studio.intro')}</Txt>
      <Notice
        glyph="gift"
        title={t('onboarding.studio.creditsTitle', { count: studio.credit_balance })}
        message={t('onboarding.studio.creditsMessage')}
      />
      <StudioFields form={form} />
    </StepScreen>
  );
}
