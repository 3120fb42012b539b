import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { KeyboardStickyView } from '../../../services/keyboard';
import {
  corner,
  FLOATING_SHADOW,
  MovingView,
  size,
  space,
  useArrival,
  useLook,
} from '../../../theme';
import { useDockLift } from '../../navigation/dockRoom';
import { ActionButton } from '../buttons/ActionButton';
import { useAddButtonRoom } from '../buttons/AddButton';
import { dismissToast, useInterruptions } from './interruptions';
import type { ToastContent } from './interruptions';
import { layout } from '../layout/layout';
import { Prompt } from './Prompt';
import { Chrome, Txt } from '../layout/Txt';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 8000;

/** Draws `ask` and `toast`. Each mounts a new portal, which puts it above any open sheet. */
export function OverlayHost(): ReactElement {
  const { questions, toast } = useInterruptions();
  const [asked] = questions;
  return (
    <>
      {asked && (
        <Prompt
          key={asked.id}
          {...asked.question}
          onConfirm={() => asked.answer(true)}
          onCancel={() => asked.answer(false)}
        />
      )}
      {toast && (
        <Portal key={toast.id}>
          <Chrome>
            <Toast message={toast.message} action={toast.action} />
          </Chrome>
        </Portal>
      )}
    </>
  );
}

function Toast({ message, action }: ToastContent): ReactElement {
  const { palette, outline } = useLook();
  const arrival = useArrival(space.md);
  const bottom = useDockLift() + size.dock + useAddButtonRoom() + space.md;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(dismissToast, action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return (): void => clearTimeout(timer);
  }, [message, action]);

  return (
    <KeyboardStickyView style={[styles.float, { bottom }]}>
      <MovingView style={[layout.column, arrival]}>
        <View
          role="status"
          style={[styles.toast, { backgroundColor: palette.raised, borderColor: outline }]}
        >
          <Txt style={styles.message}>{message}</Txt>
          {action && (
            <ActionButton
              kind="quiet"
              compact
              label={action.label}
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </MovingView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, padding: space.md },
});
