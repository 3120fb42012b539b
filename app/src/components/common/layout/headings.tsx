import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useLook } from '../../../theme';
import type { Action } from '../buttons/action';
import { Card } from './Card';
import { layout } from './layout';
import { LinkRow } from '../rows/LinkRow';
import { PillRow } from '../rows/Pill';
import type { PillProps } from '../rows/Pill';
import { Txt } from './Txt';

interface GroupHeadingProps {
  title: string;
  /** On the right, such as "3 classes". */
  count?: string | number;
  action?: Action;
}

export function GroupHeading({ title, count, action }: GroupHeadingProps): ReactElement {
  const { accent } = useLook();
  return (
    <View style={[styles.group, action && styles.withAction]}>
      <View style={styles.title}>
        <View style={[styles.bar, { backgroundColor: accent.text }]} />
        <Txt role="heading" variant="strong" style={layout.shrink}>
          {title}
        </Txt>
      </View>
      {count !== undefined && (
        <Txt variant="detail" tone="muted">
          {count}
        </Txt>
      )}
      {action && <LinkRow {...action} />}
    </View>
  );
}

interface TitleCardProps {
  title: string;
  detail?: string;
  stripe?: string;
  pills?: readonly PillProps[];
  children?: ReactNode;
}

export function TitleCard({
  title,
  detail,
  stripe,
  pills = [],
  children,
}: TitleCardProps): ReactElement {
  const { accent } = useLook();
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: stripe ?? accent.fill }]} />
      <Txt role="heading" variant="title">
        {title}
      </Txt>
      {detail ? <Txt tone="secondary">{detail}</Txt> : null}
      {pills.length > 0 && <PillRow pills={pills} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text the count or action drops to its own line, instead of squeezing the title.
  group: { ...layout.wrap, marginTop: space.sm },
  title: { ...layout.row, gap: space.sm, flexGrow: 1, maxWidth: '100%' },
  withAction: { marginTop: 0, marginBottom: -space.sm },
  bar: { width: 4, height: 16, borderRadius: 2 },
  card: { gap: space.sm, paddingLeft: space.xl, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
