import type { ReactElement } from 'react';

import type { Read } from '../../data/cache';
import { Screen } from '../common';
import { QueryView } from '../data';

interface Props<Data> {
  title: string;
  read: Read<Data>;
  /** Draws the whole screen. */
  children: (data: Data) => ReactElement;
}

/** Keeps a header, and so a way back, over a screen that is loading or has failed to. */
export function ReadScreen<Data>({ title, read, children }: Props<Data>): ReactElement {
  if (read.data !== undefined) return children(read.data);
  return (
    <Screen title={title}>
      <QueryView read={read}>{children}</QueryView>
    </Screen>
  );
}
