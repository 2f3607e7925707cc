import { LIMITS, Problem } from '@pindocket/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { UPLOAD_IDLE_MS } from './incoming';
import type { StagedFile, Staging } from './staging';

export interface Upload<Fields> {
  fields: Fields;
  file: StagedFile;
  /** The sender's name for the file, fit to store. It never decides a type or a path. */
  fileName?: string;
}

const TEXT_PARTS_BYTES = 64 * 1024;

const tooLarge = (): Problem =>
  new Problem('too_large', {
    message: `A file may hold at most ${LIMITS.uploadBytes / 2 ** 20} MB`,
  });

/** The end of a name is kept, since that is where its extension is. */
const storableName = (name = ''): string | undefined =>
  name.slice(-LIMITS.nameLength).replace(/\p{C}/gu, '').trim() || undefined;

async function readParts(request: FastifyRequest, staging: Staging) {
  const texts: Record<string, unknown> = {};
  let received: Omit<Upload<never>, 'fields'> | undefined;
  for await (const part of request.parts({ limits: { fieldSize: TEXT_PARTS_BYTES } })) {
    if (part.type === 'field') {
      texts[part.fieldname] = part.value;
    } else if (part.fieldname === 'file') {
      part.file.once('limit', () => part.file.destroy(tooLarge()));
      received = { file: await staging.receive(part.file), fileName: storableName(part.filename) };
    } else {
      part.file.resume();
    }
  }
  return { texts, received };
}

/** The disk's errors name a system call. Any other comes from a broken or cut-off body. */
function blame(error: NodeJS.ErrnoException): never {
  if (error instanceof Problem || error.syscall) throw error;
  throw Problem.inFields('invalid_request', { file: error.message });
}

/** Streams a multipart request's `file` to the staging area, and checks its other parts. */
export async function receiveUpload<Schema extends z.ZodType>(
  request: FastifyRequest,
  schema: Schema,
  staging: Staging,
): Promise<Upload<z.output<Schema>>> {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > LIMITS.uploadBytes + TEXT_PARTS_BYTES) throw tooLarge();

  const { socket } = request.raw;
  socket.setTimeout(UPLOAD_IDLE_MS);
  const { texts, received } = await readParts(request, staging)
    .catch(blame)
    .finally(() => {
      socket.setTimeout(0);
      // A phone reads a refusal only after it has sent the rest.
      request.raw.unpipe().resume();
    });

  const fields = schema.safeParse(texts);
  if (fields.success && received) return { ...received, fields: fields.data };
  const faults = fields.error?.issues.map(
    ({ path, message }) => [path.join('.'), message] as const,
  );
  throw Problem.inFields('invalid_request', {
    ...Object.fromEntries(faults ?? []),
    ...(!received && { file: 'Required' }),
  });
}
