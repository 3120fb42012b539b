import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../buttons/action';
import { IconRow } from '../rows/rows';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

export interface MenuItem extends Action {
  detail?: string;
  danger?: boolean;
}

interface Props extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  items: readonly (MenuItem | false)[];
  /** Above the items. */
  children?: ReactNode;
}

/** Closes itself when an item is chosen. */
export function MenuSheet({ items, children, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <View>
        {items.map(
          (item) =>
            item && (
              <IconRow
                key={item.label}
                {...item}
                trailing={null}
                onPress={() => {
                  sheet.onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
