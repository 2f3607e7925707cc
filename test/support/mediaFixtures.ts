import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

export const plainJpeg = (width = 64, height = 48, colour = '#335577') =>
  plain(width, height, colour).jpeg().toBuffer();

export const plainPng = (width = 64, height = 48) => plain(width, height, 'white').png().toBuffer();

/** The turn, then the mirroring, that a camera stores under each EXIF orientation. */
const STORED_AS = {
  1: [0, false],
  2: [0, true],
  3: [180, false],
  4: [180, true],
  5: [90, true],
  6: [270, false],
  7: [270, true],
  8: [90, false],
};
export const ORIENTATIONS = Object.keys(STORED_AS).map(Number);

/** Seen upright, it is 240 × 360 and blue, with a green top left quarter. */
export async function orientedJpeg(orientation) {
  const [angle, isMirrored] = STORED_AS[orientation];
  const corner = { input: await plain(120, 180, 'lime').png().toBuffer(), left: 0, top: 0 };
  const upright = await plain(240, 360, 'blue').composite([corner]).png().toBuffer();
  const turned = await sharp(upright).rotate(angle).toBuffer();
  return sharp(turned).flop(isMirrored).withMetadata({ orientation }).jpeg().toBuffer();
}

/** A picture's stored pixels, with no regard for its EXIF orientation. */
export async function readPixels(bytes) {
  const { data, info } = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const at = (x, y) => {
    const start = (Math.round(y) * width + Math.round(x)) * 3;
    return [data[start], data[start + 1], data[start + 2]];
  };

  /** The box around every pixel of a colour. */
  function boundsOf(hasColour) {
    let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        if (!hasColour(at(x, y))) continue;
        [left, right] = [Math.min(left, x), Math.max(right, x)];
        [top, bottom] = [Math.min(top, y), y];
      }
    }
    return right < 0 ? undefined : { left, top, right, bottom };
  }
  return { width, height, at, boundsOf };
}

export const isRed = ([red, green, blue]) => red > 190 && green < 90 && blue < 90;
export const isDark = (colour) => colour.every((level) => level < 90);
const isGreen = ([red, green, blue]) => red < 90 && green > 190 && blue < 90;

/** Whether a copy of an `orientedJpeg` is stored upright and unmirrored. */
export async function isUpright(bytes) {
  const { width, height, at } = await readPixels(bytes);
  return height > width && isGreen(at(width * 0.1, height * 0.1));
}

/** A file that starts as an ISO media container of the given brand does. */
export function mediaContainer(brand, sizeBytes = 4000) {
  const header = Buffer.from(`\0\0\0\x14ftyp${brand}\0\0\0\0${brand}`, 'latin1');
  return Buffer.concat([header, randomBytes(sizeBytes - header.length)]);
}

export const smallPdf = () => Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');

/** An upload's multipart body, with its parts in the order given. */
export function formOf({ fileName = 'upload', declaredType, ...parts }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (Buffer.isBuffer(value))
      form.append(name, new Blob([value], { type: declaredType }), fileName);
    else if (value !== undefined) form.append(name, value);
  }
  return form;
}
