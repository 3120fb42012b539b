import { LOW_CONFIDENCE } from '@studio/core';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { type PaperLine, type PaperStyle, photoOfForm } from '../../testing/paper-form';
import type { Question } from './reader';
import { createTesseractReader } from './tesseract';

const CHOICES = ['Are you pregnant?', 'Do you smoke?', 'Have you done yoga before?'] as const;
const QUESTIONS = CHOICES.map((label): Question => ({ key: label, label, type: 'yes_no' }));

const reader = createTesseractReader();
afterAll(() => reader.close());

describe('the default reader', () => {
  it.each<[Partial<PaperStyle>, PaperLine['choice']]>([
    [{ turn: -4, blank: 'dots', shadow: 0.55 }, 'box_first'],
    [{ turn: 92, blank: 'box', layout: 'under' }, 'box_last'],
    [{ turn: 180, side: 1400 }, 'ring'],
    [{ turn: 267, layout: 'under' }, 'box_first'],
  ])('reads a photo with %j and choices by %s', async (style, choice) => {
    const photo = await photoOfForm(
      [
        { label: 'Name:', answer: 'Helen Carter' },
        { label: 'Phone:', answer: '07700 900123' },
        { label: CHOICES[0], answer: 'no', choice },
        { label: CHOICES[1], answer: '', choice },
        { label: CHOICES[2], answer: 'yes', choice },
      ],
      style,
    );
    const readings = await reader.read(photo, QUESTIONS);

    expect(readings.get('first_name')?.value).toBe('Helen');
    expect(readings.get('last_name')?.value).toBe('Carter');
    expect(readings.get('phone')?.value.replace(' ', '')).toBe('07700900123');
    expect(CHOICES.map((key) => readings.get(key)?.value)).toEqual(['No', '', 'Yes']);
    expect(readings.get(CHOICES[0])?.confidence).toBeGreaterThanOrEqual(LOW_CONFIDENCE);
  });

  it('reads a photo cropped close to the answers', async () => {
    const page = await photoOfForm([
      { label: 'Name:', answer: 'Philippa Hill' },
      { label: 'Phone:', answer: '07700 900111' },
    ]);
    const closeUp = sharp(page).extract({ left: 100, top: 220, width: 560, height: 220 });
    const readings = await reader.read(await closeUp.toBuffer(), []);

    expect(readings.get('first_name')?.value).toBe('Philippa');
    expect(readings.get('last_name')?.value).toBe('Hill');
    expect(readings.get('phone')?.value.replace(' ', '')).toBe('07700900111');
  });

  it('starts afresh after a failure, and finds nothing on a page with no questions', async () => {
    await expect(reader.read(Buffer.from('not a photo'), [])).rejects.toThrow();
    expect((await reader.read(await photoOfForm([]), QUESTIONS)).size).toBe(0);
  });
});
