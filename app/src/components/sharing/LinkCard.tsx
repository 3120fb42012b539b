import { type ComponentProps, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { copyText } from '../../services/clipboard';
import { openWebLink } from '../../services/links';
import { shareFile, shareText } from '../../services/sharing';
import { space, TEXT_SCALE } from '../../theme';
import { ActionButton, Card, type QrHandle, QrView, toast, Txt } from '../common';

function LinkAction({
  run,
  ...button
}: Omit<ComponentProps<typeof ActionButton>, 'onPress'> & {
  run: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const press = (): void => {
    run().catch(() => toast({ message: t('forms.link.failed') }));
  };
  return <ActionButton compact kind="outlined" {...button} style={styles.action} onPress={press} />;
}

interface Props {
  url: string;
  /** What the link leads to. It names the QR code and its saved file. */
  title: string;
}

/** A link with its QR code, to show, open, copy, share or save. */
export function LinkCard({ url, title }: Props): ReactElement {
  const { t } = useTranslation();
  const code = useRef<QrHandle>(null);

  async function share(): Promise<void> {
    if ((await shareText(url)) === 'copied') toast({ message: t('common.copied') });
  }

  async function copy(): Promise<void> {
    toast({ message: t((await copyText(url)) ? 'common.copied' : 'forms.link.failed') });
  }

  async function save(): Promise<void> {
    if (!code.current) return;
    await shareFile({
      name: `${t('forms.link.fileName', { title })}.png`,
      mimeType: 'image/png',
      content: await code.current.toPng(),
      encoding: 'base64',
    });
  }

  return (
    <Card style={styles.card}>
      <QrView ref={code} label={t('forms.link.code', { title })} value={url} />
      <Txt selectable centred variant="detail" tone="secondary">
        {url}
      </Txt>
      <View style={styles.actions}>
        <LinkAction kind="filled" glyph="share" label={t('common.share')} run={share} />
        <LinkAction glyph="copy" label={t('common.copy')} run={copy} />
        <LinkAction glyph="open" label={t('forms.link.open')} run={() => openWebLink(url)} />
        <LinkAction glyph="download" label={t('forms.link.save')} run={save} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexBasis: 116 * TEXT_SCALE },
});
