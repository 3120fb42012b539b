import type { Session } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Sheet, SwitchRow, Txt } from '../../components/common';
import type { RegisterLine } from '../../data/queue/overlay';
import { makeUpVerdict } from '../../data/queue/plans-seats';
import { useNow, useStudio } from '../../data/sign-in';
import { shownName } from '../../utils/clients';
import type { RegisterControls } from './controls';

interface Props {
  controls: RegisterControls;
  session: Session;
  line: RegisterLine;
}

/** Says whether a make-up is earned, and lets her decide otherwise. */
export function AwaySheet({ controls, session, line }: Props): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const verdict = makeUpVerdict(line, session, studio, useNow());
  const earned = verdict === 'earned';
  const [gives, setGives] = useState(earned);
  const onClose = (): void => controls.open(null);

  function confirm(): void {
    onClose();
    controls.absences.goAway(line.client.id, gives || earned ? gives : undefined);
  }

  return (
    <Sheet
      title={t('register.away.title', { name: shownName(line.client) })}
      onClose={onClose}
      footer={<ActionButton kind="main" label={t('register.away.confirm')} onPress={confirm} />}
    >
      <Txt tone="secondary">{t('register.away.effect')}</Txt>
      <SwitchRow
        glyph="gift"
        label={t('register.away.give')}
        detail={t(`register.away.verdict.${verdict}`, {
          hours: studio.notice_hours,
          limit: studio.make_ups_per_term,
        })}
        value={gives}
        onChange={setGives}
      />
    </Sheet>
  );
}
