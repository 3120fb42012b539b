import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, GroupHeading } from '../../components/common';
import { PackList } from '../../components/credits/PackList';
import { ShopNotices } from '../../components/credits/ShopNotices';
import { QueryView } from '../../components/data';
import { useOnline } from '../../data/connection';
import { useShop } from '../../data/purchases/use-shop';
import { localOutcomes, setLocalOutcome, useLocalOutcome } from '../../services/billing';

export function ShopSection(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const online = useOnline();
  const { outcome } = useLocalOutcome();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <GroupHeading
        title={t('credits.buy')}
        action={{
          label: t('billing.restore'),
          disabled: !online || shop.busy,
          onPress: shop.restore,
        }}
      />
      <QueryView quiet read={shop.packs}>
        {(packs) => <PackList shop={shop} packs={packs} />}
      </QueryView>
      <ShopNotices
        shop={shop}
        localAction={{
          label: t('billing.outcome.current', { outcome: t(`billing.outcome.${outcome}`) }),
          onPress: () => setChoosing(true),
        }}
      />
      {choosing && (
        <ChoiceSheet
          title={t('billing.outcome.title')}
          options={localOutcomes.map((value) => ({ value, label: t(`billing.outcome.${value}`) }))}
          value={outcome}
          onChange={setLocalOutcome}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
