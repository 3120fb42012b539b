import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView, KeyboardStickyView } from '../../../services/keyboard';
import { size, space, useLook } from '../../../theme';
import { useBottomEdge } from '../../navigation/dockRoom';
import type { Action } from '../buttons/action';
import { AddButton } from '../buttons/AddButton';
import { layout } from './layout';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';
import { EndRoom, useScrolling } from './scrolling';
import type { Refresh } from './scrolling';
import { Chrome } from './Txt';

interface Props extends Partial<ScreenHeaderProps> {
  /** Stays under the header while the body scrolls: a search field, a week strip. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The floating add button. A screen has this or a footer. */
  add?: Action;
  /** `false` when the body is a `RowList`, which scrolls and pads itself. */
  scroll?: boolean;
  onRefresh?: Refresh;
  /** Called while a scrolling body is scrolled to within a screen of its end. */
  onEndNear?: () => void;
  children: ReactNode;
}

export function Screen(props: Props): ReactElement {
  const {
    title,
    pinned,
    footer,
    add,
    scroll = true,
    onRefresh,
    onEndNear,
    children,
    ...header
  } = props;
  const { palette } = useLook();
  const insets = useSafeAreaInsets();
  const edge = useBottomEdge();
  const [footerHeight, setFooterHeight] = useState(0);
  const endRoom = (footer ? 0 : edge) + (add ? size.add + space.md : 0) + space.lg;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[layout.fill, safeArea, { backgroundColor: palette.background }]}>
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      {pinned ? (
        <View style={[layout.column, styles.pinned]}>
          <Chrome>{pinned}</Chrome>
        </View>
      ) : null}
      <EndRoom value={endRoom}>
        {scroll ? (
          <ScrollingBody
            onRefresh={onRefresh}
            onEndNear={onEndNear}
            keyboardGap={(footer ? footerHeight : 0) + size.field}
          >
            {children}
          </ScrollingBody>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
      </EndRoom>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: edge }}
          style={[
            styles.footer,
            {
              paddingBottom: edge,
              backgroundColor: palette.background,
              borderColor: palette.border,
            },
          ]}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[layout.column, styles.actions]}
          >
            <Chrome>{footer}</Chrome>
          </View>
        </KeyboardStickyView>
      ) : null}
      {add && <AddButton {...add} />}
    </View>
  );
}

function watchingEnd(
  onEndNear: () => void,
): Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  return {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      if (contentSize.height - contentOffset.y < 2 * layoutMeasurement.height) onEndNear();
    },
  };
}

function ScrollingBody(
  props: Pick<Props, 'onRefresh' | 'onEndNear' | 'children'> & { keyboardGap: number },
): ReactElement {
  const { contentContainerStyle, ...scrolling } = useScrolling(props.onRefresh);
  return (
    <KeyboardAwareScrollView
      {...scrolling}
      {...(props.onEndNear && watchingEnd(props.onEndNear))}
      bottomOffset={props.keyboardGap}
      style={layout.fill}
      contentContainerStyle={[contentContainerStyle, layout.stack]}
    >
      {props.children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { borderTopWidth: 1 },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
