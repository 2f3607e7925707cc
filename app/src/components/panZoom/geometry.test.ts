import { WHOLE, framing, keptOnStage, stageFor, touchAt, zoomed } from './geometry';

const stage = stageFor({ width: 400, height: 600 }, { width: 2000, height: 1000 });
const whole = framing(stage, WHOLE);

test('content opens whole and in the middle', () => {
  expect(whole).toEqual({ x: 0, y: 200, width: 400 });
});

test('what lies under the fingers stays there while zooming', () => {
  const close = zoomed(stage, whole, 4, { x: 200, y: 300 });
  const focus = { x: 90, y: 470 };
  const before = touchAt(stage, close, focus);
  const after = touchAt(stage, zoomed(stage, close, 1.7, focus), focus);
  expect(after.drawn.width).toBeCloseTo(400 * 4 * 1.7);
  expect([after.x, after.y]).toEqual([expect.closeTo(before.x, 9), expect.closeTo(before.y, 9)]);
});

test('zoom ends at the whole content, and at two points a pixel', () => {
  const corner = { x: 0, y: 0 };
  expect(zoomed(stage, whole, 0.1, corner)).toEqual(whole);
  expect(zoomed(stage, whole, 1000, corner).width).toBe(4000);
});

test('content cannot be dragged out of sight', () => {
  const lost = { x: -9000, y: 9000, width: 1600 };
  expect(keptOnStage(stage, lost)).toEqual({ x: -1200, y: 0, width: 1600 });
});
