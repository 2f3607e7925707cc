import { framing, stageFor } from '../panZoom/geometry';
import { metresBetween, project, regionAround, roundLength, worldMetresAt } from './mercator';
import { tilesIn, visibleTiles } from './tiles';

const london = { lat: 51.5074, lng: -0.1278 };
const paris = { lat: 48.8566, lng: 2.3522 };
const stage = stageFor({ width: 360, height: 500 }, { width: 2 ** 27, height: 2 ** 27 });

test('distances are true to the globe', () => {
  expect(metresBetween(london, paris) / 1000).toBeCloseTo(344, 0);
});

test('nearby places are drawn to the scale that the bar shows', () => {
  const nearby = { lat: london.lat + 0.002, lng: london.lng + 0.003 };
  const [a, b] = [project(london), project(nearby)];
  const drawn = Math.hypot(a.x - b.x, a.y - b.y) * worldMetresAt(london.lat);
  expect(drawn).toBeCloseTo(metresBetween(london, nearby), 1);
  expect([9.9, 10, 37, 640].map(roundLength)).toEqual([5, 10, 20, 500]);
});

test('tiles are numbered as tile servers number them', () => {
  const { x, y } = project(london);
  const width = 256 * 2 ** 10;
  const block = visibleTiles({ width: 1, height: 1 }, { x: -x * width, y: -y * width, width });
  expect(tilesIn(block)).toEqual([{ z: 10, x: 511, y: 340 }]);
});

test.each([london, paris, { lat: -33.87, lng: 151.21 }, { lat: 90, lng: 180 }])(
  'London and %j are both in view, on a handful of tiles',
  (other) => {
    const frame = framing(stage, regionAround([london, other]));
    for (const { x, y } of [london, other].map(project)) {
      expect(Math.abs(frame.x + x * frame.width - 180)).toBeLessThan(181);
      expect(Math.abs(frame.y + y * frame.width - 250)).toBeLessThan(251);
    }
    expect(tilesIn(visibleTiles(stage, frame)).length).toBeLessThanOrEqual(12);
  },
);
