import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ask, Glyph, GlyphButton, layout, StripeRow, Touch, Txt } from '../../components/common';
import type { PillProps } from '../../components/common/rows/Pill';
import { useMoney } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { corner, size, space, useLook } from '../../theme';
import { shownName } from '../../utils/clients';
import { dotted } from '../../utils/format';
import type { RegisterControls } from './controls';

interface Props {
  controls: RegisterControls;
  clientId: string;
}

function MarkGlyph({ present }: { present: boolean | null }): ReactElement {
  if (present === null) return <Glyph name="circle" tone="muted" size={30} />;
  return (
    <Glyph
      name={present ? 'checkCircle' : 'cancel'}
      tone={present ? 'good' : 'danger'}
      weight="fill"
      size={30}
    />
  );
}

export const RegisterRow = memo(function RegisterRow({
  controls,
  clientId,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { palette, wash } = useLook();
  const line = useStore(controls.store, ({ lines }) => lines?.[clientId]);
  if (line === undefined) return null;

  const { booking, present, debt, notes, pack_left } = line;
  const name = shownName(line.client);
  const absent = present === false;
  const toggle = (value: boolean): void =>
    controls.whenActive(() => controls.actions.toggle(clientId, value));
  const pills: PillProps[] = line.refused
    ? [{ label: t('register.needsAttention'), glyph: 'warning', tone: 'warning' }]
    : [];

  async function readNotes(): Promise<void> {
    const labels = { confirmLabel: t('register.openClient'), cancelLabel: t('common.close') };
    if (await ask({ title: name, message: notes, ...labels }))
      navigation.navigate('Client', { clientId });
  }

  return (
    <StripeRow
      title={name}
      detail={dotted(
        t(`register.way.${booking.type}`),
        booking.type === 'pack' && t('register.packLeft', { count: pack_left }),
        line.first_visit && t('register.firstVisit'),
      )}
      pills={pills}
      checked={present === true}
      leading={<MarkGlyph present={present} />}
      onPress={() => toggle(true)}
      crowded={notes !== '' && Boolean(debt)}
      trailing={
        <>
          {notes !== '' && (
            <GlyphButton
              glyph="note"
              label={t('register.notesFor', { name })}
              onPress={() => void readNotes()}
            />
          )}
          {debt && (
            <Touch
              label={t('register.takePayment', { name, amount: money(debt.owed) })}
              style={[layout.centre, layout.shrink, styles.button]}
              onPress={() => controls.open({ name: 'payment', clientId })}
            >
              <Txt variant="label" tone="warning">
                {money(debt.owed)}
              </Txt>
              <Txt variant="caption" tone="warning">
                {t('register.owed')}
              </Txt>
            </Touch>
          )}
          <Touch
            role="switch"
            aria-checked={absent}
            label={t('register.absentFor', { name })}
            style={[
              layout.centre,
              layout.shrink,
              styles.button,
              { backgroundColor: absent ? wash.danger : palette.raised },
            ]}
            onPress={() => toggle(false)}
          >
            <Glyph
              name="close"
              size={18}
              tone={absent ? 'danger' : 'secondary'}
              weight={absent ? 'bold' : 'regular'}
            />
            <Txt variant="caption" tone={absent ? 'danger' : 'secondary'}>
              {t('register.absent')}
            </Txt>
          </Touch>
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    marginLeft: 2,
    paddingHorizontal: space.sm - 2,
    borderRadius: corner.button,
  },
});
