import { type Pack, usableSessions } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StripeRow } from '../../components/common';
import { standingOf } from '../../components/payments/standing';
import { usePacks } from '../../data/packs';
import { useMoney, useToday } from '../../data/sign-in';
import { dotted, formatDate } from '../../utils/format';
import { PackSheet } from './PackSheet';
import { Section } from './Section';

export function ClientPacks({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const packs = usePacks(clientId);
  const [open, setOpen] = useState<{ pack?: Pack }>();
  return (
    <>
      <Section
        title={t('clients.packs.title')}
        action={{ label: t('clients.packs.sell'), onPress: () => setOpen({}) }}
        none={t('clients.packs.none')}
        read={{ ...packs, data: packs.data && [...packs.data].reverse() }}
      >
        {(pack) => {
          const { expires_on, sessions_left: left, sessions_total: total } = pack;
          const usable = usableSessions([pack], today) > 0;
          return (
            <StripeRow
              title={pack.name}
              detail={dotted(
                pack.paid && money(pack.price),
                (!pack.paid || Number(pack.waived) > 0) && standingOf(pack, money).label,
                expires_on && t('clients.packs.until', { date: formatDate(expires_on) }),
              )}
              pill={{
                label:
                  usable || left === 0
                    ? t('clients.packs.left', { left, total })
                    : t('clients.packs.expired'),
                tone: usable ? 'good' : 'neutral',
              }}
              onPress={() => setOpen({ pack })}
            />
          );
        }}
      </Section>
      {open && (
        <PackSheet clientId={clientId} pack={open.pack} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}
