import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, space } from '../../../theme';
import { GlyphButton } from '../buttons/GlyphButton';
import { layout } from '../layout/layout';
import { Overlay } from './Overlay';
import { Chrome, Txt } from '../layout/Txt';

export interface SheetProps {
  /** Leave it out to show the sheet for as long as it is mounted. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Full height and not scrolling, for a body that is itself a list. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible = true,
  title,
  onClose,
  footer,
  tall,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  if (!visible) return null;

  return (
    <Overlay
      label={title}
      placement="bottom"
      onClose={onClose}
      panelStyle={[styles.panel, tall && layout.fill, { paddingBottom }]}
    >
      <View style={[layout.row, styles.head]}>
        <Chrome>
          <Txt role="heading" variant="heading" style={layout.fill}>
            {title}
          </Txt>
        </Chrome>
        <GlyphButton glyph="close" tone="secondary" label={t('common.close')} onPress={onClose} />
      </View>
      {tall ? (
        <View style={[layout.fill, styles.body]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={styles.footer}>
          <Chrome>{footer}</Chrome>
        </View>
      ) : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: corner.banner, borderTopRightRadius: corner.banner },
  head: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
