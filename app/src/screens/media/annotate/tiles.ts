import type { Region, Size } from '@/components/panZoom/geometry';
import { getAdapters } from '@/device/adapters';
import { type Picture, cropPicture } from '@/device/media/pictures';

/** Android's picture loader may halve a JPEG that is longer than 2,048 px, so a photo is drawn in parts. */
const TILE_PX = 2000;
const TILE_OVERLAP_PX = 16;

function tilesOf({ width, height }: Size): Region[] {
  const spans = (edge: number) =>
    Array.from({ length: Math.ceil(edge / TILE_PX) }, (_, index) => {
      const start = index * TILE_PX;
      return { start, length: Math.min(TILE_PX + TILE_OVERLAP_PX, edge - start) };
    });
  return spans(height).flatMap((row) =>
    spans(width).map(({ start, length }) => ({
      x: start,
      y: row.start,
      width: length,
      height: row.length,
    })),
  );
}

export async function cutIntoTiles(photo: Picture) {
  const tiles = [];
  for (const region of tilesOf(photo)) {
    const { uri } = await cropPicture(photo.uri, region);
    tiles.push({ ...region, href: await getAdapters().files.embed(uri) });
  }
  return tiles;
}
