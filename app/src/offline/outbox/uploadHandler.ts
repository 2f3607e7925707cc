import type { Attachment, UploadOp } from '@pindocket/contract';
import type { Attempt } from './runner';

/** What the outbox needs done with an upload's file, which it never touches itself. */
interface UploadHandler {
  /** Throws as `request` does. Any other error fails the upload at once, with its message. */
  send(op: UploadOp, attempt: Attempt & { ageMs: number }): Promise<Attachment>;
  /** The operation has left the outbox: confirmed as `sent`, or else discarded. */
  release(op: UploadOp, sent?: Attachment): Promise<void>;
  share(op: UploadOp): Promise<void>;
}

let handler: UploadHandler | undefined;

export function setUploadHandler(next: UploadHandler): void {
  handler = next;
}

export function uploadHandler(): UploadHandler {
  if (!handler) throw new Error('No upload handler has been set');
  return handler;
}
