import { type ComponentProps, Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, LinkRow, Txt } from '../../components/common';
import { QueryView } from '../../components/data';
import type { Read } from '../../data/cache';
import { useOnline } from '../../data/connection';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

interface Props<Item> extends ComponentProps<typeof GroupHeading> {
  read: Read<Item[]>;
  none: string;
  /** Between the heading and the rows. */
  lead?: ReactNode;
  children: (item: Item) => ReactElement;
}

/** One list on a client's page. Offline, a list that was never loaded is left out. */
export function Section<Item extends { id: string }>({
  read,
  none,
  lead,
  children,
  ...heading
}: Props<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  if (!useOnline() && read.data === undefined) return null;
  return (
    <>
      <GroupHeading {...heading} />
      {lead}
      <QueryView read={read} quiet>
        {(items) => (
          <>
            {items.length === 0 && <Txt tone="muted">{none}</Txt>}
            {items.slice(0, shown).map((item) => (
              <Fragment key={item.id}>{children(item)}</Fragment>
            ))}
            {items.length > shown && (
              <LinkRow
                label={t('clients.page.showMore')}
                onPress={() => setShown(shown + MORE_ROWS)}
              />
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
