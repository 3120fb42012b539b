import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '../common';
import { FormText } from './typed-fields';

export function FormPassword<Input extends FieldValues, Output>(
  field: ComponentProps<typeof FormText<Input, Output>>,
): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <FormText
      {...field}
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <GlyphButton
          glyph={revealed ? 'hide' : 'show'}
          tone="muted"
          label={t(revealed ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      }
    />
  );
}
