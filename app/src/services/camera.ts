import { SCAN_SIDE } from '@studio/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { discardPhoto } from './photo-upload';

export type PhotoSource = 'camera' | 'library';

async function shrink(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const { width, height } = await editor.renderAsync();
  if (Math.max(width, height) > SCAN_SIDE) {
    editor.resize(width > height ? { width: SCAN_SIDE } : { height: SCAN_SIDE });
  }
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}

/** A temporary JPEG no larger than a scan needs. The caller discards it. */
export async function pickPhoto(
  source: PhotoSource,
): Promise<{ uri: string } | 'denied' | 'cancelled'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  // iOS crops only to a square, which would cut off part of a page.
  const { assets } = await launch({
    mediaTypes: 'images',
    allowsEditing: Platform.OS === 'android',
  });
  const copy = assets?.[0];
  if (!copy) return 'cancelled';
  try {
    return { uri: await shrink(copy.uri) };
  } finally {
    discardPhoto(copy.uri);
  }
}
