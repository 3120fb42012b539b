import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, toast } from '../../components/common';
import { ApiError } from '../../data/api';
import { fetchExport } from '../../data/clients';
import { useOnline } from '../../data/connection';
import { useToday } from '../../data/sign-in';
import { shareFile } from '../../services/sharing';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const name = `studio-${useToday()}.zip`;
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async () =>
      shareFile({ name, mimeType: 'application/zip', content: await fetchExport() }),
    onError: (error) =>
      toast({ message: error instanceof ApiError ? error.message : t('settings.export.failed') }),
  });
  const detail = t(isPending ? 'settings.export.busy' : 'settings.export.detail');
  return (
    <IconRow
      glyph="download"
      label={t('settings.export.title')}
      detail={online ? detail : t('shell.needsConnection')}
      disabled={isPending || !online}
      onPress={() => mutate()}
    />
  );
}
