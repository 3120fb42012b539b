import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStudio } from '../../data/sign-in';
import { useUpdateStudio } from '../../data/studio';
import { ChoiceSheet, IconRow } from '../common';

const SETTINGS = {
  notice_hours: { glyph: 'clock', text: 'notice', unit: 'hours', usual: [0, 2, 6, 12, 24, 48] },
  make_ups_per_term: { glyph: 'swap', text: 'limit', unit: 'makeUps', usual: [0, 1, 2, 3, 4, 6] },
} as const;

/** A row for Settings, which opens a short list of values. */
export function AbsenceSetting({ name }: { name: keyof typeof SETTINGS }): ReactElement {
  const { t } = useTranslation();
  const value = useStudio()[name];
  const update = useUpdateStudio();
  const [choosing, setChoosing] = useState(false);
  const { glyph, text, unit, usual } = SETTINGS[name];
  const label = t(`absences.settings.${text}`);
  const spelt = (count: number): string => t(`absences.settings.${unit}`, { count });

  return (
    <>
      <IconRow
        glyph={glyph}
        label={label}
        detail={t(`absences.settings.${text}Detail`)}
        value={spelt(value)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={label}
          options={sortBy(union<number>(usual, [value])).map((each) => ({
            value: each,
            label: spelt(each),
          }))}
          value={value}
          onChange={(chosen) => void update.run({ body: { [name]: chosen } })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
