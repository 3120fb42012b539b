import type { Session } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NothingYet } from '../../components/common';
import { useRestore } from '../../components/schedule/useRestore';
import { useOnline } from '../../data/connection';

export function CancelledRegister({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const restore = useRestore(session);
  const label = t('schedule.restore.action');
  return (
    <NothingYet
      glyph="calendarOff"
      tone="danger"
      title={t('register.cancelledTitle')}
      message={t('register.cancelledMessage')}
      action={restore && online ? { label, onPress: () => void restore() } : undefined}
    />
  );
}
