import { useTranslation } from 'react-i18next';

import { endPublishInvite } from '../../data/nudges';
import { useStudio } from '../../data/sign-in';
import { useUpdateStudio } from '../../data/studio';
import { toast } from '../common';

interface Publishing {
  turn: (on: boolean) => Promise<void>;
  busy: boolean;
}

export function usePublishing(): Publishing {
  const { t } = useTranslation();
  const { id } = useStudio();
  const update = useUpdateStudio();

  async function turn(on: boolean): Promise<void> {
    if (!(await update.run({ body: { public_enabled: on } }))) return;
    endPublishInvite(id);
    if (on) toast({ message: t('publishing.published') });
  }

  return { turn, busy: update.busy };
}
