import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Sends JSON with an ETag, or a bare 304 where the caller already holds it. */
export function sendWithEtag(reply: FastifyReply, answer: unknown): FastifyReply {
  const json = JSON.stringify(answer);
  const etag = `"${hash('sha1', json, 'base64url')}"`;
  reply.header('etag', etag);
  // A compressing proxy marks the tag as weak, so it may come back with a prefix.
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.status(304).send();
  return reply.type('application/json').send(json);
}
