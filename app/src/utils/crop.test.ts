import { areaOf, dragCorner, WHOLE_PHOTO } from './crop';

const PHOTO = { width: 3000, height: 4000 };

test('a corner moves only its own two edges', () => {
  const crop = dragCorner(WHOLE_PHOTO, ['top', 'right'], -0.25, 0.5);
  expect(areaOf(crop, PHOTO)).toEqual({ originX: 0, originY: 2000, width: 2250, height: 2000 });
});

test("a corner stops at the photo's edge, and cannot cross another", () => {
  expect(dragCorner(WHOLE_PHOTO, ['bottom', 'left'], -3, 3)).toEqual(WHOLE_PHOTO);
  const crossed = dragCorner(WHOLE_PHOTO, ['top', 'left'], 3, 3);
  expect(areaOf(crossed, PHOTO)).toEqual({ originX: 2550, originY: 3400, width: 450, height: 600 });
});
