import type { Point } from '@/components/panZoom/geometry';

export const TOOLS = ['pen', 'arrow', 'circle'] as const;
export type Tool = (typeof TOOLS)[number];

export interface Brush {
  tool: Tool;
  colour: string;
  thickness: number;
}

/** One touch from start to lift, in the picture's own pixels, so that no screen size is saved. */
export interface Mark extends Brush {
  points: [Point, ...Point[]];
}

const BARB_ANGLE = Math.PI / 7;

const at = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const endsOf = ({ points }: Mark) => [points[0], points.at(-1) ?? points[0]] as const;

const PATHS: Record<Tool, (mark: Mark) => string> = {
  // Curves through the midpoints hide the corners between a quick stroke's samples.
  pen({ points }) {
    const curves = points.map((point, index) => {
      const next = points[index + 1] ?? point;
      return `Q${at(point)} ${at({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
    });
    return `M${at(points[0])}${curves.join('')}l0.1 0`;
  },

  arrow(mark) {
    const [tail, tip] = endsOf(mark);
    const back = Math.atan2(tail.y - tip.y, tail.x - tip.x);
    const length = Math.min(mark.thickness * 6, distance(tail, tip) / 2);
    const barb = (angle: number) =>
      at({ x: tip.x + length * Math.cos(angle), y: tip.y + length * Math.sin(angle) });
    return `M${at(tail)}L${at(tip)}M${barb(back - BARB_ANGLE)}L${at(tip)}L${barb(back + BARB_ANGLE)}`;
  },

  // It grows from where the finger came down, so the fault stays at its centre.
  circle(mark) {
    const [centre, edge] = endsOf(mark);
    const radius = distance(centre, edge);
    const side = (sign: number) => at({ x: centre.x + sign * radius, y: centre.y });
    const half = `A${at({ x: radius, y: radius })} 0 0 1 `;
    return `M${side(-1)}${half}${side(1)}${half}${side(-1)}Z`;
  },
};

export const outlineOf = (mark: Mark): string => PATHS[mark.tool](mark);

/** A tap leaves a dot with the pen, and nothing with a shape. */
export const isVisible = (mark: Mark): boolean =>
  mark.tool === 'pen' || distance(...endsOf(mark)) > mark.thickness;

/** Whether the finger moved, as it does not for a dot. */
export const isStroke = ({ points, thickness }: Mark): boolean =>
  points.some((point) => distance(point, points[0]) > thickness);
