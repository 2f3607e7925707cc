import { routes } from '@pindocket/contract';
import type { Api } from '../http/api';
import { postComment } from './postComment';

export function serveComments(api: Api): void {
  api.handle(routes.postComment, ({ params, body }, call) =>
    call.write((work) => postComment(work, params.id, body)),
  );
}
