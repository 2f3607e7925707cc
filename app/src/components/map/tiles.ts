import { type Frame, type Region, type Size, within } from '../panZoom/geometry';

export const TILE_POINTS = 256;
/** The closest level that tile servers commonly hold. Beyond it, tiles are magnified. */
export const MAX_TILE_LEVEL = 19;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles, from its top left one. */
export interface TileBlock extends Tile {
  columns: number;
  rows: number;
}

/** The tiles that cover the viewport, at the level that is drawn nearest to its own size. */
export function visibleTiles(viewport: Size, frame: Frame): TileBlock {
  'worklet';
  const z = within(Math.round(Math.log2(frame.width / TILE_POINTS)), [0, MAX_TILE_LEVEL]);
  const side = frame.width / 2 ** z;
  const indexAt = (points: number) => within(Math.floor(points / side), [0, 2 ** z - 1]);
  const x = indexAt(-frame.x);
  const y = indexAt(-frame.y);
  const columns = indexAt(viewport.width - frame.x) - x + 1;
  const rows = indexAt(viewport.height - frame.y) - y + 1;
  return { z, x, y, columns, rows };
}

export const tilesIn = ({ z, x, y, columns, rows }: TileBlock): Tile[] =>
  Array.from({ length: columns * rows }, (_, index) => ({
    z,
    x: x + (index % columns),
    y: y + Math.floor(index / columns),
  }));

export const regionOf = ({ z, x, y }: Tile): Region => ({
  x: x / 2 ** z,
  y: y / 2 ** z,
  width: 1 / 2 ** z,
  height: 1 / 2 ** z,
});

export const tileAddress = (template: string, tile: Tile): string =>
  template.replace(/\{([zxy])\}/g, (_, axis: keyof Tile) => String(tile[axis]));
