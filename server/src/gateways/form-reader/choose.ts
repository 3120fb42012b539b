import type { Settings } from '../../settings';
import type { FormReader } from './reader';
import { createTesseractReader } from './tesseract';
import { createVisionReader } from './vision';

export function formReaderFrom({ VISION_URL, VISION_MODEL, VISION_KEY }: Settings): FormReader {
  return VISION_URL && VISION_MODEL
    ? createVisionReader({ url: VISION_URL, model: VISION_MODEL, key: VISION_KEY })
    : createTesseractReader();
}
