import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../../../theme';
import { useOnTab } from '../../navigation/dockRoom';
import { GlyphButton } from '../buttons/GlyphButton';
import type { GlyphAction } from '../buttons/GlyphButton';
import { layout } from './layout';
import { Sheet } from '../overlays/Sheet';
import { Chrome, Txt } from './Txt';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: readonly GlyphAction[];
  /** A few lines that open from a "?". */
  help?: string;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  help,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const onTab = useOnTab();
  const [helping, setHelping] = useState(false);
  const goBack =
    onBack ?? (!onTab && navigation?.canGoBack() ? (): void => navigation.goBack() : undefined);

  return (
    <View style={[layout.column, styles.header]}>
      {goBack && <GlyphButton glyph="back" tone="text" label={t('common.back')} onPress={goBack} />}
      <View style={[styles.titles, !goBack && styles.inset]}>
        <Chrome>
          <Txt role="heading" variant={goBack || subtitle ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Txt>
          {subtitle ? (
            <Txt variant="detail" tone="secondary" numberOfLines={2}>
              {subtitle}
            </Txt>
          ) : null}
        </Chrome>
      </View>
      {actions?.map((action) => (
        <GlyphButton key={action.label} {...action} />
      ))}
      {help ? (
        <>
          <GlyphButton glyph="help" label={t('common.help')} onPress={() => setHelping(true)} />
          <Sheet visible={helping} title={title} onClose={() => setHelping(false)}>
            <Txt tone="secondary">{help}</Txt>
          </Sheet>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row + space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.sm,
  },
  titles: { flex: 1, paddingHorizontal: space.xs },
  inset: { paddingLeft: 10 },
});
