import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { corner, space } from '../../../theme';
import { ActionButton } from '../buttons/ActionButton';
import { LateNote, type LateText, useLateText } from './late-text';
import { Overlay } from './Overlay';
import { Chrome, Txt } from '../layout/Txt';

export interface Question {
  title: string;
  message?: string;
  /** Under the message, such as what becomes of credits. */
  note?: LateText;
  confirmLabel: string;
  /** The confirm button's second line. */
  confirmNote?: LateText;
  /** `null` leaves only the confirm button, for a prompt that just informs. */
  cancelLabel?: string | null;
  danger?: boolean;
  /** Under the message, such as a choice that goes with the answer. */
  children?: ReactNode;
}

interface Props extends Question {
  visible?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Prompt({
  visible = true,
  title,
  message,
  children,
  ...answers
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { cancelLabel = t('common.cancel'), onCancel } = answers;
  const confirmNote = useLateText(answers.confirmNote);
  if (!visible) return null;

  return (
    <Overlay label={title} placement="centre" onClose={onCancel} panelStyle={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <Txt role="heading" variant="heading">
          {title}
        </Txt>
        {message ? <Txt tone="secondary">{message}</Txt> : null}
        {answers.note && <LateNote text={answers.note} />}
        {children}
      </ScrollView>
      <View style={styles.answers}>
        <Chrome>
          <ActionButton
            kind={answers.danger ? 'danger' : 'filled'}
            label={answers.confirmLabel}
            note={confirmNote}
            busy={answers.busy}
            disabled={answers.confirmDisabled}
            onPress={answers.onConfirm}
          />
          {cancelLabel !== null && (
            <ActionButton kind="quiet" label={cancelLabel} onPress={onCancel} />
          )}
        </Chrome>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 400, borderRadius: corner.banner, borderWidth: 1 },
  body: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  answers: { gap: space.xs, padding: space.xl, paddingTop: space.sm },
});
