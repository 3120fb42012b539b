import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useLook } from '../../../theme';
import { formatWallTime } from '../../../utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { layout } from '../layout/layout';
import { PickerBox } from './PickerBox';
import { Sheet } from '../overlays/Sheet';
import type { TimeFieldProps } from './timeFieldProps';

const OPENING_TIME = '09:00';

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useLook();
  const [open, setOpen] = useState(false);
  const time = value || OPENING_TIME;
  const picker = {
    mode: 'time',
    // A day on which no clocks change, so that every time exists.
    value: moment(`2023-01-15T${time}`).toDate(),
    onValueChange: (_: unknown, picked: Date): void => onChange(moment(picked).format('HH:mm')),
  } as const;
  const accept = (): void => {
    setOpen(false);
    onChange(time);
  };

  return (
    <>
      <PickerBox
        {...field}
        glyph="clock"
        text={value ? formatWallTime(value) : undefined}
        placeholder={t('common.chooseTime')}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
      />
      <Sheet
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
        footer={<ActionButton label={t('common.done')} onPress={accept} />}
      >
        <View style={layout.centre}>
          <DateTimePicker {...picker} display="spinner" themeVariant={scheme} />
        </View>
      </Sheet>
    </>
  );
}
