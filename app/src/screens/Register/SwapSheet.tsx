import { type Session, spacesLeft } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ActionButton, CheckRow, layout, Sheet, Txt } from '../../components/common';
import { useCreditCost } from '../../components/credits/useCreditCost';
import { QueryView } from '../../components/data';
import { isOnline } from '../../data/connection';
import { askToBuyCredits } from '../../data/credit-shortfall';
import type { RegisterLine } from '../../data/queue/overlay';
import { useSwapChoices } from '../../data/register/swaps';
import { shownName } from '../../utils/clients';
import { dotted, formatDay, formatWallTime } from '../../utils/format';
import type { RegisterControls } from './controls';

interface Props {
  controls: RegisterControls;
  session: Session;
  line: RegisterLine;
}

export function SwapSheet({ controls, session, line: { client } }: Props): ReactElement {
  const { t } = useTranslation();
  const choices = useSwapChoices(session, client.id);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = choices.data?.find(({ id }) => id === chosenId);
  const cost = useCreditCost(chosen?.term_id ?? session.term_id, [client.id]);
  const onClose = (): void => controls.open(null);

  async function swap(target: Session): Promise<void> {
    if (cost.needed > cost.balance && isOnline() && !(await askToBuyCredits(cost))) return;
    onClose();
    controls.absences.swap(client.id, target);
  }

  return (
    <Sheet
      tall
      title={t('register.swap.title', { name: shownName(client) })}
      onClose={onClose}
      footer={
        <ActionButton
          kind="main"
          label={t('register.swap.confirm')}
          note={chosen ? cost.note : t('register.swap.choose')}
          disabled={!chosen}
          onPress={() => chosen && void swap(chosen)}
        />
      }
    >
      <QueryView read={choices} quiet>
        {(sessions) => (
          <FlatList
            role="radiogroup"
            style={layout.fill}
            windowSize={2}
            data={sessions}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <CheckRow
                radio
                label={dotted(formatDay(item.date), formatWallTime(item.start_time))}
                detail={dotted(item.name, t('register.placesLeft', { count: spacesLeft(item) }))}
                value={item.id === chosenId}
                onChange={() => setChosenId(item.id)}
              />
            )}
            ListEmptyComponent={
              <Txt tone="secondary" centred>
                {t('register.swap.none')}
              </Txt>
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}
