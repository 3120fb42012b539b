import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import type { Photo } from '../../services/camera';
import { corner, size, space, useLook } from '../../theme';
import { areaOf, type Corner, type Crop, dragCorner, type Size } from '../../utils/crop';
import { layout } from '../common';

const CORNERS: Corner[] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

/** A handle is centred on its corner, so half of it lies outside the photo. */
const MARGIN = size.target / 2;

interface Props {
  photo: Photo;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

function Handle({
  at,
  shown,
  crop,
  onChange,
}: Omit<Props, 'photo'> & { at: Corner; shown: Size }): ReactElement {
  const { accent, ink } = useLook();
  const grabbed = useRef({ crop, pageX: 0, pageY: 0 });
  const [row, side] = at;
  return (
    <View
      testID={`crop-${row}-${side}`}
      style={[
        layout.centre,
        styles.handle,
        { left: crop[side] * shown.width, top: crop[row] * shown.height },
      ]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        grabbed.current = { crop, pageX, pageY };
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        const from = grabbed.current;
        const across = (pageX - from.pageX) / shown.width;
        onChange(dragCorner(from.crop, at, across, (pageY - from.pageY) / shown.height));
      }}
    >
      <View style={[styles.knob, { backgroundColor: accent.fill, borderColor: ink.onAccent }]} />
    </View>
  );
}

/** Fills the room it is given with the photo, under a frame whose corners can be dragged. */
export function PhotoCropper({ photo, crop, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { accent } = useLook();
  const [room, setRoom] = useState<Size>({ width: size.target, height: size.target });
  const scale = Math.min(
    (room.width - size.target) / photo.width,
    (room.height - size.target) / photo.height,
  );
  const shown = { width: photo.width * scale, height: photo.height * scale };
  const { originX, originY, ...kept } = areaOf(crop, shown);
  const source = { uri: photo.uri };

  return (
    <View
      style={[layout.fill, layout.centre, styles.room]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={styles.photo}>
        <View style={styles.shade}>
          <Image
            aria-label={t('intake.scan.photo')}
            source={source}
            style={[shown, styles.faded]}
          />
        </View>
        <View
          aria-hidden
          style={[styles.kept, kept, { left: originX + MARGIN, top: originY + MARGIN }]}
        >
          <Image source={source} style={[shown, { left: -originX, top: -originY }]} />
          <View style={[StyleSheet.absoluteFill, styles.frame, { borderColor: accent.fill }]} />
        </View>
        {CORNERS.map((at) => (
          <Handle key={at.join()} at={at} shown={shown} crop={crop} onChange={onChange} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', padding: MARGIN, userSelect: 'none' },
  // Clear of the phone's own swipes from the edge.
  room: { marginHorizontal: space.lg },
  shade: { backgroundColor: 'black' },
  faded: { opacity: 0.45 },
  kept: { position: 'absolute', overflow: 'hidden' },
  frame: { borderWidth: 2 },
  handle: { position: 'absolute', width: size.target, height: size.target },
  knob: { width: 24, height: 24, borderRadius: corner.round, borderWidth: 3 },
});
