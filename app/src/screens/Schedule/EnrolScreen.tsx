import { type Booking, type ClassTemplate, type Client, fullName } from '@studio/core';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checklist, NothingYet, Screen, Sheet } from '../../components/common';
import { useCreditCost } from '../../components/credits/useCreditCost';
import { OnlineButton } from '../../components/data';
import { EnrolmentForm } from '../../components/schedule/EnrolmentForm';
import { placesPill } from '../../components/schedule/placesPill';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { useBookings } from '../../data/bookings';
import { allOf } from '../../data/cache';
import { useClass } from '../../data/classes';
import { useClients } from '../../data/clients';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { nameWithDay } from '../../utils/classes';
import { dotted } from '../../utils/format';

export function EnrolScreen({ route }: ScreenProps<'Enrol'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const read = allOf({
    template: useClass(classId),
    clients: useClients(),
    places: useBookings({ class_id: classId, type: 'term', status: 'booked' }),
  });
  return (
    <ReadScreen title={t('enrolment.action')} read={read}>
      {(loaded) => <ClientTicking {...loaded} />}
    </ReadScreen>
  );
}

interface Props {
  template: ClassTemplate;
  clients: Client[];
  places: Booking[];
}

function ClientTicking({ template, clients, places }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [ticked, setTicked] = useState<string[]>([]);
  const [pricing, setPricing] = useState(false);
  const cost = useCreditCost(template.term_id, ticked);

  const options = useMemo(() => {
    const enrolled = new Set(places.map(({ client_id }) => client_id));
    const all = clients.map((client) => ({
      value: client.id,
      label: fullName(client),
      detail: dotted(...client.tags),
      disabled: enrolled.has(client.id),
      pill: enrolled.has(client.id) ? { label: t('enrolment.already') } : undefined,
    }));
    return all.sort((a, b) => Number(a.disabled) - Number(b.disabled));
  }, [clients, places, t]);

  return (
    <Screen
      title={t('enrolment.action')}
      subtitle={dotted(nameWithDay(template), placesPill(template).label)}
      scroll={false}
      actions={[
        {
          glyph: 'addClient',
          label: t('enrolment.addClient'),
          onPress: () => navigation.navigate('ClientEditor'),
        },
      ]}
      footer={
        <OnlineButton
          label={t('common.continue')}
          note={cost.note}
          disabled={ticked.length === 0}
          onPress={() => setPricing(true)}
        />
      }
    >
      {clients.length === 0 ? (
        <NothingYet
          glyph="clients"
          title={t('enrolment.noClientsTitle')}
          message={t('enrolment.noClientsMessage')}
          action={{
            label: t('enrolment.importClients'),
            onPress: () => navigation.navigate('ImportContacts'),
          }}
        />
      ) : (
        <Checklist
          inset
          label={t('enrolment.search')}
          options={options}
          value={ticked}
          onChange={setTicked}
        />
      )}
      <Sheet
        visible={pricing}
        title={t('enrolment.inClass', { name: nameWithDay(template) })}
        onClose={() => setPricing(false)}
      >
        <EnrolmentForm
          template={template}
          clientIds={ticked}
          onEnrolled={() => {
            setPricing(false);
            navigation.goBack();
          }}
        />
      </Sheet>
    </Screen>
  );
}
