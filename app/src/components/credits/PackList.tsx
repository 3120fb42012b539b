import { type CreditPack, fromDecimal } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '../../data/purchases/use-shop';
import { space } from '../../theme';
import { formatCredits, formatPrice } from '../../utils/credits';
import { dotted } from '../../utils/format';
import { ActionButton, Card, layout, Txt } from '../common';

interface Props {
  shop: Shop;
  packs: readonly CreditPack[];
}

export function PackList({ shop, packs }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.pair}>
      {packs.map((pack) => {
        const { id, credits, currency } = pack;
        const price = fromDecimal(pack.price, currency);
        return (
          <Card key={id} style={[layout.half, styles.card]}>
            <View accessible>
              <Txt variant="heading">{formatCredits(credits)}</Txt>
              <Txt variant="detail" tone="secondary">
                {dotted(
                  formatPrice(price, currency),
                  t('credits.store.each', { price: formatPrice(price / credits, currency) }),
                )}
              </Txt>
            </View>
            <ActionButton
              compact
              kind="outlined"
              label={t('credits.store.buyPack', { credits })}
              disabled={shop.closed !== null || shop.busy}
              onPress={() => shop.buy([pack])}
            />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md, justifyContent: 'space-between' },
});
