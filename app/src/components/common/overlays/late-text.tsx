import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt } from '../layout/Txt';

/** Words that the server has yet to supply. A sheet opens without waiting for them. */
export type LateText = string | Promise<string>;

export function useLateText(text: LateText | undefined): string | undefined {
  const { t } = useTranslation();
  const [arrived, setArrived] = useState<{ from: LateText; words: string }>();
  useEffect(() => {
    if (typeof text === 'object') void text.then((words) => setArrived({ from: text, words }));
  }, [text]);
  if (typeof text !== 'object') return text;
  return arrived?.from === text ? arrived.words : t('common.checking');
}

export function LateNote({ text }: { text: LateText }): ReactElement {
  return (
    <Txt variant="detail" tone="secondary" aria-live="polite">
      {useLateText(text)}
    </Txt>
  );
}
