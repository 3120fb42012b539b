import { classColour, type SignupRequest } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoney, useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { GlyphButton, StripeRow } from '../common';
import { awaitsHer } from './groups';
import { RequestAnswers } from './RequestAnswers';
import { standingPills } from './standingPills';
import { askedFor } from './wording';

/** The row opens the client. Its answers are folded away while the next move is not hers. */
export function RequestRow({ request }: { request: SignupRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { timezone } = useStudio();
  const [unfolded, setUnfolded] = useState(false);
  const { client_id, client_name: name, booked } = request;
  const showsAnswers = unfolded || awaitsHer(request);
  return (
    <StripeRow
      title={name}
      detail={askedFor(request)}
      stripe={classColour(request.name)}
      value={showsAnswers && !booked ? money(request.price) : undefined}
      pills={standingPills(request, timezone)}
      onPress={() => navigation.navigate('Client', { clientId: client_id })}
      trailing={
        !showsAnswers && (
          <GlyphButton
            glyph="chevronDown"
            label={t('signups.showAnswers', { name })}
            onPress={() => setUnfolded(true)}
          />
        )
      }
    >
      {showsAnswers && <RequestAnswers request={request} />}
    </StripeRow>
  );
}
