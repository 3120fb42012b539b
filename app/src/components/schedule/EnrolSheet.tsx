import { classColour, type ClassTemplate, type Client } from '@studio/core';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookings } from '../../data/bookings';
import { allOf } from '../../data/cache';
import { useClasses } from '../../data/classes';
import { useTerms } from '../../data/terms';
import { formatSlot, takesTermPlaces } from '../../utils/classes';
import { isOpen } from '../../utils/terms';
import { GroupHeading, LinkRow, NothingYet, Sheet, StripeRow } from '../common';
import { QueryView } from '../data';
import { EnrolmentForm } from './EnrolmentForm';
import { placesPill } from './placesPill';

interface Props {
  client: Client;
  visible?: boolean;
  onClose: () => void;
}

/** Enrols one client: pick a class, then agree the price. */
export function EnrolSheet({ client, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('enrolment.ofClient', { name: client.first_name })}
      onClose={onClose}
    >
      <ClassThenPrice clientIds={[client.id]} onClose={onClose} />
    </Sheet>
  );
}

interface ChoiceProps {
  clientIds: string[];
  /** They were just imported, and may have paid before the studio came here. */
  imported?: boolean;
  onClose: () => void;
}

export function ClassThenPrice({ clientIds, imported, onClose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<ClassTemplate>();
  const read = allOf({
    terms: useTerms(),
    classes: useClasses(),
    places: useBookings({ client_id: clientIds[0], type: 'term', status: 'booked' }),
  });

  const row = (template: ClassTemplate, isEnrolled = false): ReactElement => (
    <StripeRow
      key={template.id}
      title={template.name}
      detail={formatSlot(template)}
      stripe={classColour(template.name)}
      pill={isEnrolled ? { label: t('enrolment.already'), glyph: 'check' } : placesPill(template)}
      onPress={isEnrolled || chosen ? undefined : (): void => setChosen(template)}
    />
  );

  if (chosen) {
    return (
      <>
        {row(chosen)}
        <LinkRow label={t('enrolment.otherClass')} onPress={() => setChosen(undefined)} />
        <EnrolmentForm
          template={chosen}
          clientIds={clientIds}
          offersPaid={imported}
          onEnrolled={onClose}
        />
      </>
    );
  }
  return (
    <QueryView read={read} quiet>
      {({ terms, classes, places }) => {
        const taken = new Set(places.map(({ class_id }) => class_id));
        const groups = terms.filter(isOpen).flatMap((term) => {
          const running = classes.filter(
            (each) => each.term_id === term.id && takesTermPlaces(each),
          );
          return running.length > 0 ? [{ term, running }] : [];
        });
        if (groups.length === 0) {
          return (
            <NothingYet
              glyph="schedule"
              title={t('enrolment.noClassesTitle')}
              message={t('enrolment.noClassesMessage')}
            />
          );
        }
        return groups.map(({ term, running }) => (
          <Fragment key={term.id}>
            <GroupHeading title={term.name} count={t(`terms.status.${term.status}`)} />
            {running.map((template) => row(template, taken.has(template.id)))}
          </Fragment>
        ));
      }}
    </QueryView>
  );
}
