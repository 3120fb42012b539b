import { embedSnippet } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { ActionButton, Card, IconRow, RowGroup, Sheet, toast, Txt } from '../../components/common';
import { useStudio } from '../../data/sign-in';
import { copyText } from '../../services/clipboard';
import { printHtml } from '../../services/printing';
import { posterHtml } from './poster';

function EmbedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const snippet = embedSnippet(useStudio().public_url, t('publishing.embed.frameTitle'));

  async function copy(): Promise<void> {
    toast({ message: t((await copyText(snippet)) ? 'common.copied' : 'publishing.embed.failed') });
  }

  return (
    <Sheet
      title={t('publishing.embed.title')}
      onClose={onClose}
      footer={
        <ActionButton glyph="copy" label={t('publishing.embed.copy')} onPress={() => void copy()} />
      }
    >
      <Txt tone="secondary">{t('publishing.embed.steps')}</Txt>
      <Card>
        <Txt selectable variant="caption" style={styles.code}>
          {snippet}
        </Txt>
      </Card>
    </Sheet>
  );
}

/** The poster, the snippet for the instructor's own site, and the calendar feed. */
export function SharingRows(): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const [embedding, setEmbedding] = useState(false);

  function printPoster(): void {
    posterHtml(studio)
      .then(printHtml)
      .catch(() => toast({ message: t('publishing.poster.failed') }));
  }

  async function copyFeed(): Promise<void> {
    const copied = await copyText(`${studio.public_url}/calendar.ics`);
    toast({ message: t(copied ? 'common.copied' : 'forms.link.failed') });
  }

  return (
    <>
      <RowGroup>
        <IconRow
          glyph="print"
          label={t('publishing.poster.title')}
          detail={t('publishing.poster.detail')}
          onPress={printPoster}
        />
        <IconRow
          glyph="code"
          label={t('publishing.embed.title')}
          detail={t('publishing.embed.detail')}
          onPress={() => setEmbedding(true)}
        />
        <IconRow
          glyph="calendar"
          label={t('publishing.feed.title')}
          detail={t('publishing.feed.detail')}
          onPress={() => void copyFeed()}
        />
      </RowGroup>
      {embedding && <EmbedSheet onClose={() => setEmbedding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
