import keyBy from 'lodash/keyBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton, IconRow, RowGroup, Txt } from '../../components/common';
import { QueryView } from '../../components/data';
import { standingOf } from '../../components/payments/standing';
import { useCancelBooking } from '../../components/schedule/useCancelBooking';
import { useBookings } from '../../data/bookings';
import { allOf } from '../../data/cache';
import { useClients } from '../../data/clients';
import { useOnline } from '../../data/connection';
import { useMoney } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { shownName } from '../../utils/clients';
import { dotted, formatShortDate } from '../../utils/format';

/** Who holds a term place in the class, by name. */
export function ClassClients({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const online = useOnline();
  const cancelBooking = useCancelBooking();
  const read = allOf({
    clients: useClients(),
    places: useBookings({ class_id: classId, type: 'term', status: 'booked' }),
  });

  return (
    <>
      <QueryView read={read} quiet>
        {({ clients, places }) => {
          const placeOf = keyBy(places, 'client_id');
          const rows = clients.flatMap((client) => {
            const place = placeOf[client.id];
            if (place === undefined) return [];
            const name = shownName(client);
            return (
              <IconRow
                key={client.id}
                label={name}
                detail={dotted(
                  standingOf(place, money).label,
                  place.starts_on &&
                    t('enrolment.since', { day: formatShortDate(place.starts_on) }),
                )}
                onPress={() => navigation.navigate('Client', { clientId: client.id })}
                trailing={
                  <GlyphButton
                    glyph="close"
                    tone="muted"
                    label={t('enrolment.cancel.action', { name })}
                    disabled={!online}
                    onPress={() => cancelBooking.start(place, client)}
                  />
                }
              />
            );
          });
          return rows.length > 0 ? (
            <RowGroup>{rows}</RowGroup>
          ) : (
            <Txt tone="secondary" centred>
              {t('enrolment.nobody')}
            </Txt>
          );
        }}
      </QueryView>
      {cancelBooking.sheet}
    </>
  );
}
