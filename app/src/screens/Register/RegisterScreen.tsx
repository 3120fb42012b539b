import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '../../components/common';
import { LastUpdated, QueryView } from '../../components/data';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { useRegisterRead } from '../../data/register/reads';
import type { ScreenProps } from '../../navigation/routes';
import { dotted, formatDay, formatWallTime } from '../../utils/format';
import { type RegisterControls, useRegisterControls } from './controls';
import { RegisterFooter } from './RegisterFooter';
import { RegisterList } from './RegisterList';
import { RegisterSheets } from './RegisterSheets';
import { Tally } from './Tally';

export function RegisterScreen({ route }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const { controls, sheet } = useRegisterControls(sessionId);
  const session = useStore(controls.store, (view) => view.session);
  const takesMarks = session !== undefined && session.status !== 'cancelled';
  const menu = {
    glyph: 'more',
    label: t('common.more'),
    onPress: (): void => controls.open({ name: 'menu' }),
  } as const;

  return (
    <Screen
      scroll={false}
      title={session?.name ?? t('register.title')}
      subtitle={
        session &&
        dotted(formatDay(session.date), formatWallTime(session.start_time), session.location)
      }
      actions={session && [menu]}
      pinned={takesMarks ? <Tally controls={controls} /> : session && <SyncIndicator />}
      footer={takesMarks && <RegisterFooter controls={controls} />}
    >
      <Body controls={controls} sessionId={sessionId} />
      {session && <RegisterSheets controls={controls} session={session} sheet={sheet} />}
    </Screen>
  );
}

/** Holds the read, so a refetch redraws nothing else. Its age goes last, so it moves no row. */
function Body({
  controls,
  sessionId,
}: {
  controls: RegisterControls;
  sessionId: string;
}): ReactElement {
  const read = useRegisterRead(sessionId);
  return (
    <>
      <QueryView read={read} quiet>
        {() => <RegisterList controls={controls} />}
      </QueryView>
      <LastUpdated read={read} />
    </>
  );
}
