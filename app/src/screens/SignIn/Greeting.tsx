import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, Txt } from '../../components/common';
import { space } from '../../theme';

export function Greeting({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.greeting}>
      <BrandMark />
      <Txt role="heading" variant="title" centred style={styles.title}>
        {title}
      </Txt>
      <Txt tone="secondary" centred style={styles.message}>
        {message}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: space.xs, marginBottom: space.xl },
  title: { marginTop: space.lg },
  message: { maxWidth: 280 },
});
