import type { ReactElement } from 'react';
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
}

/** Closes itself when an item is chosen. */
export function MenuSheet({ items, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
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
