import { useImperativeHandle, useRef } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { corner } from '../../../theme';

export interface QrHandle {
  /** The code as a base64 PNG, without a `data:` prefix. */
  toPng: () => Promise<string>;
}

interface Props {
  label: string;
  value: string;
  size?: number;
  ref?: Ref<QrHandle>;
}

/** Black on white in both schemes, with the margin that scanners need. */
export function QrView({ label, value, size = 240, ref }: Props): ReactElement {
  const drawing = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    toPng: () =>
      new Promise<string>((resolve, reject) => {
        if (drawing.current) drawing.current.toDataURL(resolve);
        else reject(new Error('The QR code is not on screen.'));
      }),
  }));

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={value}
        size={size}
        quietZone={size / 8}
        getRef={(svg: Svg | null) => {
          drawing.current = svg;
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: corner.card, overflow: 'hidden' },
});
