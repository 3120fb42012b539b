import { DAILY_SELF_BOOKED_CREDITS, selfBookingChoices } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClients } from '../../data/clients';
import { useOnline } from '../../data/connection';
import { useStudio } from '../../data/sign-in';
import { useUpdateStudio } from '../../data/studio';
import { useNavigation } from '../../navigation/use-navigation';
import { formatCost } from '../../utils/credits';
import { CheckRow, IconRow, RowGroup, Sheet, Txt } from '../common';
import { HowToPaySheet } from './HowToPaySheet';

function SelfBookingSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const chosen = useStudio().self_booking;
  const online = useOnline();
  const update = useUpdateStudio();
  const question = t('clientPages.settings.question');
  return (
    <Sheet title={question} onClose={onClose}>
      <View role="radiogroup" aria-label={question}>
        {selfBookingChoices.map((self_booking) => (
          <CheckRow
            key={self_booking}
            radio
            label={t(`clientPages.settings.${self_booking}`)}
            detail={t(`clientPages.settings.${self_booking}Cost`, {
              count: DAILY_SELF_BOOKED_CREDITS,
              cost: formatCost(1),
            })}
            value={self_booking === chosen}
            disabled={!online || update.busy}
            onChange={() => void update.run({ body: { self_booking } })}
          />
        ))}
      </View>
      <Txt variant="detail" tone="muted">
        {t(online ? 'clientPages.settings.always' : 'shell.needsConnection')}
      </Txt>
    </Sheet>
  );
}

/** For Settings. */
export function SelfBookingRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { self_booking, how_to_pay } = useStudio();
  const clients = useClients().data ?? [];
  const [sheet, setSheet] = useState<'booking' | 'paying'>();
  const close = (): void => setSheet(undefined);
  const sendLinks = (): void =>
    navigation.navigate('Compose', {
      audience: { type: 'manual', client_ids: clients.map(({ id }) => id) },
      body: t('clientPages.settings.linksMessage'),
    });
  return (
    <>
      <RowGroup>
        <IconRow
          glyph="calendarAdd"
          label={t('clientPages.settings.question')}
          detail={t(`clientPages.settings.${self_booking}`)}
          onPress={() => setSheet('booking')}
        />
        <IconRow
          glyph="cash"
          label={t('clientPages.settings.howToPay')}
          detail={how_to_pay || t('clientPages.settings.howToPayMissing')}
          onPress={() => setSheet('paying')}
        />
        <IconRow
          glyph="send"
          label={t('clientPages.settings.sendLinks')}
          detail={t('clientPages.settings.sendLinksDetail')}
          onPress={sendLinks}
        />
      </RowGroup>
      {sheet === 'booking' && <SelfBookingSheet onClose={close} />}
      {sheet === 'paying' && <HowToPaySheet onClose={close} />}
    </>
  );
}
