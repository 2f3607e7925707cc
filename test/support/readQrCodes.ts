import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the decoder would fetch this file from a CDN.
const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

/** The text of every QR code in a picture. */
export const readQrCodes = async (picture: Buffer): Promise<string[]> =>
  (await readBarcodes(picture, { formats: ['QRCode'] })).map(({ text }) => text);
