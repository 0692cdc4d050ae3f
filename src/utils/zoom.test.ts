import {MAX_SCALE, panTransform, scaleTransform} from './zoom';

const viewport = {width: 400, height: 800};
const layout = {viewport, content: viewport};
const initialTransform = {scale: 1, x: 0, y: 0};

test('zooming keeps the content under the focal point', () => {
  expect(scaleTransform(initialTransform, 2, {x: 0, y: 0}, layout)).toEqual({scale: 2, x: 200, y: 400});
});

test.each([
  [0.2, 1],
  [100, MAX_SCALE],
])('a scale of %d is limited to %d', (targetScale, expected) => {
  expect(scaleTransform(initialTransform, targetScale, {x: 0, y: 0}, layout).scale).toBe(expected);
});

test('panning stops at the edges of the content', () => {
  const wideLayout = {viewport, content: {width: 4000, height: 2000}};

  expect(panTransform({scale: 2, x: 0, y: 0}, {x: 999, y: 999}, wideLayout)).toEqual({scale: 2, x: 200, y: 0});
});
