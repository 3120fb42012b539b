// Not the hook, which every row would pay for three times over as a register opens.
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Glyph, GlyphButton, layout, StripeRow, Touch, Txt } from '../../components/common';
import type { PillProps } from '../../components/common/rows/Pill';
import { useAmountsHidden } from '../../data/discretion';
import type { RegisterLine } from '../../data/queue/overlay';
import { useMoney } from '../../data/sign-in';
import { corner, size, space, useLook } from '../../theme';
import { shownName } from '../../utils/clients';
import { dotted } from '../../utils/format';
import type { RegisterControls } from './controls';

interface Props {
  controls: RegisterControls;
  clientId: string;
}

const MARK_SIZE = 30;
/** In points: the mark, Absent and the person's button; and an amount owed. */
const CONTROLS_WIDTH = 146;
const DEBT_WIDTH = 64;
const PERSON_TONES = { health: 'danger', note: 'accent', more: 'muted' } as const;

function MarkGlyph({ present }: { present: boolean | null }): ReactElement {
  if (present === null) return <Glyph name="circle" tone="muted" size={MARK_SIZE} />;
  return (
    <Glyph
      name={present ? 'checkCircle' : 'cancel'}
      tone={present ? 'good' : 'danger'}
      weight="fill"
      size={MARK_SIZE}
    />
  );
}

interface PartProps {
  controls: RegisterControls;
  client: RegisterLine['client'];
}

/** Opens the person's sheet. Its icon says if there is an alert or a note to read there. */
const PersonButton = memo(function PersonButton({
  controls,
  client,
  glyph,
}: PartProps & { glyph: keyof typeof PERSON_TONES }): ReactElement {
  return (
    <GlyphButton
      glyph={glyph}
      tone={PERSON_TONES[glyph]}
      label={t(`register.person.${glyph}`, { name: shownName(client) })}
      onPress={() => controls.open({ name: 'person', clientId: client.id })}
    />
  );
});

const DebtButton = memo(function DebtButton({
  controls,
  client,
  owed,
}: PartProps & { owed: string }): ReactElement {
  const hidden = useAmountsHidden();
  const amount = useMoney()(owed);
  const name = shownName(client);
  return (
    <Touch
      label={t(hidden ? 'register.takeHidden' : 'register.takePayment', { name, amount })}
      style={[layout.centre, layout.shrink, styles.button]}
      onPress={() => controls.open({ name: 'payment', clientId: client.id })}
    >
      {hidden ? (
        <Glyph name="cash" tone="warning" />
      ) : (
        <>
          <Txt variant="label" tone="warning">
            {amount}
          </Txt>
          <Txt variant="caption" tone="warning">
            {t('register.owed')}
          </Txt>
        </>
      )}
    </Touch>
  );
});

export const RegisterRow = memo(function RegisterRow({
  controls,
  clientId,
}: Props): ReactElement | null {
  const { palette, wash } = useLook();
  const line = useStore(controls.store, ({ lines }) => lines?.[clientId]);
  if (line === undefined) return null;

  const { client, booking, present, debt, pack_left } = line;
  const name = shownName(client);
  const absent = present === false;
  const toggle = (value: boolean): void =>
    controls.whenActive(() => controls.actions.toggle(clientId, value));
  const pills: PillProps[] = line.refused
    ? [{ label: t('register.needsAttention'), glyph: 'warning', tone: 'warning' }]
    : [];
  const readable = line.notes === '' ? 'more' : 'note';
  const glyph = line.alerts.length > 0 ? 'health' : readable;
  const personButton = <PersonButton controls={controls} client={client} glyph={glyph} />;

  // A stray tick would take back their make-up, so this row asks first.
  if (line.away) {
    return (
      <StripeRow
        title={name}
        detail={t(`register.away.row.${line.make_up}`)}
        pills={pills}
        leading={<Glyph name="calendarOff" tone="muted" size={MARK_SIZE} />}
        onPress={() => controls.open({ name: 'person', clientId })}
        trailing={personButton}
      />
    );
  }

  return (
    <StripeRow
      title={name}
      detail={dotted(
        t(`register.way.${booking.make_up ? 'make_up' : booking.type}`),
        booking.type === 'pack' && t('register.packLeft', { count: pack_left }),
        line.first_visit && t('register.firstVisit'),
      )}
      pills={pills}
      checked={present === true}
      leading={<MarkGlyph present={present} />}
      onPress={() => toggle(true)}
      controlsWidth={CONTROLS_WIDTH + (debt ? DEBT_WIDTH : 0)}
      trailing={
        <>
          {debt && <DebtButton controls={controls} client={client} owed={debt.owed} />}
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
          {personButton}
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
