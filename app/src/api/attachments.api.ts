import { type Attachment, Problem, type UploadOp, pathOf, routes } from '@pindocket/contract';
import { getAdapters } from '@/device/adapters';
import type { MediaSource, Transfer } from '@/device/media/fileStore';
import { UnreachableError, absoluteUrl, authHeaders, readAnswer } from './client';
import { fetchTime } from './offline.api';
import { reportReachability } from './reachability';
import { whileMoving } from './whileMoving';

/** A path on the installation, with the session that opens it. */
export const serverSource = (path: string): MediaSource => ({
  uri: absoluteUrl(path),
  headers: authHeaders(),
});

const noAnswer = (signal: AbortSignal) => (): never => {
  if (!signal.aborted) reportReachability(false);
  throw new UnreachableError();
};

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The file system sends it, since axios holds a whole body in memory and times out a slow one. */
export async function uploadAttachment(
  { id, itemId, payload }: UploadOp,
  attempt: Transfer & { ageMs: number },
): Promise<Attachment> {
  const { file, mimeType, type, durationMs, signerName, annotatedFrom } = payload;
  const { ageMs, signal } = attempt;
  const fields = Object.fromEntries(
    Object.entries({ id, type, ageMs, durationMs, signerName, annotatedFrom })
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );
  const to = serverSource(pathOf(routes.uploadAttachment, { id: itemId }));
  const { status, body } = await whileMoving(attempt, (transfer) =>
    getAdapters().files.upload(file, to, { ...transfer, mimeType, fields }),
  ).catch(noAnswer(signal));
  // The session may be another by now, and this reply must not end it.
  if (signal.aborted) throw new UnreachableError();
  return readAnswer(routes.uploadAttachment, { status, data: jsonIn(body) });
}

export async function downloadFile(url: string, path: string, signal: AbortSignal): Promise<void> {
  const { files } = getAdapters();
  // A full phone fails here too, so a failure says nothing about the connection.
  const { status } = await whileMoving({ signal }, (transfer) =>
    files.download(serverSource(url), path, transfer),
  ).catch(() => ({ status: 0 }));
  // A download's refusal has no body to show who sent it, so an ordinary call decides.
  if (status === 401) await fetchTime(signal);
  if (status === 404) throw new Problem('not_found');
  if (status !== 200) throw new UnreachableError();
  // The installation serves no page as a file, but a Wi-Fi sign-in answers everything with one.
  const start = String.fromCharCode(...(await files.readStart(path, 64)));
  if (/^(\xEF\xBB\xBF)?\s*(<|$)/.test(start)) throw new UnreachableError();
}
