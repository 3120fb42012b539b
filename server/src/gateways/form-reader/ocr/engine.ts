import { createRequire } from 'node:module';
import path from 'node:path';

import tesseract from 'tesseract.js';

import { type Bitmap, type Box, toImage } from './bitmap';

export interface Word extends Box {
  text: string;
  confidence: number;
}

export type Engine = tesseract.Worker;

/** Tesseract, in a thread of its own. */
export async function startEngine(): Promise<Engine> {
  const data = path.dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const engine = await tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    langPath: path.join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
    // The failed call rejects too. Without a handler the library also throws, uncatchably.
    errorHandler: () => undefined,
  });
  await engine.setParameters({
    tessedit_pageseg_mode: tesseract.PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });
  return engine;
}

export async function readWords(engine: Engine, page: Bitmap): Promise<Word[]> {
  const png = await toImage(page).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
  const { data } = await engine.recognize(png, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({ text, confidence: confidence / 100, ...bbox }));
}
