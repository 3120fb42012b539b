import { classColour, type SignupRequest, type Term, weekdayOf } from '@studio/core';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  FigureStrip,
  GroupHeading,
  RowList,
  Screen,
  StripeRow,
  Txt,
} from '../../components/common';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { type Answer, answers, byAnswer, isOpenInvitation } from '../../components/signups/groups';
import { invitationMessage } from '../../components/signups/inviting';
import { useAnswerRequest } from '../../components/signups/useAnswerRequest';
import { allOf } from '../../data/cache';
import { useBilling } from '../../data/credits';
import { useRequestsIn } from '../../data/signups';
import { useTerm } from '../../data/terms';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { formatCost } from '../../utils/credits';
import { dotted, formatDay, formatWallTime, weekdayName } from '../../utils/format';
import { useCreditCost } from '../../components/credits/useCreditCost';

/** The buttons are for an answer given in person. */
function InvitationRow({ request }: { request: SignupRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accept, decline, busy } = useAnswerRequest(request, false);
  const { client_id, client_name: name, date, status, needs_credit } = request;
  const isOpen = status === 'pending';
  const note = needs_credit
    ? t('signups.needsCredit')
    : request.reason === 'no_answer' && t('signups.invitations.lapsed');
  const choice = { compact: true, disabled: busy !== null };
  return (
    <StripeRow
      title={name}
      detail={dotted(
        request.name,
        date && weekdayName(weekdayOf(date), 'short'),
        formatWallTime(request.start_time),
      )}
      stripe={classColour(request.name)}
      pills={note ? [{ label: note, tone: needs_credit ? 'warning' : 'neutral' }] : []}
      onPress={() => navigation.navigate('Client', { clientId: client_id })}
      crowded
      trailing={
        isOpen && (
          <>
            <ActionButton
              {...choice}
              kind="quiet"
              label={t('signups.invitations.no')}
              onPress={() => void decline()}
            />
            <ActionButton
              {...choice}
              kind="outlined"
              label={t('signups.invitations.yes')}
              onPress={() => void accept()}
            />
          </>
        )
      }
    />
  );
}

function Forecast({ term, invited }: { term: Term; invited: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const upcoming = useBilling().data?.upcoming.find(({ term_id }) => term_id === term.id);
  const { note } = useCreditCost(term.id, invited);
  if (!upcoming && invited.length === 0) return null;
  return (
    <Txt variant="detail" tone="secondary">
      {upcoming
        ? compact([
            t('signups.invitations.confirmed', { cost: formatCost(upcoming.needed) }),
            upcoming.at_most > upcoming.needed &&
              t('signups.invitations.atMost', { cost: formatCost(upcoming.at_most) }),
          ]).join('\n')
        : t('signups.invitations.ifAll', { note })}
    </Txt>
  );
}

function Invitations({ term, requests }: { term: Term; requests: SignupRequest[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grouped = byAnswer(requests);
  const open = requests.filter(isOpenInvitation);
  const invited = uniq(open.map(({ client_id }) => client_id));
  const replyBy = open[0]?.reply_by;
  const items = (['none', 'yes', 'no'] as const).flatMap((answer): (Answer | SignupRequest)[] =>
    grouped[answer].length > 0 ? [answer, ...grouped[answer]] : [],
  );
  return (
    <Screen
      title={t('signups.invitations.title')}
      subtitle={dotted(
        term.name,
        replyBy && t('signups.invitations.by', { day: formatDay(replyBy) }),
      )}
      help={t('signups.invitations.help')}
      scroll={false}
      footer={
        replyBy && (
          <ActionButton
            kind="main"
            glyph="messages"
            label={t('signups.invitations.remind', { count: invited.length })}
            onPress={() =>
              navigation.navigate('Compose', invitationMessage(term.name, replyBy, invited))
            }
          />
        )
      }
    >
      <RowList
        items={items}
        keyOf={(item) => (typeof item === 'string' ? item : item.id)}
        header={
          <>
            <FigureStrip
              figures={answers.map((answer) => ({
                label: t(`signups.invitations.${answer}`),
                value: grouped[answer].length,
              }))}
            />
            <Forecast term={term} invited={invited} />
          </>
        }
        renderRow={(item) =>
          typeof item === 'string' ? (
            <GroupHeading title={t(`signups.invitations.${item}`)} />
          ) : (
            <InvitationRow request={item} />
          )
        }
      />
    </Screen>
  );
}

export function InvitationsScreen({ route }: ScreenProps<'Invitations'>): ReactElement {
  const { t } = useTranslation();
  const { termId } = route.params;
  const read = allOf({ term: useTerm(termId), requests: useRequestsIn(termId) });
  return (
    <ReadScreen title={t('signups.invitations.title')} read={read}>
      {(loaded) => <Invitations {...loaded} />}
    </ReadScreen>
  );
}
