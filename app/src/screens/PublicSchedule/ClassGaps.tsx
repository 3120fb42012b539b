import type { ClassTemplate } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, IconRow, RowGroup } from '../../components/common';
import { useNavigation } from '../../navigation/use-navigation';
import { nameWithDay } from '../../utils/classes';

function gapIn({ description, address }: ClassTemplate): 'both' | 'description' | 'address' {
  if (description) return 'address';
  return address ? 'description' : 'both';
}

/** The classes that leave a newcomer with a question, each a tap from its editor. */
export function ClassGaps({ classes }: { classes: ClassTemplate[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lacking = classes.filter(({ description, address }) => !description || !address);
  if (lacking.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('publishing.gaps.title')} />
      <RowGroup>
        {lacking.map((template) => (
          <IconRow
            key={template.id}
            glyph={template.description ? 'location' : 'help'}
            label={nameWithDay(template)}
            detail={t(`publishing.gaps.${gapIn(template)}`)}
            onPress={() => navigation.navigate('ClassEditor', { classId: template.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
