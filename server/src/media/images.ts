import { LIMITS, Problem } from '@pindocket/contract';
import sharp, { type Sharp } from 'sharp';

const THUMBNAIL_EDGE_PX = 480;

// Each picture is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

function damaged(): never {
  throw new Problem('invalid_file', { message: 'The picture is damaged or incomplete' });
}

/** The size at which a picture is seen, once upright. Only its header is read. */
export async function measureImage(path: string): Promise<ImageSize> {
  const { autoOrient } = await sharp(path, { limitInputPixels: false }).metadata().catch(damaged);
  if (autoOrient.width * autoOrient.height > LIMITS.imagePixels) {
    const message = `A picture may hold at most ${LIMITS.imagePixels / 1e6} megapixels`;
    throw new Problem('too_large', { message });
  }
  return { widthPx: autoOrient.width, heightPx: autoOrient.height };
}

/** Decodes a picture upright and gives what `draw` makes of it. */
export const redrawImage = (path: string, draw: (image: Sharp) => Sharp): Promise<Buffer> =>
  // Some cameras write JPEGs that decode well with a warning.
  draw(sharp(path, { limitInputPixels: LIMITS.imagePixels, autoOrient: true, failOn: 'error' }))
    .toBuffer()
    .catch(damaged);

export const makeThumbnail = (path: string): Promise<Buffer> =>
  redrawImage(path, (image) =>
    image
      .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 }),
  );
