export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A part of the content, as fractions of its width and height. */
export type Region = Point & Size;

export const WHOLE: Region = { x: 0, y: 0, width: 1, height: 1 };

/** Where the content's corner lies in the viewport and how wide it is drawn, in points. */
export interface Frame extends Point {
  width: number;
}

/** The viewport's size, and how the content may lie in it. */
export interface Stage extends Size {
  /** The content's width over its height. */
  aspect: number;
  minWidth: number;
  maxWidth: number;
}

export function within(value: number, [low, high]: readonly [number, number]): number {
  'worklet';
  return Math.min(Math.max(value, low), high);
}

/** How far content may slide along one axis. Content that fits stays in the middle. */
export function slideRange(viewport: number, content: number): [number, number] {
  'worklet';
  const spare = viewport - content;
  return spare >= 0 ? [spare / 2, spare / 2] : [spare, 0];
}

export function keptOnStage(stage: Stage, { x, y, width }: Frame): Frame {
  'worklet';
  return {
    x: within(x, slideRange(stage.width, width)),
    y: within(y, slideRange(stage.height, width / stage.aspect)),
    width,
  };
}

/** Zooms so that what lies under `focus` stays there. */
export function zoomed(stage: Stage, frame: Frame, factor: number, focus: Point): Frame {
  'worklet';
  const width = within(frame.width * factor, [stage.minWidth, stage.maxWidth]);
  const growth = width / frame.width;
  return keptOnStage(stage, {
    x: focus.x - (focus.x - frame.x) * growth,
    y: focus.y - (focus.y - frame.y) * growth,
    width,
  });
}

/** The closest frame that shows all of a region. */
export function framing(stage: Stage, region: Region): Frame {
  'worklet';
  const fit = Math.min(stage.width / region.width, (stage.height * stage.aspect) / region.height);
  const width = within(fit, [stage.minWidth, stage.maxWidth]);
  return keptOnStage(stage, {
    x: stage.width / 2 - (region.x + region.width / 2) * width,
    y: stage.height / 2 - ((region.y + region.height / 2) * width) / stage.aspect,
    width,
  });
}

/** A touched point as fractions of the content, with the size at which the content was drawn. */
export interface Touch extends Point {
  drawn: Size;
}

export function touchAt(stage: Stage, frame: Frame, point: Point): Touch {
  'worklet';
  const drawn = { width: frame.width, height: frame.width / stage.aspect };
  return { x: (point.x - frame.x) / drawn.width, y: (point.y - frame.y) / drawn.height, drawn };
}

const MIN_ZOOM_RANGE = 4;
const MAX_POINTS_PER_PIXEL = 2;

/** Content opens whole, and zooms until its pixels are plain to see. */
export function stageFor(viewport: Size, content: Size): Stage {
  const aspect = content.width / content.height;
  const minWidth = Math.min(viewport.width, viewport.height * aspect);
  const maxWidth = Math.max(minWidth * MIN_ZOOM_RANGE, content.width * MAX_POINTS_PER_PIXEL);
  return { width: viewport.width, height: viewport.height, aspect, minWidth, maxWidth };
}
