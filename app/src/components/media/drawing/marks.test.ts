import { type Mark, type Tool, isStroke, isVisible, outlineOf } from './marks';

const dragged = (tool: Tool, to = { x: 640, y: 1080 }): Mark => ({
  tool,
  colour: 'red',
  thickness: 10,
  points: [{ x: 640, y: 1080 }, to],
});

test('a circle is centred where the finger came down', () => {
  expect(outlineOf(dragged('circle', { x: 700, y: 1160 }))).toBe(
    'M540.0 1080.0A100.0 100.0 0 0 1 740.0 1080.0A100.0 100.0 0 0 1 540.0 1080.0Z',
  );
});

test("an arrow's head is where the finger lifted", () => {
  expect(outlineOf(dragged('arrow', { x: 1000, y: 1080 }))).toBe(
    'M640.0 1080.0L1000.0 1080.0M945.9 1106.0L1000.0 1080.0L945.9 1054.0',
  );
});

test('a tap is a dot with the pen, but neither a shape nor a stroke', () => {
  expect(isVisible(dragged('pen'))).toBe(true);
  expect(isVisible(dragged('circle'))).toBe(false);
  expect(isStroke(dragged('pen'))).toBe(false);
});
