import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, MenuSheet, toast } from '../../components/common';
import { useOnline } from '../../data/connection';
import { useRemoveStudioPhoto, useSetStudioPhoto, useStudioPhoto } from '../../data/studio-photo';
import { pickPortrait } from '../../services/camera';
import { discardPhoto, photoUpload } from '../../services/photo-upload';

export function PhotoRow(): ReactElement {
  const { t } = useTranslation();
  const photo = useStudioPhoto().data?.data_url;
  const online = useOnline();
  const [choosing, setChoosing] = useState(false);
  const set = useSetStudioPhoto();
  const remove = useRemoveStudioPhoto();
  const busy = set.busy || remove.busy;

  async function upload(): Promise<void> {
    const uri = await pickPortrait();
    if (uri === undefined) return;
    try {
      if (await set.run({}, await photoUpload(uri)))
        toast({ message: t('publishing.photo.saved') });
    } finally {
      discardPhoto(uri);
    }
  }

  function choose(): void {
    upload().catch(() => toast({ message: t('publishing.photo.failed') }));
  }

  const state = busy ? 'saving' : photo ? 'change' : 'none';
  return (
    <>
      <IconRow
        glyph="image"
        label={t('publishing.photo.title')}
        detail={online ? t(`publishing.photo.${state}`) : t('shell.needsConnection')}
        warning
        value={photo === null ? t('publishing.missing') : undefined}
        disabled={!online || busy}
        onPress={photo ? () => setChoosing(true) : choose}
      />
      <MenuSheet
        visible={choosing}
        title={t('publishing.photo.title')}
        onClose={() => setChoosing(false)}
        items={[
          { glyph: 'image', label: t('publishing.photo.another'), onPress: choose },
          {
            glyph: 'delete',
            label: t('publishing.photo.remove'),
            danger: true,
            onPress: () => void remove.run({}),
          },
        ]}
      />
    </>
  );
}
