import type { Moment, UploadPayload } from '@pindocket/contract';
import type { StoredFile } from '@/device/media/fileStore';
import { unsentFolder, unsentPath } from './folders';

export const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  m4a: 'audio/mp4',
};
export type Extension = keyof typeof MIME_TYPES;

interface Clip {
  id: string;
  itemId: string;
  durationMs: number;
  moment: Moment;
}

export const posterPath = (id: string): string => unsentPath(id, 'poster.jpg');

/** A clip may take the last of the room that its record needs, so its file's name holds the record too. */
export function clipPath({ id, itemId, durationMs, moment }: Clip, extension: Extension): string {
  const times = [durationMs, Date.parse(moment.shown), moment.steady].map(Math.round);
  return unsentPath(id, [itemId, ...times, extension].join('.'));
}

const CLIP_NAME = /^([^.]+)\.([^.]+)\.(\d+)\.(\d+)\.(\d+)\.(mp4|mov|m4a)$/;

/** The upload that a file among the unsent ones describes, if it is a clip. */
export function clipIn({ name, sizeBytes }: StoredFile, all: readonly StoredFile[]) {
  const [, id, itemId, durationMs, shown, steady, extension] = CLIP_NAME.exec(name) ?? [];
  if (!id || !itemId) return undefined;
  const pathOf = (fileName: string) => `${unsentFolder()}/${fileName}`;
  const payload: UploadPayload = {
    type: extension === 'm4a' ? 'audio' : 'video',
    file: pathOf(name),
    thumbFile: all.map((other) => pathOf(other.name)).find((path) => path === posterPath(id)),
    mimeType: MIME_TYPES[extension as Extension],
    sizeBytes,
    durationMs: Number(durationMs),
  };
  const moment = { shown: new Date(Number(shown)).toISOString(), steady: Number(steady) };
  return { id, itemId, payload, moment };
}
