import { useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import { size, space, typeScale, useLook } from '../../theme';
import { FieldFrame, useFieldBox } from './FieldFrame';
import type { TimeFieldProps } from './timeFieldProps';

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: size.field - 2,
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
};

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const { scheme, palette } = useLook();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(field, focused);
  return (
    <FieldFrame {...field}>
      <View style={box}>
        <input
          type="time"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...INPUT, color: palette.text, colorScheme: scheme }}
        />
      </View>
    </FieldFrame>
  );
}
