import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet, Notice } from '../../components/common';
import { AlertList } from '../../components/forms/AlertList';
import type { RegisterLine } from '../../data/queue/overlay';
import { useSwappedTo } from '../../data/register/swaps';
import { useNavigation } from '../../navigation/use-navigation';
import { shownName } from '../../utils/clients';
import { formatDay } from '../../utils/format';
import type { RegisterControls } from './controls';

interface Props {
  controls: RegisterControls;
  line: RegisterLine;
  onRemove: () => void;
}

/** What the row keeps from other eyes, and all that can be done for one person but a tick. */
export function PersonSheet({ controls, line, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, booking, away, make_up } = line;
  const clientId = client.id;
  const hasTermPlace = booking.type === 'term';
  const canMiss = hasTermPlace && line.present !== true;
  const spent = make_up === 'spent';
  const swappedTo = useSwappedTo(line);

  const whileAway: MenuItem[] = [
    {
      glyph: 'checkCircle',
      label: t('register.away.here'),
      detail: t('register.away.hereDetail'),
      onPress: () => controls.whenActive(() => controls.actions.toggle(clientId, true)),
    },
    {
      glyph: 'undo',
      label: t('register.away.back'),
      detail: swappedTo
        ? t('register.swap.undo', { name: swappedTo.name, day: formatDay(swappedTo.date) })
        : t(`register.away.backDetail.${make_up}`),
      disabled: spent && !swappedTo,
      onPress: () => void controls.absences.comeBack(clientId, swappedTo),
    },
  ];
  return (
    <MenuSheet
      title={shownName(client)}
      onClose={() => controls.open(null)}
      items={[
        ...(away ? whileAway : []),
        canMiss &&
          !away && {
            glyph: 'calendarOff',
            label: t('register.away.go'),
            onPress: () => controls.open({ name: 'away', clientId }),
          },
        canMiss &&
          !spent && {
            glyph: 'swap',
            label: t('register.swap.start'),
            onPress: () => controls.open({ name: 'swap', clientId }),
          },
        {
          glyph: 'client',
          label: t('register.openClient'),
          onPress: () => navigation.navigate('Client', { clientId }),
        },
        !hasTermPlace && {
          glyph: 'delete',
          label: t('register.remove.menu'),
          danger: true,
          onPress: onRemove,
        },
      ]}
    >
      <AlertList clientId={clientId} alerts={line.alerts} />
      {line.notes !== '' && <Notice tone="neutral" glyph="note" message={line.notes} />}
    </MenuSheet>
  );
}
