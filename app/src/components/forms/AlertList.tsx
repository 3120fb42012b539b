import type { Alert } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDismissAlert } from '../../data/alerts';
import { useOnline } from '../../data/connection';
import { corner, space, useLook } from '../../theme';
import { ask, Glyph, GlyphButton, layout, Txt } from '../common';

interface Props {
  clientId: string;
  alerts: readonly Alert[];
}

/** A client's health alerts, in their own words. */
export function AlertList({ clientId, alerts }: Props): ReactElement {
  const { t } = useTranslation();
  const { wash } = useLook();
  const online = useOnline();
  const dismissal = useDismissAlert();

  async function dismiss(alert: Alert): Promise<void> {
    const agreed = await ask({
      title: t('forms.alerts.dismissTitle'),
      message: t('forms.alerts.dismissMessage'),
      confirmLabel: t('forms.alerts.dismiss'),
    });
    if (agreed) await dismissal.run({ id: clientId, body: alert });
  }

  return (
    <>
      {alerts.map((alert, index) => (
        <View key={index} style={[layout.row, styles.alert, { backgroundColor: wash.danger }]}>
          <Glyph name="health" tone="danger" weight="fill" />
          <View style={[layout.fill, styles.words]}>
            <Txt variant="detail" tone="secondary">
              {alert.label}
            </Txt>
            <Txt selectable>
              {typeof alert.answer === 'string' ? alert.answer : t('common.yes')}
            </Txt>
          </View>
          {online && (
            <GlyphButton
              glyph="close"
              tone="secondary"
              label={t('forms.alerts.dismissOne', { label: alert.label })}
              onPress={() => void dismiss(alert)}
            />
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  alert: { paddingLeft: space.md, paddingRight: space.xs, borderRadius: corner.card },
  words: { gap: 2, paddingVertical: space.md },
});
