import { sumBy } from 'lodash-es';

import { othersFirst } from '../../../steps';
import { type Engine, readWords, type Word } from './engine';
import { liftMarks, type Mark } from './marks';
import { eraseRules } from './rules';
import { atPageScale, evenlyLit, levellingTurns, turned } from './straighten';

export interface PageContent {
  words: Word[];
  marks: Mark[];
}

/** Text the wrong way up still gives a few sure words, but not this many letters of them. */
const UPRIGHT_LETTERS = 25;

function sureLetters(words: Word[]): number {
  return sumBy(words, ({ text, confidence }) =>
    confidence > 0.85 && /[a-z]{4}/i.test(text) ? text.length : 0,
  );
}

/** Tries the page each way up until it reads. */
export async function readPage(engine: Engine, photo: Buffer): Promise<PageContent> {
  const lit = await atPageScale(await evenlyLit(photo));
  let best: PageContent = { words: [], marks: [] };

  await othersFirst();
  for (const degrees of levellingTurns(lit)) {
    const page = await turned(lit, degrees);
    eraseRules(page);
    await othersFirst();
    const marks = liftMarks(page);
    if (marks === null) break;
    const words = await readWords(engine, page);
    if (sureLetters(words) > sureLetters(best.words)) best = { words, marks };
    if (sureLetters(best.words) >= UPRIGHT_LETTERS) break;
  }
  return best;
}
