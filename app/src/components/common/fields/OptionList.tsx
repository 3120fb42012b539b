import { useContext } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '../../../theme';
import { layout } from '../layout/layout';
import type { Option } from './option';
import { EndRoom, listKeyboard } from '../layout/scrolling';
import { Txt } from '../layout/Txt';

interface Props<Item> {
  options: readonly Item[];
  renderOption: (option: Item) => ReactElement;
}

/** Draws only the rows near the screen, so thousands of options stay smooth. */
export function OptionList<Item extends Option<unknown>>({
  options,
  renderOption,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useContext(EndRoom);
  return (
    <FlatList
      data={options}
      keyExtractor={({ value }) => String(value)}
      renderItem={({ item }) => renderOption(item)}
      ListEmptyComponent={
        <Txt tone="muted" centred style={styles.empty}>
          {t('common.noMatches')}
        </Txt>
      }
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      {...listKeyboard}
      contentContainerStyle={{ paddingBottom }}
      style={layout.fill}
    />
  );
}

const styles = StyleSheet.create({ empty: { padding: space.xxl } });
