import { useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import { size, space, textSize, typeScale, useLook } from '../../../theme';
import { FieldFrame, useFieldBox } from './FieldFrame';
import type { TimeFieldProps } from './timeFieldProps';
import { useGrowth } from '../layout/Txt';

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: size.field - 2,
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typeScale.body.fontFamily,
};

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const { scheme, palette } = useLook();
  const [focused, setFocused] = useState(false);
  const { fontSize } = textSize('body', useGrowth('body'));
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
          style={{ ...INPUT, fontSize, color: palette.text, colorScheme: scheme }}
        />
      </View>
    </FieldFrame>
  );
}
