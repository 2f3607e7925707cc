import { type Layout, pathOf, routes } from '@pindocket/contract';
import sharp from 'sharp';
import { readFormat } from '../media/formats';
import { measureImage, redrawImage } from '../media/images';
import type { StagedFile, Staging } from '../media/staging';

const ACCEPTED = ['png', 'jpg', 'webp', 'tif'];

/**
 * The largest texture that every phone draws. Decoded it takes 64 MB at most, where Android
 * crashes past 100 MB.
 */
const PLAN_EDGE_PX = 4096;

type PlanImage = Pick<Layout, 'imageUrl' | 'widthPx' | 'heightPx'>;

export const planImageUrl = (id: string, name: string): string =>
  pathOf(routes.getPlanImage, { id, name });

/** A name in the media folder has one slash, which its address spells as a dash. */
export const planMedia = (name: string) => ({
  file: name.replace('-', '/'),
  mimeType: 'image/webp',
});

/** True of a plan that comes back in a configuration file, which each new encoding would blur. */
async function isAsKept({ path }: StagedFile): Promise<boolean> {
  const { format, width, height, hasAlpha, exif, xmp, pages = 1 } = await sharp(path).metadata();
  const isPlain = !hasAlpha && !exif && !xmp && pages === 1;
  return format === 'webp' && isPlain && Math.max(width, height) <= PLAN_EDGE_PX;
}

/** Keeps the picture upright, on white, and at a size that any phone can draw. */
export async function keepPlanImage(
  staging: Staging,
  planId: string,
  upload: StagedFile,
): Promise<PlanImage> {
  await readFormat(upload.path, ACCEPTED);
  await measureImage(upload.path);
  const redrawn = await redrawImage(upload.path, (image) =>
    image
      .flatten({ background: 'white' })
      .resize(PLAN_EDGE_PX, PLAN_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .webp({ preset: 'text', quality: 90, smartSubsample: true, effort: 2 }),
  );
  const file = (await isAsKept(upload)) ? upload : await staging.receive([redrawn]);
  const size = await measureImage(file.path);
  const kept = await staging.keep(file, 'webp');
  return { imageUrl: planImageUrl(planId, kept.replace('/', '-')), ...size };
}
