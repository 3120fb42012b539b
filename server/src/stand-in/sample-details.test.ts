import { classColour } from '@studio/core';
import { expect, test } from 'vitest';

import { SAMPLE_CLASSES } from './sample-details';

test("each of the demo's classes has a colour of its own", () => {
  const colours = new Set(SAMPLE_CLASSES.map(({ name }) => classColour(name)));
  expect(colours.size).toBe(SAMPLE_CLASSES.length);
});
