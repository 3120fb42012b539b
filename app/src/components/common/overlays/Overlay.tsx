import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '../../../services/keyboard';
import { MovingView, SCRIM, space, useArrival, useLook } from '../../../theme';
import { pushLayer, useLayers } from '../../../theme/layers';
import { admitTap, shieldLatestTap } from '../buttons/double-taps';
import { layout } from '../layout/layout';
import { useDismissKey } from './useDismissKey';
import { useFocusTrap } from './useFocusTrap';

interface Props {
  label: string;
  placement: 'bottom' | 'centre';
  onClose: () => void;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A panel over a scrim. It is a portal and not a native modal, because iOS cannot show one
 * modal over another. It steps aside, keeping its state, while another screen covers its own.
 */
export function Overlay(props: Props): ReactElement {
  const navigation = useContext(NavigationContext);
  const watchFocus = useCallback(
    (changed: () => void) => {
      const stops = [
        navigation?.addListener('focus', changed),
        navigation?.addListener('blur', changed),
      ];
      return (): void => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const shown = useSyncExternalStore(watchFocus, () => navigation?.isFocused() ?? true);

  // A keyboard left open by the screen beneath would cover the panel.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <Layer {...props} shown={shown} />
      </NavigationContext>
    </Portal>
  );
}

function Layer(props: Props & { shown: boolean }): ReactElement {
  const { label, placement, onClose, panelStyle, children, shown } = props;
  const id = useId();
  const panel = useRef<View>(null);
  const { palette } = useLook();
  const insets = useSafeAreaInsets();
  const onTop = useLayers(({ open }) => open.at(-1) === id);
  const fade = useArrival();
  const rise = useArrival(space.huge);

  useEffect(() => (shown ? pushLayer(id) : undefined), [id, shown]);
  // Coming or going, it changes what lies under the finger.
  useLayoutEffect(() => {
    shieldLatestTap();
    return shieldLatestTap;
  }, []);
  useDismissKey(onTop, onClose);
  useFocusTrap(panel, onTop);

  return (
    <View aria-hidden={!onTop} style={[StyleSheet.absoluteFill, !shown && styles.aside]}>
      <MovingView aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
        <Pressable
          tabIndex={-1}
          onPress={(event) => admitTap(event) && onClose()}
          style={layout.fill}
        />
      </MovingView>
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View style={[styles.stage, styles[placement], { paddingTop: insets.top + space.xxl }]}>
          <MovingView
            ref={panel}
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[
              layout.column,
              layout.shrink,
              { backgroundColor: palette.surface, borderColor: palette.border },
              panelStyle,
              rise,
            ]}
          >
            {children}
          </MovingView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { display: 'none' },
  scrim: { backgroundColor: SCRIM },
  stage: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', padding: space.xxl },
});
