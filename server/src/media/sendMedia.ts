import send from '@fastify/send';
import { Problem } from '@pindocket/contract';
import type { FastifyReply } from 'fastify';

interface StoredMedia {
  /** Its name in the media folder, from `Staging.keep`. */
  file: string;
  mimeType: string;
  downloadName?: string;
}

const SHOWN_INLINE = /^(image|video|audio)\//;

const encodeHeaderValue = (text: string): string =>
  encodeURIComponent(text).replace(/['()*]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`);

function dispositionOf({ mimeType, downloadName }: StoredMedia): string {
  const disposition = SHOWN_INLINE.test(mimeType) ? 'inline' : 'attachment';
  if (!downloadName) return disposition;
  return `${disposition}; filename*=UTF-8''${encodeHeaderValue(downloadName)}`;
}

/** Answers with a stored file, whole or by `Range`. The caller has checked the right to it. */
export async function sendMedia(
  reply: FastifyReply,
  mediaDir: string,
  media: StoredMedia,
): Promise<FastifyReply> {
  const answer = await send(reply.request.raw, media.file, {
    root: mediaDir,
    cacheControl: false,
    contentType: false,
  });
  if (answer.type === 'error') {
    if (answer.statusCode >= 500) throw answer.metadata.error;
    if (answer.statusCode === 404) {
      reply.log.error({ file: media.file }, 'A file is missing from the media folder');
      throw new Problem('not_found', { message: 'The file is missing from the server' });
    }
    const range = answer.headers['Content-Range'];
    if (range) reply.header('content-range', range);
    const problem = new Problem('invalid_request', { message: answer.metadata.error.message });
    return reply.status(answer.statusCode).send(problem.toJSON());
  }
  return reply
    .status(answer.statusCode)
    .headers({
      ...answer.headers,
      'content-type': media.mimeType,
      'content-disposition': dispositionOf(media),
      'content-security-policy': "default-src 'none'; media-src 'self'; sandbox allow-same-origin",
      // A browser may keep the bytes, but asks each time whether it may still show them.
      'cache-control': 'private, no-cache',
    })
    .send(answer.stream);
}
