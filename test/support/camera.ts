import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const LABEL_PX = 240;
const QUIET_MODULES = 4;
const [BLACK, GREY, WHITE] = [16, 128, 235];
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;

function drawLabel(luma: Buffer, text: string): void {
  const { modules } = QRCode.create(text);
  const step = Math.floor(LABEL_PX / (modules.size + 2 * QUIET_MODULES));
  const left = Math.floor((WIDTH - modules.size * step) / 2);
  const top = Math.floor((HEIGHT - modules.size * step) / 2);
  const square = (row: number, column: number, side: number, shade: number) => {
    for (let y = row * step; y < (row + side) * step; y++) {
      const start = (top + y) * WIDTH + left + column * step;
      luma.fill(shade, start, start + side * step);
    }
  };
  square(-QUIET_MODULES, -QUIET_MODULES, modules.size + 2 * QUIET_MODULES, WHITE);
  modules.data.forEach((isDark, index) => {
    if (isDark) square(Math.floor(index / modules.size), index % modules.size, 1, BLACK);
  });
}

/** A grey wall, with a QR label on it where there is text. */
function wall(text?: string): Buffer {
  const luma = Buffer.alloc(WIDTH * HEIGHT, GREY);
  if (text) drawLabel(luma, text);
  return luma;
}

/** A picture as a hand holds it: a little askew, and filling the view. */
const heldUp = (picture: Buffer): Promise<Buffer> =>
  sharp(picture)
    .rotate(7, { background: 'grey' })
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'grey' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();

/** A colourless yuv420p film of one frame. */
const film = (luma: Buffer): Buffer =>
  Buffer.concat([Buffer.from(HEADER), luma, Buffer.alloc(luma.length / 2, GREY)]);

export type FakeCamera = ReturnType<typeof createFakeCamera>;

/** Chromium reads its film again for each frame, so writing over it in place changes a live view. */
export function createFakeCamera() {
  const folder = mkdtempSync(join(tmpdir(), 'pindocket-camera-'));
  const file = join(folder, 'view.y4m');
  writeFileSync(file, film(wall()));
  const play = (luma: Buffer) => writeFileSync(file, film(luma), { flag: 'r+' });
  return {
    chromiumArgs: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ],
    /** Holds a label before the camera until the next `show` or `clear`. */
    show: (text: string) => play(wall(text)),
    showPicture: async (picture: Buffer) => play(await heldUp(picture)),
    clear: () => play(wall()),
    remove: () => rmSync(folder, { recursive: true }),
  };
}
