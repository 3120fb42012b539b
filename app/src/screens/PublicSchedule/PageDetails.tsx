import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, GroupHeading, IconRow, RowGroup } from '../../components/common';
import { AccentPicker } from '../../components/studio/AccentPicker';
import { useStudio } from '../../data/sign-in';
import { useTextRoom } from '../../theme';
import { PageTextSheet } from './PageTextSheet';
import { suggestSlug } from './suggestSlug';

/** The page's link, introduction and accent. */
export function PageDetails(): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const [editing, setEditing] = useState<'link' | 'about' | null>(null);
  const { cramped } = useTextRoom();
  const suggestion = suggestSlug(studio);
  const close = (): void => setEditing(null);

  return (
    <>
      <GroupHeading title={t('publishing.page')} />
      <RowGroup>
        <IconRow
          glyph="link"
          label={t('publishing.link.title')}
          detail={
            suggestion === undefined
              ? studio.public_slug
              : t('publishing.link.suggestion', { slug: suggestion })
          }
          onPress={() => setEditing('link')}
        />
        <IconRow
          glyph="note"
          label={t('publishing.about.title')}
          detail={studio.about || t('publishing.about.none')}
          onPress={() => setEditing('about')}
        />
      </RowGroup>
      <Card>
        <AccentPicker />
      </Card>
      {editing === 'link' && (
        <PageTextSheet
          name="public_slug"
          title={t('publishing.link.title')}
          label={t('publishing.link.field')}
          hint={t('publishing.link.hint')}
          prefix={cramped ? undefined : t('publishing.link.prefix')}
          initial={suggestion ?? studio.public_slug}
          autoCapitalize="none"
          autoCorrect={false}
          onClose={close}
        />
      )}
      {editing === 'about' && (
        <PageTextSheet
          multiline
          name="about"
          title={t('publishing.about.title')}
          label={t('publishing.about.field')}
          hint={t('publishing.about.hint')}
          placeholder={t('publishing.about.example')}
          initial={studio.about}
          onClose={close}
        />
      )}
    </>
  );
}
