import truncate from 'lodash/truncate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, GroupHeading, IconRow, RowGroup } from '../../components/common';
import { AccentPicker } from '../../components/studio/AccentPicker';
import { useStudio } from '../../data/sign-in';
import { useTextRoom } from '../../theme';
import { ClassGaps } from './ClassGaps';
import { PagePreview } from './PagePreview';
import { PageTextSheet } from './PageTextSheet';
import { PhotoRow } from './PhotoRow';
import { usePublicClasses } from './usePublicClasses';
import { suggestSlug } from './suggestSlug';

const TEXTS = [
  { name: 'about', glyph: 'note' },
  { name: 'good_to_know', glyph: 'info' },
  { name: 'contact', glyph: 'phone' },
] as const;
type PageText = (typeof TEXTS)[number]['name'];

/** A preview of the page, what it says, and what it does not say yet. */
export function PageDetails(): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const [editing, setEditing] = useState<'link' | PageText | null>(null);
  const classes = usePublicClasses() ?? [];
  const { cramped } = useTextRoom();
  const suggestion = suggestSlug(studio);
  const close = (): void => setEditing(null);

  return (
    <>
      <GroupHeading title={t('publishing.page')} />
      <PagePreview sample={classes[0]} />
      <RowGroup>
        <PhotoRow />
        {TEXTS.map(({ name, glyph }) => (
          <IconRow
            key={name}
            glyph={glyph}
            label={t(`publishing.${name}.title`)}
            detail={
              truncate(studio[name], { length: 90, omission: '…' }) || t(`publishing.${name}.none`)
            }
            warning
            value={studio[name] ? undefined : t('publishing.missing')}
            onPress={() => setEditing(name)}
          />
        ))}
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
      </RowGroup>
      <Card>
        <AccentPicker />
      </Card>
      <ClassGaps classes={classes} />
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
      {editing !== null && editing !== 'link' && (
        <PageTextSheet
          multiline
          name={editing}
          title={t(`publishing.${editing}.title`)}
          label={t(`publishing.${editing}.field`)}
          hint={t(`publishing.${editing}.hint`)}
          placeholder={t(`publishing.${editing}.example`)}
          initial={studio[editing]}
          onClose={close}
        />
      )}
    </>
  );
}
