import { PHOTO_SIDES, SCAN_SIDE } from '@studio/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { areaOf, type Crop, type Size } from '../utils/crop';
import { discardPhoto } from './photo-upload';

export type PhotoSource = 'camera' | 'library';

export interface Photo extends Size {
  uri: string;
}

/** A temporary copy, which the caller discards. The picker's own cropping is square on iOS. */
export async function pickPhoto(source: PhotoSource): Promise<Photo | 'denied' | 'cancelled'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const uri = (await launch({ mediaTypes: 'images' })).assets?.[0]?.uri;
  if (uri === undefined) return 'cancelled';
  try {
    const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
    return { uri, width, height };
  } catch (error) {
    discardPhoto(uri);
    throw error;
  }
}

/** A temporary copy from the library, for the caller to discard. PNG keeps a logo's clear ground. */
export async function pickPortrait(): Promise<string | undefined> {
  const photo = await pickPhoto('library');
  if (typeof photo === 'string') return undefined;
  try {
    const editor = ImageManipulator.manipulate(photo.uri);
    const side = PHOTO_SIDES.jpg;
    if (Math.min(photo.width, photo.height) > side) {
      editor.resize(photo.width < photo.height ? { width: side } : { height: side });
    }
    const image = await editor.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
  } finally {
    discardPhoto(photo.uri);
  }
}

/** A temporary JPEG of the cropped part, no larger than a scan needs. The caller discards it. */
export async function cutOut(photo: Photo, crop: Crop): Promise<string> {
  const area = areaOf(crop, photo);
  const editor = ImageManipulator.manipulate(photo.uri);
  editor.crop(area);
  if (Math.max(area.width, area.height) > SCAN_SIDE) {
    editor.resize(area.width > area.height ? { width: SCAN_SIDE } : { height: SCAN_SIDE });
  }
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}
