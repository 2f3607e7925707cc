import { LIMITS } from '@pindocket/contract';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import type { Region, Size } from '@/components/panZoom/geometry';

/** An upright picture in the cache. */
export type Picture = Pick<ImageResult, 'uri' | 'width' | 'height'>;

const PHOTO: SaveOptions = { format: SaveFormat.JPEG, compress: 0.82 };

type Edit = (context: ImageManipulatorContext, upright: Size) => void;

/** Loading applies the EXIF orientation. A bitmap holds tens of megabytes, so each is freed at once. */
async function redraw(uri: string, options: SaveOptions, edit?: Edit): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    edit?.(context, upright);
    const edited = await context.renderAsync();
    held.push(edited);
    return await edited.saveAsync(options);
  } finally {
    for (const bitmap of held) bitmap.release();
  }
}

/** Any picture that the phone can read, HEIC included, as an upright JPEG within the size limit. */
export const toPhoto = (uri: string): Promise<Picture> =>
  redraw(uri, PHOTO, (context, { width, height }) => {
    const scale = LIMITS.photoEdgePx / Math.max(width, height);
    const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
    if (scale < 1) context.resize({ width: scaled(width), height: scaled(height) });
  });

export const cropPicture = (uri: string, { x, y, width, height }: Region): Promise<Picture> =>
  redraw(uri, { ...PHOTO, compress: 0.97 }, (context) => {
    context.crop({ originX: x, originY: y, width, height });
  });

/** Saves an SVG's snapshot, which the screen's scale may have left a pixel off its size. */
export const saveSnapshot = (base64: string, size: Size, as: 'photo' | 'png'): Promise<Picture> =>
  redraw(
    `data:image/png;base64,${base64}`,
    as === 'photo' ? PHOTO : { format: SaveFormat.PNG },
    (context, { width, height }) => {
      if (width === size.width && height === size.height) return;
      context.resize({ width: size.width, height: size.height });
    },
  );
