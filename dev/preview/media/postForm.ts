import type { MediaSource, Transfer } from '@/device/media/fileStore';

/** XMLHttpRequest, because `fetch` does not report an upload's progress. */
export const postForm = (to: MediaSource, form: FormData, { signal, onProgress }: Transfer) =>
  new Promise<{ status: number; body: string }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('POST', to.uri);
    for (const header of Object.entries(to.headers ?? {})) request.setRequestHeader(...header);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload got no answer'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
