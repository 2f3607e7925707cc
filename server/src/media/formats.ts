import { Problem } from '@pindocket/contract';
import { fileTypeFromFile } from 'file-type';

export interface Format {
  extension: string;
  mimeType: string;
}

const inWords = (extensions: readonly string[]): string =>
  new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(
    extensions.map((extension) => extension.toUpperCase()),
  );

/** Tells a file's format by its content, and refuses one whose extension is not in the list. */
export async function readFormat(path: string, accepted: readonly string[]): Promise<Format> {
  // The reader throws on a damaged archive, which is a file of no known format.
  const found = await fileTypeFromFile(path).catch(() => undefined);
  if (found && accepted.includes(found.ext)) return { extension: found.ext, mimeType: found.mime };
  const kind = found ? `This ${found.ext.toUpperCase()} file` : 'This kind of file';
  throw new Problem('unsupported_media', {
    message: `${kind} is not supported here. Use ${inWords(accepted)}`,
  });
}
