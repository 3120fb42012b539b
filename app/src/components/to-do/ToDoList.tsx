import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { GlyphButton, GroupHeading, IconRow, RowGroup } from '../common';
import { type ToDo, urgencies } from './to-do';

const SHOWN_FOLDED = 3;

export function ToDoList({ toDos }: { toDos: readonly ToDo[] }): ReactElement {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const [opened, setOpened] = useState<ToDo>();
  const ranked = sortBy(toDos, ({ urgency }) => urgencies.indexOf(urgency));
  const fold = {
    label: unfolded ? t('today.toDo.fewer') : t('today.toDo.all', { count: ranked.length }),
    glyph: unfolded ? 'chevronUp' : 'chevronDown',
    onPress: (): void => setUnfolded(!unfolded),
  } as const;
  const current = toDos.find(({ id }) => id === opened?.id) ?? opened;

  return (
    <>
      {ranked.length > 0 && (
        <View role="group" aria-label={t('today.toDo.title')} style={styles.list}>
          <GroupHeading
            title={t('today.toDo.title')}
            action={ranked.length > SHOWN_FOLDED ? fold : undefined}
          />
          <RowGroup>
            {(unfolded ? ranked : ranked.slice(0, SHOWN_FOLDED)).map((toDo) => (
              <IconRow
                key={toDo.id}
                glyph={toDo.glyph}
                label={toDo.label}
                detail={toDo.detail}
                onPress={toDo.sheet ? () => setOpened(toDo) : toDo.onPress}
                trailing={
                  toDo.dismiss && <GlyphButton {...toDo.dismiss} glyph="close" tone="muted" />
                }
              />
            ))}
          </RowGroup>
        </View>
      )}
      {current?.sheet?.(() => setOpened(undefined))}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
